import type { Command } from 'commander';
import type { Period } from '../../../src/accounting/periods';
import { getClosingBalance } from '../../../src/services/financial/balanceRows';
import { getTrialBalance } from '../../../src/services/financial/trialBalance';
import type { CompanyContext } from '../../../src/services/companyContext';
import { addPeriodOptions } from '../dateOptions';
import { createWorkbookCommand } from '../workbookCommand';

async function getOutput(
  company: CompanyContext,
  { from, to }: Period,
): Promise<object> {
  const { rows } = await getTrialBalance(company, {
    period: { from, to },
    isLedgerWise: true,
    hasMovement: true,
    includesEmptyRows: true,
  });
  return {
    rows: rows.map(row => ({
      name: row.name,
      openingBalance: row.openingBalance,
      debitTotal: row.debitTotal,
      creditTotal: row.creditTotal,
      closingBalance: getClosingBalance(row),
    })),
  };
}

export function createTrialBalanceCommand(): Command {
  return addPeriodOptions(
    createWorkbookCommand(
      'trial-balance',
      'print the opening and closing balance of each ledger',
      getOutput,
    ),
  );
}
