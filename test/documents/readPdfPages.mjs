// Reads a PDF from stdin and prints its pages as JSON. It runs in its own process, because PDF.js
// is an ES module that Jest cannot load.
import { buffer } from 'node:stream/consumers';
import jsQR from 'jsqr';
import {
  createIsomorphicCanvasFactory,
  extractText,
  getDocumentProxy,
} from 'unpdf';

const PRINTER_DOTS_PER_INCH = 300;
const POINTS_PER_INCH = 72;

async function decodeQr(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({
    scale: PRINTER_DOTS_PER_INCH / POINTS_PER_INCH,
  });
  const { canvas, context } = pdf.canvasFactory.create(
    viewport.width,
    viewport.height,
  );
  await page.render({ canvas, canvasContext: context, viewport }).promise;
  const { data, width, height } = context.getImageData(
    0,
    0,
    canvas.width,
    canvas.height,
  );
  return (
    jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null
  );
}

async function readPages() {
  const CanvasFactory = await createIsomorphicCanvasFactory(
    () => import('@napi-rs/canvas'),
  );
  const pdf = await getDocumentProxy(
    new Uint8Array(await buffer(process.stdin)),
    { CanvasFactory },
  );
  const { text: pageTexts } = await extractText(pdf);
  const pages = [];
  for (const [index, text] of pageTexts.entries()) {
    pages.push({ text, qrPayload: await decodeQr(pdf, index + 1) });
  }
  return pages;
}

readPages().then(pages => console.log(JSON.stringify(pages)));
