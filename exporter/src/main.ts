import { runExporter } from './cli/runExporter';
import { createNodeDependencies } from './nodeDependencies';

const dependencies = createNodeDependencies('lekhapal-exporter', {
  clientId: process.env.EXPORTER_GOOGLE_CLIENT_ID,
  clientSecret: process.env.EXPORTER_GOOGLE_CLIENT_SECRET,
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  driveUrl: 'https://www.googleapis.com',
  sheetsUrl: 'https://sheets.googleapis.com',
});

process.exitCode = await runExporter(process.argv.slice(2), dependencies);
