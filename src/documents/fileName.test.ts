import { buildFileName } from './fileName';

it.each([
  [['Invoice', '142', 'Sharma Traders'], 'Invoice-142-Sharma-Traders.pdf'],
  [['Invoice', 'S/26-27/1', 'A & B'], 'Invoice-S-26-27-1-A-B.pdf'],
  [['../x'], 'x.pdf'],
  [['<img src=x onerror=alert(1)>'], 'img-src-x-onerror-alert-1.pdf'],
  [['=1+1'], '1-1.pdf'],
  [['शर्मा ट्रेडर्स'], 'शर्मा-ट्रेडर्स.pdf'],
  [['..'], 'Document.pdf'],
])('names a file after %j', (parts, expected) => {
  expect(buildFileName(parts, 'pdf')).toBe(expected);
});

it('keeps a long Devanagari name within 255 bytes', () => {
  expect(
    Buffer.byteLength(buildFileName(['श'.repeat(300)], 'csv')),
  ).toBeLessThanOrEqual(255);
});
