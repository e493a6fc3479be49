import axios from 'axios';
import type { AppDependencies } from '../../src/platform/dependencies';
import type { CachedFile } from '../../src/platform/documentOutput';
import { PDF_PATH } from './previewPaths';

/** The `path` of a file in the preview is an object URL. */
function createFile(
  fileName: string,
  mimeType: CachedFile['mimeType'],
  content: BlobPart,
): CachedFile {
  return {
    fileName,
    mimeType,
    path: URL.createObjectURL(new Blob([content], { type: mimeType })),
  };
}

async function renderPdf(fileName: string, html: string): Promise<CachedFile> {
  const response = await axios.post<Blob>(
    PDF_PATH,
    { html },
    { responseType: 'blob' },
  );
  return createFile(fileName, 'application/pdf', response.data);
}

/** Sharing downloads the file, and printing opens the PDF in a new tab. */
export const browserDocumentOutput: Pick<
  AppDependencies,
  'fileCache' | 'pdfRenderer' | 'printer' | 'shareSheet'
> = {
  fileCache: {
    writeCsvFile: async (fileName, text) =>
      createFile(fileName, 'text/csv', text),
    // The browser frees the object URLs with the page.
    deleteFilesOlderThan: async () => undefined,
  },
  pdfRenderer: { renderPdf },
  printer: {
    async printHtml(jobName, html) {
      const file = await renderPdf(jobName, html);
      window.open(file.path);
    },
  },
  shareSheet: {
    async shareFile(file) {
      Object.assign(document.createElement('a'), {
        href: file.path,
        download: file.fileName,
      }).click();
    },
  },
};
