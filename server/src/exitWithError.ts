/** Prints the cause without a stack trace and exits with status 1. */
export function exitWithError(error: NodeJS.ErrnoException): never {
  // A refused connection to a host with several addresses has a code and an empty message.
  console.error(`error: ${error.message || error.code}`);
  process.exit(1);
}
