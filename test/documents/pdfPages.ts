import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns each page's `{ text, qrPayload }`. The payload is decoded from a picture of the page. */
export function readPdfPages(pdf) {
  const scriptPath = path.join(__dirname, 'readPdfPages.mjs');
  return JSON.parse(
    execFileSync(process.execPath, [scriptPath], { input: pdf }),
  );
}
