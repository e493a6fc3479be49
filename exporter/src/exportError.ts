export const EXIT_CODES = {
  invalidData: 1,
  system: 1,
  usage: 2,
  tally: 3,
  google: 4,
  signIn: 5,
  alreadyRunning: 6,
} as const;
type ExportErrorKind = keyof typeof EXIT_CODES;

/** An expected failure. Its message is shown to the accountant and says what to do. */
export class ExportError extends Error {
  readonly kind: ExportErrorKind;

  constructor(kind: ExportErrorKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

/** Returns the `code` of a Node system error, such as `ENOENT`. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}

/** Wraps an unexpected error, such as a full disk, with the details that support needs. */
export function convertToExportError(error: unknown): ExportError {
  if (error instanceof ExportError) {
    return error;
  }
  const { message, stack } = error as Error;
  return new ExportError(
    'system',
    `The export failed: ${getErrorCode(error) ? message : stack}`,
  );
}
