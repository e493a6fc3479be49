import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin, ViteDevServer } from 'vite';
import { convertHtmlToPdf } from '../chromium';
import { PDF_PATH, WORKBOOK_PATH } from './previewPaths';

/** React Native libraries ship their own browser builds as `.web.*` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

export interface PreviewOptions {
  port: number;
  /** A workbook file that Try demo imports in place of the sample company. */
  workbookPath?: string;
}

function createHandler(
  contentType: string,
  getBody: (request: IncomingMessage) => Promise<Buffer | string>,
): Connect.NextHandleFunction {
  return (request, response, next) => {
    getBody(request).then(
      body => response.setHeader('Content-Type', contentType).end(body),
      next,
    );
  };
}

async function renderRequestedPdf(request: IncomingMessage): Promise<Buffer> {
  const { html } = (await json(request)) as { html: string };
  return convertHtmlToPdf(html);
}

function createApiPlugin(workbookPath?: string): Plugin {
  return {
    name: 'preview-api',
    configureServer({ middlewares }) {
      middlewares.use(
        PDF_PATH,
        createHandler('application/pdf', renderRequestedPdf),
      );
      middlewares.use(
        WORKBOOK_PATH,
        createHandler('application/json', async () =>
          workbookPath ? readFile(workbookPath) : 'null',
        ),
      );
    },
  };
}

/** Serves the app through react-native-web, on `port` or the next free one. */
export async function startPreview({
  port,
  workbookPath,
}: PreviewOptions): Promise<ViteDevServer> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: false,
    root: __dirname,
    cacheDir: path.join(__dirname, '../../node_modules/.vite', String(port)),
    logLevel: 'warn',
    plugins: [createApiPlugin(workbookPath)],
    define: GLOBALS,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: { host: '127.0.0.1', port },
  });
  return server.listen();
}
