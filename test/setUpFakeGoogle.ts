import { startFakeGoogle } from '../dev/google/startFakeGoogle';
import { createFakeGoogleSignIn } from './fakes/googleSignIn';
import { TEST_USER } from './fakes/signIn';

export const TEST_REQUEST_POLICY = { timeoutMs: 30_000, retryDelaysMs: [1, 1] };

/**
 * Starts a fake Google server with `TEST_USER` before each test, and closes it afterwards. The
 * returned fixture holds the server, its clock (`timestamp`) and the dependencies of the API clients.
 */
export function setUpFakeGoogle(options = {}) {
  const fixture = {
    createFile: newFile =>
      fixture.google.files.createFile({
        ownerId: TEST_USER.id,
        name: 'Lekhapal Test',
        ...newFile,
      }),
  };
  beforeEach(async () => {
    fixture.timestamp = Date.parse('2026-10-01T06:00:00Z');
    const google = await startFakeGoogle({
      getTimestamp: () => fixture.timestamp,
      ...options,
    });
    fixture.google = google;
    fixture.dependencies = {
      signIn: createFakeGoogleSignIn(google, google.addUser(TEST_USER)),
      serviceUrls: { drive: google.url, sheets: google.url },
    };
  });
  afterEach(() => fixture.google.close());
  return fixture;
}
