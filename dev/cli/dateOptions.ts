import type { EpochDay } from '@lekhapal/workbook';
import { type Command, InvalidArgumentError } from 'commander';
import { formatIsoDate, parseIsoDate } from '../../src/accounting/dates';
import type { Period } from '../../src/accounting/periods';

export function parseDateArgument(text: string): EpochDay {
  try {
    return parseIsoDate(text);
  } catch (error) {
    throw new InvalidArgumentError((error as Error).message);
  }
}

/** Adds `--from` and `--to`, which make the command's options a `Period`. */
export function addPeriodOptions(command: Command): Command {
  return command
    .requiredOption(
      '--from <date>',
      'the first day, as YYYY-MM-DD',
      parseDateArgument,
    )
    .requiredOption(
      '--to <date>',
      'the last day, as YYYY-MM-DD',
      parseDateArgument,
    )
    .hook('preAction', () => {
      const { from, to } = command.opts<Period>();
      if (from > to) {
        throw new RangeError(
          `--from ${formatIsoDate(from)} is after --to ${formatIsoDate(to)}`,
        );
      }
    });
}
