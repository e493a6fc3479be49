import { drive as createDriveClient, type drive_v3 } from '@googleapis/drive';
import {
  sheets as createSheetsClient,
  type sheets_v4,
} from '@googleapis/sheets';
import { OAuth2Client } from 'google-auth-library';
import type { ExporterDependencies, GoogleConfig } from '../dependencies';
import { ExportError } from '../exportError';
import {
  isGrantInvalid,
  isTemporaryFailure,
  rethrowGoogleError,
} from './googleErrors';
import { signInWithBrowser } from './signIn';
import { readRefreshToken, saveRefreshToken } from './tokenStore';

export interface GoogleConnection {
  drive: drive_v3.Drive;
  sheets: sheets_v4.Sheets;
  /**
   * Runs `operation` within the quota, and repeats it after a temporary failure. It must be safe to
   * repeat, and may make one Sheets read and one Sheets write.
   */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result>;
}

const REQUEST_TIMEOUT_MS = 180_000;

/** Sheets allows each user 60 reads and 60 writes a minute. */
const MIN_OPERATION_INTERVAL_MS = 1100;

/** These add up to more than the minute in which a quota refills. */
const RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000, 32_000];
const MAX_JITTER_MS = 1000;

function createOAuthClient({
  clientId,
  clientSecret,
  authorizationUrl,
  tokenUrl,
}: GoogleConfig): OAuth2Client {
  if (!clientId || !clientSecret) {
    throw new ExportError(
      'signIn',
      'This exporter has no Google sign-in settings. Set EXPORTER_GOOGLE_CLIENT_ID and EXPORTER_GOOGLE_CLIENT_SECRET, or use --output.',
    );
  }
  return new OAuth2Client({
    clientId,
    clientSecret,
    endpoints: {
      oauth2AuthBaseUrl: authorizationUrl,
      oauth2TokenUrl: tokenUrl,
    },
    forceRefreshOnFailure: true,
    transporterOptions: {
      fetchImplementation: fetch,
      timeout: REQUEST_TIMEOUT_MS,
    },
  });
}

/** Returns false if Google no longer accepts `refreshToken`. */
async function applyRefreshToken(
  client: OAuth2Client,
  refreshToken: string,
): Promise<boolean> {
  client.setCredentials({ refresh_token: refreshToken });
  try {
    await client.getAccessToken();
    return true;
  } catch (error) {
    if (isGrantInvalid(error)) {
      return false;
    }
    throw error;
  }
}

async function authorizeClient(
  client: OAuth2Client,
  dependencies: ExporterDependencies,
): Promise<void> {
  const storedToken = await readRefreshToken(dependencies.stateDirectory);
  if (storedToken && (await applyRefreshToken(client, storedToken))) {
    return;
  }
  const refreshToken = await signInWithBrowser(client, dependencies);
  await saveRefreshToken(dependencies.stateDirectory, refreshToken);
  client.setCredentials({ refresh_token: refreshToken });
}

function createOperationRunner({
  getTimestamp,
  sleep,
}: ExporterDependencies): GoogleConnection['runOperation'] {
  let lastStartTimestamp = 0;
  async function throttleOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const elapsedMs = Math.abs(getTimestamp() - lastStartTimestamp);
    await sleep(Math.max(MIN_OPERATION_INTERVAL_MS - elapsedMs, 0));
    lastStartTimestamp = getTimestamp();
    return operation();
  }
  return async operation => {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await throttleOperation(operation);
      } catch (error) {
        if (!isTemporaryFailure(error)) {
          rethrowGoogleError(error);
        }
        await sleep(delayMs + Math.random() * MAX_JITTER_MS);
      }
    }
    return throttleOperation(operation).catch(rethrowGoogleError);
  };
}

/** Uses the stored sign-in, or opens the browser if there is none that Google accepts. */
export async function connectToGoogle(
  dependencies: ExporterDependencies,
): Promise<GoogleConnection> {
  const { driveUrl, sheetsUrl } = dependencies.google;
  const auth = createOAuthClient(dependencies.google);
  await authorizeClient(auth, dependencies).catch(rethrowGoogleError);
  return {
    drive: createDriveClient({
      version: 'v3',
      auth,
      rootUrl: driveUrl,
      retry: false,
    }),
    sheets: createSheetsClient({
      version: 'v4',
      auth,
      rootUrl: sheetsUrl,
      retry: false,
    }),
    runOperation: createOperationRunner(dependencies),
  };
}
