// Reads a PDF from stdin and prints its pages as JSON. It runs in its own process, because PDF.js
// is an ES module that Jest cannot load.
import { Buffer } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { extractText, getDocumentProxy, renderPageAsImage } from 'unpdf';

const SCAN_DOTS_PER_INCH = 300;
const POINTS_PER_INCH = 72;

async function decodeQr(pdf, pageNumber) {
  const image = await renderPageAsImage(pdf, pageNumber, {
    canvasImport: () => import('@napi-rs/canvas'),
    scale: SCAN_DOTS_PER_INCH / POINTS_PER_INCH,
  });
  const { data, width, height } = PNG.sync.read(Buffer.from(image));
  return (
    jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null
  );
}

async function readPages() {
  const pdf = await getDocumentProxy(
    new Uint8Array(await buffer(process.stdin)),
    { verbosity: 0 },
  );
  const { text: pageTexts } = await extractText(pdf);
  const pages = [];
  for (const [index, text] of pageTexts.entries()) {
    pages.push({ text, qrPayload: await decodeQr(pdf, index + 1) });
  }
  return pages;
}

readPages().then(pages => console.log(JSON.stringify(pages)));
