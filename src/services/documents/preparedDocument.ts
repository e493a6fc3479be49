/** Print and Share PDF use the copy count of Print Config; a chat gets only the original. */
type CopySelection = 'configured' | 'original';

/** A document that is ready to preview, print, share or send. */
export interface PreparedDocument {
  fileName: string;
  /** The document's main figures, in WhatsApp formatting. */
  message: string;
  /** True if there is nothing to list, which `message` then says. */
  isEmpty: boolean;
  /** Rejects with a `DocumentError` if the document exceeds the row limit of a PDF. */
  renderHtml(copies: CopySelection): Promise<string>;
}
