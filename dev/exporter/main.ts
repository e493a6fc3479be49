import { runExporter } from '../../exporter/src/cli/runExporter';
import { createNodeDependencies } from '../../exporter/src/nodeDependencies';
import { DEV_SERVER_URLS } from '../servers/addresses';
import { FAKE_TALLY_PORT } from '../tally/address';
import { createFakeGoogleConfig } from './fakeGoogleConfig';

const args = process.argv.slice(2);
const sourceArgs = args.includes('--xml')
  ? []
  : ['--tally-url', `http://127.0.0.1:${FAKE_TALLY_PORT}`];
const dependencies = createNodeDependencies(
  'lekhapal-dev-exporter',
  createFakeGoogleConfig(DEV_SERVER_URLS.google),
);

runExporter([...sourceArgs, ...args], dependencies).then(exitCode => {
  process.exitCode = exitCode;
});
