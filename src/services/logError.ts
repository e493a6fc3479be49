/** Logs only the error's class, because its message can quote accounting data. */
export function logError(operationName: string, error: unknown): void {
  console.warn(
    `${operationName} failed with ${error instanceof Error ? error.name : typeof error}`,
  );
}
