import { resolve } from 'node:path';
import { type EpochDay, parseDateText } from '@lekhapal/workbook';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { Logger } from '../dependencies';
import { EXIT_CODES } from '../exportError';

export interface ExportOptions {
  xml?: string[];
  tallyUrl: string;
  company?: string;
  booksFrom?: EpochDay;
  output?: string;
  replace?: boolean;
  watch?: boolean;
  /** In minutes. */
  interval: number;
  /** In seconds. */
  timeout: number;
  signIn?: boolean;
}

/** Keeps a number of minutes within the range of a Node timer. */
const MAX_DURATION = 10_000;

const HELP_FOOTER = `
Examples:
  lekhapal-exporter --watch
  lekhapal-exporter --xml Master.xml Transactions.xml --books-from 2026-04-01

Exit codes:
  0  Every company was exported
  ${EXIT_CODES.invalidData}  A file or the data in it cannot be used
  ${EXIT_CODES.usage}  The command line is wrong
  ${EXIT_CODES.tally}  Tally cannot be read
  ${EXIT_CODES.google}  Google Drive cannot be written
  ${EXIT_CODES.signIn}  Google sign-in was not completed
  ${EXIT_CODES.alreadyRunning}  Another exporter is running`;

function parseDateOption(text: string): EpochDay {
  const date = parseDateText(text);
  if (date === null) {
    throw new InvalidArgumentError(
      'Write a date such as 2026-04-01 or 1-Apr-26.',
    );
  }
  return date;
}

function parseDurationOption(text: string): number {
  const duration = Number(text);
  if (!(duration > 0 && duration <= MAX_DURATION)) {
    throw new InvalidArgumentError(
      `Write a number above 0 and up to ${MAX_DURATION}.`,
    );
  }
  return duration;
}

function parseUrlOption(text: string): string {
  const url = text.includes('://') ? text : `http://${text}`;
  if (!URL.canParse(url) || new URL(url).protocol !== 'http:') {
    throw new InvalidArgumentError(
      'Write an address such as http://localhost:9000.',
    );
  }
  return url;
}

function createCommand(logger: Logger): Command {
  return new Command('lekhapal-exporter')
    .description(
      'Copies the companies that are open in Tally to your Google Drive, for the Lekhapal app.',
    )
    .option(
      '--tally-url <url>',
      "Tally's address",
      parseUrlOption,
      'http://localhost:9000',
    )
    .option(
      '--company <name>',
      'export only this company; with --xml, its name',
    )
    .option(
      '--books-from <date>',
      'the date of the opening balances (required with --xml)',
      parseDateOption,
    )
    .option('--watch', 'keep running and export each change')
    .option(
      '--interval <minutes>',
      'the time between checks with --watch',
      parseDurationOption,
      5,
    )
    .option(
      '--timeout <seconds>',
      'the time to wait for an answer from Tally',
      parseDurationOption,
      600,
    )
    .addOption(
      new Option(
        '--xml <files...>',
        'read files exported from Tally instead of a running Tally',
      ).conflicts(['watch', 'tallyUrl']),
    )
    .addOption(
      new Option(
        '--replace',
        'rewrite the whole workbook in Drive, even with data that may be incomplete',
      ).conflicts('watch'),
    )
    .option(
      '--output <file>',
      'write a JSON workbook file instead of Google Drive',
    )
    .addOption(
      new Option('--sign-in', 'choose the Google account again').conflicts(
        'output',
      ),
    )
    .addHelpText('after', HELP_FOOTER)
    .configureOutput({
      writeOut: text => logger.info(text.trimEnd()),
      writeErr: text => logger.error(text.trimEnd()),
    })
    .exitOverride();
}

/** Throws a `CommanderError` after printing the help or a usage error. */
export function parseOptions(args: string[], logger: Logger): ExportOptions {
  const command = createCommand(logger).parse(args, { from: 'user' });
  const options = command.opts<ExportOptions>();
  const { xml = [], output } = options;
  if (
    output !== undefined &&
    (output === '' || xml.some(path => resolve(path) === resolve(output)))
  ) {
    command.error(
      'error: --output must name a file that is not one of the --xml files',
    );
  }
  return options;
}
