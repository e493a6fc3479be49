/** 70 characters of three UTF-8 bytes each stay below the file system's limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 70;

/** Everything but ASCII letters and digits, accented Latin letters and the Indian scripts. */
const SEPARATOR_PATTERN = /[^0-9A-Za-z\u00C0-\u024F\u0900-\u0DFF]+/g;

/** `['Invoice', '142', 'Sharma Traders']` becomes `Invoice-142-Sharma-Traders.pdf`. */
export function buildFileName(
  parts: string[],
  extension: 'pdf' | 'csv',
): string {
  const words = parts.join(' ').replace(SEPARATOR_PATTERN, ' ');
  const baseName = words.slice(0, MAX_BASE_NAME_LENGTH).trim() || 'Document';
  return `${baseName.replace(/ /g, '-')}.${extension}`;
}
