import { startFakeGoogle } from '../google/startFakeGoogle';
import { TEST_LOGINS } from '../signIn/testLogins';
import { DEV_SERVER_PORTS } from './addresses';
import { registerDevRoutes } from './devRoutes';
import { prepareDatabase } from './postgres';
import { attachNetwork } from './simulatedNetwork';
import { startLicenceServer } from './startLicenceServer';

interface DevServers {
  /** `licenceServer` is null without PostgreSQL. */
  urls: { google: string; licenceServer: string | null };
  close(): Promise<void>;
}

function reportDatabaseFailure(error: Error): null {
  console.warn(
    `${error.message}\nThe licence server is not running: Try demo works, and sign-in does not.`,
  );
  return null;
}

/** Starts the fake Google server with the test logins and, if PostgreSQL is reachable, the licence server. */
export async function startDevServers({
  ports = DEV_SERVER_PORTS,
  databaseName = 'lekhapal_dev',
} = {}): Promise<DevServers> {
  const network = { isConnected: true };
  const [databaseUrl, google] = await Promise.all([
    prepareDatabase(databaseName).catch(reportDatabaseFailure),
    startFakeGoogle({
      port: ports.google,
      async configureApp(app, state) {
        await attachNetwork(app, network);
        registerDevRoutes(app, state, network);
      },
    }),
  ]);
  TEST_LOGINS.forEach(({ user }) => google.addUser(user));

  const licenceServer =
    databaseUrl === null
      ? null
      : await startLicenceServer({
          port: ports.licenceServer,
          databaseUrl,
          googleUrl: google.url,
          network,
        });
  return {
    urls: {
      google: google.url,
      licenceServer: licenceServer?.listeningOrigin ?? null,
    },
    async close() {
      await Promise.all([google.close(), licenceServer?.close()]);
    },
  };
}
