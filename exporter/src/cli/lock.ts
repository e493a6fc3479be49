import { once } from 'node:events';
import { createServer } from 'node:net';
import { ExportError, getErrorCode } from '../exportError';

/**
 * Runs `task` while holding the loopback port `lockPort`. Unlike a lock file, a port is shared by all
 * users of the PC and is released at once when its process is killed.
 */
export async function runWithLock<Result>(
  lockPort: number,
  task: () => Promise<Result>,
): Promise<Result> {
  const server = createServer(socket => socket.destroy()).listen(
    lockPort,
    '127.0.0.1',
  );
  await once(server, 'listening').catch(error => {
    throw getErrorCode(error) === 'EADDRINUSE'
      ? new ExportError(
          'alreadyRunning',
          `Another Lekhapal exporter is running on this PC (port ${lockPort} is in use). Close its window first.`,
        )
      : error;
  });
  try {
    return await task();
  } finally {
    await once(server.close(), 'close');
  }
}
