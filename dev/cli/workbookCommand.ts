import { readFile } from 'node:fs/promises';
import {
  type EpochDay,
  parseWorkbookJson,
  WorkbookError,
} from '@lekhapal/workbook';
import { Command } from 'commander';
import { formatIsoDate, getLocalDate } from '../../src/accounting/dates';
import type { AppDependencies } from '../../src/platform/dependencies';
import {
  type CompanyContext,
  getCompanyContext,
} from '../../src/services/companyContext';
import { type AppRuntime, createRuntime } from '../../src/services/runtime';
import { describeSyncFailure } from '../../src/services/sync/describeSyncFailure';
import { describeWorkbookIssue } from '../../src/services/sync/describeWorkbookIssue';
import { createMemorySource } from '../../src/services/sync/memorySource';
import { SyncError } from '../../src/services/sync/syncFailure';
import { syncWorkbook } from '../../src/services/sync/syncWorkbook';
import { createFakeClock } from '../../test/fakes/clock';
import { createFakeDependencies } from '../../test/fakes/dependencies';
import { parseDateArgument } from './dateOptions';

const CLI_ACCOUNT_ID = 'cli';
const CLI_WORKBOOK_ID = 'workbook';

/** Returns the lines that the app shows for a workbook that it cannot import. */
function describeImportError({ i18n }: AppRuntime, error: unknown): string[] {
  if (error instanceof WorkbookError) {
    return error.issues.map(issue => describeWorkbookIssue(i18n, issue));
  }
  if (error instanceof SyncError) {
    const { title, advice, details } = describeSyncFailure(i18n, error.failure);
    return [title, ...details, advice];
  }
  return [(error as Error).message];
}

async function importWorkbookFile(
  runtime: AppRuntime,
  workbookPath: string,
): Promise<CompanyContext> {
  const account = runtime.getAccount(CLI_ACCOUNT_ID);
  try {
    const sheets = parseWorkbookJson(await readFile(workbookPath, 'utf8'));
    const source = createMemorySource(CLI_WORKBOOK_ID, sheets);
    const { company } = await syncWorkbook(account, source, {
      trigger: 'manual',
    });
    return getCompanyContext(account, company);
  } catch (error) {
    throw new Error(describeImportError(runtime, error).join('\n'), {
      cause: error,
    });
  }
}

/** Creates a command that imports a workbook file into an in-memory database and prints `getOutput` as JSON. */
export function createWorkbookCommand<Options>(
  name: string,
  description: string,
  getOutput: (company: CompanyContext, options: Options) => Promise<unknown>,
  dependencyOverrides: Partial<AppDependencies> = {},
): Command {
  return new Command(name)
    .description(description)
    .argument('<workbook>', 'the path of a workbook JSON file')
    .option(
      '--today <date>',
      'the date of the clock, as YYYY-MM-DD',
      parseDateArgument,
    )
    .action(
      async (workbookPath: string, options: Options & { today?: EpochDay }) => {
        const clock = createFakeClock(
          formatIsoDate(options.today ?? getLocalDate(Date.now())),
        );
        const runtime = createRuntime(
          createFakeDependencies({ clock, ...dependencyOverrides }),
        );
        const company = await importWorkbookFile(runtime, workbookPath);
        console.log(JSON.stringify(await getOutput(company, options), null, 2));
      },
    );
}
