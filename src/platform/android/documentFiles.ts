import { Mutex } from 'async-mutex';
import type { FS } from 'react-native-blob-util';
import type { generatePDF } from 'react-native-html-to-pdf';
import type { Clock } from '../device';
import type { FileCache, PdfRenderer } from '../documentOutput';

/** Also named in res/xml/document_paths.xml. */
const DIRECTORY_NAME = 'documents';
const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

/**
 * Each file gets its own directory, `<timestamp>-<sequence number>`, so that it keeps its readable
 * name and never replaces a file that another app is still reading.
 */
export function createDocumentFiles(
  fileSystem: FS,
  generatePdf: typeof generatePDF,
  clock: Clock,
): FileCache & PdfRenderer {
  const rootDirectory = `${fileSystem.dirs.CacheDir}/${DIRECTORY_NAME}`;
  // The library rejects a conversion while another one runs.
  const conversionMutex = new Mutex();
  let sequenceNumber = 0;

  async function allocatePath(fileName: string): Promise<string> {
    const directory = `${rootDirectory}/${clock.getTimestamp()}-${sequenceNumber++}`;
    await fileSystem.mkdir(directory);
    return `${directory}/${fileName}`;
  }

  return {
    async writeCsvFile(fileName, text) {
      const path = await allocatePath(fileName);
      await fileSystem.writeFile(path, text, 'utf8');
      return { path, fileName, mimeType: 'text/csv' };
    },
    async renderPdf(fileName, html) {
      const path = await allocatePath(fileName);
      const { filePath } = await conversionMutex.runExclusive(() =>
        generatePdf({ html, ...A4_SIZE_IN_POINTS }),
      );
      await fileSystem.mv(filePath, path);
      return { path, fileName, mimeType: 'application/pdf' };
    },
    async deleteFilesOlderThan(timestamp) {
      if (!(await fileSystem.exists(rootDirectory))) {
        return;
      }
      for (const directoryName of await fileSystem.ls(rootDirectory)) {
        if (Number.parseInt(directoryName, 10) < timestamp) {
          await fileSystem.unlink(`${rootDirectory}/${directoryName}`);
        }
      }
    },
  };
}
