import type { i18n as I18n } from 'i18next';
import { groupDigits } from '../../accounting/money';

const MAX_PDF_ROW_COUNT = 10_000;

type DocumentErrorCode = 'sharingDisabled' | 'tooManyRows' | 'notFound';

/** An expected refusal. Its `message` is translated for the user. */
export class DocumentError extends Error {
  readonly code: DocumentErrorCode;

  constructor(code: DocumentErrorCode, message: string) {
    super(message);
    this.name = 'DocumentError';
    this.code = code;
  }
}

export function describeDocumentError(error: unknown): string | undefined {
  return error instanceof DocumentError ? error.message : undefined;
}

export function assertPdfRowCount(i18n: I18n, rowCount: number): void {
  if (rowCount > MAX_PDF_ROW_COUNT) {
    throw new DocumentError(
      'tooManyRows',
      i18n.t('documents:errors.tooManyRows', {
        rowCount: groupDigits(String(rowCount)),
        maxRowCount: groupDigits(String(MAX_PDF_ROW_COUNT)),
      }),
    );
  }
}

/** A sync can delete a voucher or party after its document was requested. */
export function requireFound<Value>(
  i18n: I18n,
  value: Value | null | undefined,
): Value {
  if (value === null || value === undefined) {
    throw new DocumentError('notFound', i18n.t('documents:errors.notFound'));
  }
  return value;
}
