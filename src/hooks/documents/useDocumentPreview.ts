import { buildDocument } from '../../services/documents/buildDocument';
import { DocumentError } from '../../services/documents/documentError';
import type { DocumentRequest } from '../../services/documents/documentRequest';
import { type QueryState, useCompanyQuery } from '../useQueries';

type DocumentPreview = { html: string } | { refusalMessage: string };

/** A refusal is a result and not a failed load, because loading again would not help. */
export function useDocumentPreview(
  request: DocumentRequest,
): QueryState<DocumentPreview> {
  return useCompanyQuery<DocumentPreview>(
    ['documentPreview', request],
    async company => {
      try {
        const document = await buildDocument(company, request);
        return { html: await document.renderHtml('configured') };
      } catch (error) {
        if (error instanceof DocumentError) {
          return { refusalMessage: error.message };
        }
        throw error;
      }
    },
  );
}
