import { build } from 'esbuild';

/** Settings that are built in when set, so that the office PC needs none. */
const SETTING_NAMES = [
  'EXPORTER_GOOGLE_CLIENT_ID',
  'EXPORTER_GOOGLE_CLIENT_SECRET',
];

const [outputPath = 'dist/lekhapal-exporter.mjs'] = process.argv.slice(2);

await build({
  entryPoints: ['src/main.ts'],
  outfile: outputPath,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The bundled CommonJS libraries load Node's built-in modules with require.
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
  define: Object.fromEntries(
    SETTING_NAMES.filter(name => process.env[name]).map(name => [
      `process.env.${name}`,
      JSON.stringify(process.env[name]),
    ]),
  ),
  logLevel: 'info',
});
