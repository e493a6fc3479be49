import type { i18n as I18n } from 'i18next';

type BillErrorCode = 'notFound' | 'inTally' | 'cancelled' | 'numberTooLong';

/** An expected refusal to change a bill. */
export class BillError extends Error {
  readonly code: BillErrorCode;

  constructor(code: BillErrorCode) {
    super(`POS bill operation refused with code ${code}`);
    this.name = 'BillError';
    this.code = code;
  }
}

export function describeBillError(
  i18n: I18n,
  error: unknown,
): string | undefined {
  return error instanceof BillError
    ? i18n.t(`pos:errors.${error.code}`)
    : undefined;
}
