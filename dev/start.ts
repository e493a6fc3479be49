import { existsSync } from 'node:fs';
import path from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { startPreview } from './preview/startPreview';
import { startDevServers } from './servers/startDevServers';
import { startMetro } from './startMetro';

const PREVIEW_PORT = 5173;

function parseExistingPath(filePath: string): string {
  if (!existsSync(filePath)) {
    throw new InvalidArgumentError('The file does not exist.');
  }
  return path.resolve(filePath);
}

async function startDevelopment({
  workbook,
}: {
  workbook?: string;
}): Promise<void> {
  const [preview] = await Promise.all([
    startPreview({ port: PREVIEW_PORT, workbookPath: workbook }),
    startDevServers(),
    startMetro(),
  ]);
  console.log(`\nLekhapal is ready. Open ${preview.resolvedUrls?.local[0]}`);
}

program
  .name('npm run dev --')
  .description(
    'Starts Metro, the licence server, the fake Google server and the browser preview.',
  )
  .option(
    '--workbook <file>',
    'a workbook JSON file that Try demo opens in the preview',
    parseExistingPath,
  )
  .action(startDevelopment)
  .parseAsync();
