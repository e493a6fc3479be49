import type { Command } from 'commander';
import { formatIsoDate } from '../../../src/accounting/dates';
import type { Period } from '../../../src/accounting/periods';
import type { CompanyContext } from '../../../src/services/companyContext';
import { getLedgerBalances } from '../../../src/services/financial/ledgerBalances';
import { getLedgerStatement } from '../../../src/services/financial/ledgerStatement';
import { addPeriodOptions } from '../dateOptions';
import { createWorkbookCommand } from '../workbookCommand';

async function getOutput(
  company: CompanyContext,
  { name, from, to }: Period & { name: string },
): Promise<object> {
  const period = { from, to };
  const ledgers = await getLedgerBalances(company, period, {
    searchText: name,
  });
  const ledgerId = ledgers.find(
    ledger => ledger.name.toLowerCase() === name.trim().toLowerCase(),
  )?.ledgerId;
  const statement =
    ledgerId && (await getLedgerStatement(company, { ledgerId, period }));
  if (!statement) {
    throw new Error(`No ledger has the name "${name}"`);
  }
  return {
    openingBalance: statement.balance.openingBalance,
    closingBalance: statement.balance.closingBalance,
    rows: statement.rows.map(row => ({
      date: formatIsoDate(row.date),
      voucherId: row.voucherId,
      voucherNumber: row.voucherNumber,
      particulars: row.particulars,
      amount: row.amount,
      runningBalance: row.runningBalance,
    })),
  };
}

export function createLedgerCommand(): Command {
  return addPeriodOptions(
    createWorkbookCommand(
      'ledger',
      'print the statement of one ledger',
      getOutput,
    ),
  ).requiredOption('--name <name>', 'the name of the ledger');
}
