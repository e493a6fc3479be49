import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { CodeChallengeMethod, type OAuth2Client } from 'google-auth-library';
import type { ExporterDependencies } from '../dependencies';
import { ExportError } from '../exportError';

/** Grants access only to the files that the exporter creates. */
const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

function createAccessDeniedError(): ExportError {
  return new ExportError(
    'signIn',
    'Google access was not allowed. Run the exporter again, and allow it to create its files in your Drive.',
  );
}

/** Resolves with the code of the redirect that carries `state`, or with null if the user refused. */
function waitForAuthorizationCode(
  server: Server,
  state: string,
): Promise<string | null> {
  return new Promise(resolve => {
    server.on('request', (request, response) => {
      const query = new URLSearchParams(request.url?.split('?')[1]);
      response
        .setHeader('Connection', 'close')
        .setHeader('Content-Type', 'text/plain; charset=utf-8');
      if (query.get('state') === state) {
        response.end(
          'You can close this tab and return to the Lekhapal exporter.',
          () => resolve(query.get('code')),
        );
      } else {
        response.writeHead(404).end();
      }
    });
  });
}

/** Signs in through the browser, with a loopback redirect and PKCE, and returns the refresh token. */
export async function signInWithBrowser(
  client: OAuth2Client,
  { logger, openBrowser }: ExporterDependencies,
): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const redirectUri = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const state = randomUUID();
    const { codeVerifier, codeChallenge } =
      await client.generateCodeVerifierAsync();
    const url = client.generateAuthUrl({
      redirect_uri: redirectUri,
      scope: DRIVE_FILE_SCOPE,
      state,
      code_challenge: codeChallenge,
      code_challenge_method: CodeChallengeMethod.S256,
      access_type: 'offline',
      prompt: 'consent select_account',
    });
    logger.info(
      `Sign in with the Google account that you use in the Lekhapal app. If no browser opens, visit:\n${url}`,
    );
    const [code] = await Promise.all([
      waitForAuthorizationCode(server, state),
      openBrowser(url).catch(() =>
        logger.error(
          'The browser could not be opened. Visit the address above.',
        ),
      ),
    ]);
    if (!code) {
      throw createAccessDeniedError();
    }
    const { tokens } = await client.getToken({
      code,
      codeVerifier,
      redirect_uri: redirectUri,
    });
    if (
      !tokens.refresh_token ||
      !tokens.scope?.split(' ').includes(DRIVE_FILE_SCOPE)
    ) {
      throw createAccessDeniedError();
    }
    return tokens.refresh_token;
  } finally {
    server.close().closeAllConnections();
  }
}
