import type { Command } from 'commander';
import type { Period } from '../../../src/accounting/periods';
import { getBalanceSheet } from '../../../src/services/financial/balanceSheet';
import type { CompanyContext } from '../../../src/services/companyContext';
import { addPeriodOptions } from '../dateOptions';
import { createWorkbookCommand } from '../workbookCommand';

async function getOutput(
  company: CompanyContext,
  { from, to }: Period,
): Promise<object> {
  const { totalAssets, totalLiabilities } = await getBalanceSheet(company, {
    period: { from, to },
  });
  return { totalAssets, totalLiabilities };
}

export function createBalanceSheetCommand(): Command {
  return addPeriodOptions(
    createWorkbookCommand(
      'balance-sheet',
      'print the totals of both sides',
      getOutput,
    ),
  );
}
