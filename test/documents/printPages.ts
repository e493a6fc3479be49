import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { convertHtmlToPdf } from '../../dev/chromium';

/** Prints `html` with Chromium and returns each page's `{ text, qrPayload }`. */
export async function printPages(html) {
  const output = execFileSync(
    process.execPath,
    [path.join(__dirname, 'readPdfPages.mjs')],
    { input: await convertHtmlToPdf(html) },
  );
  return JSON.parse(output);
}
