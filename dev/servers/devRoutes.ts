import type { FastifyInstance } from 'fastify';
import { getLocalDate } from '../../src/accounting/dates';
import type { GoogleState } from '../google/googleState';
import type { AccountChoice } from '../signIn/devSignIn';
import { DEV_PATHS } from './addresses';
import type { SimulatedNetwork } from './simulatedNetwork';
import { createTestWorkbooks, editLastReceipt } from './testWorkbooks';

/** The audience of the ID tokens that the dev licence server accepts. */
export const DEV_CLIENT_ID = 'lekhapal-dev.apps.example.com';

/** Adds the test workbooks, the token route of the dev sign-in and the dev controls. */
export function registerDevRoutes(
  app: FastifyInstance,
  { files, issuer }: GoogleState,
  network: SimulatedNetwork,
): void {
  const today = getLocalDate(Date.now());
  const workbooks = createTestWorkbooks(files, today);

  app.post<{ Body: AccountChoice }>(DEV_PATHS.tokens, async ({ body }) => ({
    idToken: await issuer.issueIdToken(body.user, DEV_CLIENT_ID),
    accessToken: issuer.issueAccessToken({
      userId: body.user.id,
      clientId: DEV_CLIENT_ID,
      scopes: body.grantedScopes,
    }),
  }));

  for (const editKind of ['handEdit', 'exportedEdit'] as const) {
    app.post(DEV_PATHS[editKind], async () =>
      workbooks
        .map(workbook => editLastReceipt(files, workbook, today, editKind))
        .join('\n'),
    );
  }

  app.post(DEV_PATHS.disconnect, async () => {
    network.isConnected = false;
    return 'Google and the licence server are unreachable.';
  });

  app.post(DEV_PATHS.reconnect, async () => {
    network.isConnected = true;
    return 'Google and the licence server are reachable.';
  });
}
