import type {
  CachedFile,
  FileCache,
  PdfRenderer,
  Printer,
  ShareSheet,
} from '../../src/platform/documentOutput';
import type { Clock } from '../../src/platform/device';

/** `content` is the text of a CSV file, or the HTML from which a PDF was requested. */
export interface FakeFile extends CachedFile {
  content: string;
  createdAt: number;
}

export function createFakeDocumentOutput(clock: Clock) {
  const files = new Set<FakeFile>();
  const printJobs: { jobName: string; html: string }[] = [];
  const shares: { file: CachedFile; message?: string }[] = [];
  let fileCount = 0;

  async function addFile(
    fileName: string,
    mimeType: CachedFile['mimeType'],
    content: string,
  ): Promise<FakeFile> {
    fileCount += 1;
    const file = {
      path: `/cache/${fileCount}/${fileName}`,
      fileName,
      mimeType,
      content,
      createdAt: clock.getTimestamp(),
    };
    files.add(file);
    return file;
  }

  const fileCache: FileCache = {
    writeCsvFile: (fileName, text) => addFile(fileName, 'text/csv', text),
    async deleteFilesOlderThan(timestamp) {
      [...files]
        .filter(file => file.createdAt < timestamp)
        .forEach(file => files.delete(file));
    },
  };
  const pdfRenderer: PdfRenderer = {
    renderPdf: (fileName, html) => addFile(fileName, 'application/pdf', html),
  };
  const printer: Printer = {
    async printHtml(jobName, html) {
      printJobs.push({ jobName, html });
    },
  };
  const shareSheet: ShareSheet = {
    async shareFile(file, message) {
      shares.push({ file, message });
    },
  };
  return {
    fileCache: { ...fileCache, files },
    pdfRenderer,
    printer: { ...printer, printJobs },
    shareSheet: { ...shareSheet, shares },
  };
}
