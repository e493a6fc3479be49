// Runs in a child process, because Jest cannot load Vite. Sends the servers' URLs to the parent.
import { startPreview } from '../../dev/preview/startPreview';
import { dropDatabase } from '../../dev/servers/postgres';
import { startDevServers } from '../../dev/servers/startDevServers';

async function servePreview() {
  const databaseName = `lekhapal_test_e2e_${process.pid}`;
  const servers = await startDevServers({
    ports: { google: 0, licenceServer: 0 },
    databaseName,
  });
  const preview = await startPreview({ port: 0 });
  process.once('disconnect', async () => {
    await Promise.all([preview.close(), servers.close()]);
    await dropDatabase(databaseName);
  });
  process.send({ ...servers.urls, preview: preview.resolvedUrls.local[0] });
}

servePreview();
