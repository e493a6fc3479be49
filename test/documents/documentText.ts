import { DEFAULT_PRINT_CONFIG } from '../../src/documents/printConfig';
import { buildDocument } from '../../src/services/documents/buildDocument';
import { savePrintConfig } from '../../src/services/documents/storedPrintConfig';

const CHARACTERS_BY_ENTITY = {
  '&amp;': '&',
  '&#39;': "'",
  '&#x2F;': '/',
  '&nbsp;': ' ',
};

/** Returns the body's text, with one space between elements. */
export function extractText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&[#\w]+;/g, entity => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .replace(/\s+/g, ' ');
}

export async function renderDocumentHtml(company, request) {
  return (await buildDocument(company, request)).renderHtml('configured');
}

export async function renderDocumentText(company, request) {
  return extractText(await renderDocumentHtml(company, request));
}

/** Saves the default Print Config with `changes`. */
export function changePrintConfig(company, changes) {
  return savePrintConfig(company, {
    ...DEFAULT_PRINT_CONFIG,
    ...changes,
    blocks: { ...DEFAULT_PRINT_CONFIG.blocks, ...changes.blocks },
  });
}
