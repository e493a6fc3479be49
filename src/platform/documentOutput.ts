/** A file in the app's cache directory for shared documents. */
export interface CachedFile {
  path: string;
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
}

export interface FileCache {
  /** Writes `text` as UTF-8. An earlier file with the same `fileName` is not overwritten. */
  writeCsvFile(fileName: string, text: string): Promise<CachedFile>;
  deleteFilesOlderThan(timestamp: number): Promise<void>;
}

export interface PdfRenderer {
  /** Renders A4 pages. An earlier file with the same `fileName` is not overwritten. Concurrent calls are allowed. */
  renderPdf(fileName: string, html: string): Promise<CachedFile>;
}

export interface Printer {
  /** Opens the system's print dialog. */
  printHtml(jobName: string, html: string): Promise<void>;
}

export interface ShareSheet {
  /** Resolves also if the user dismisses the sheet. */
  shareFile(file: CachedFile, message?: string): Promise<void>;
}
