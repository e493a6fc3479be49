/** Never rejects. Logs only the error's name, because its message can hold accounting data. */
export async function runLoggingErrors(
  operationName: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    const errorName = error instanceof Error ? error.name : typeof error;
    console.error(`${operationName} failed with ${errorName}`);
  }
}
