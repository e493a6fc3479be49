import type { EpochDay } from '@lekhapal/workbook';
import type { Command } from 'commander';
import { OUTSTANDING_SIDES } from '../../../src/accounting/ageing';
import { formatIsoDate } from '../../../src/accounting/dates';
import { groupBy } from '../../../src/accounting/groupBy';
import type { OutstandingFilter } from '../../../src/database/books/ageingQueries';
import type { CompanyContext } from '../../../src/services/companyContext';
import { getBillWiseReport } from '../../../src/services/outstanding/billWiseReport';
import { formatBillReference } from '../../../src/services/outstanding/outstandingText';
import { getPartyWiseReport } from '../../../src/services/outstanding/partyWiseReport';
import { parseDateArgument } from '../dateOptions';
import { createWorkbookCommand } from '../workbookCommand';

async function getParties(
  company: CompanyContext,
  filter: OutstandingFilter,
): Promise<object[]> {
  const { i18n } = company.account.runtime;
  const partyWise = await getPartyWiseReport(company, filter);
  const billWise = await getBillWiseReport(company, filter);
  const billsByLedger = groupBy(billWise.rows, bill => bill.ledgerId);
  return partyWise.rows.map(party => ({
    name: party.name,
    outstandingAmount: party.amount,
    overdueAmount: party.overdueAmount,
    slabAmounts: party.slabAmounts,
    bills: billsByLedger.get(party.ledgerId)?.map(bill => ({
      reference: formatBillReference(i18n, bill),
      date: formatIsoDate(bill.date),
      dueDate: formatIsoDate(bill.dueDate),
      amount: bill.amount,
    })),
  }));
}

async function getOutput(
  company: CompanyContext,
  { asOf }: { asOf?: EpochDay },
): Promise<object> {
  const asOfDate = asOf ?? company.account.runtime.getToday();
  const partiesBySide = await Promise.all(
    OUTSTANDING_SIDES.map(side => getParties(company, { asOfDate, side })),
  );
  return { parties: partiesBySide.flat() };
}

export function createOutstandingCommand(): Command {
  return createWorkbookCommand(
    'outstanding',
    'print the open bills and ageing of each party with a balance',
    getOutput,
  ).option(
    '--as-of <date>',
    'the last date whose entries count, as YYYY-MM-DD (default: today)',
    parseDateArgument,
  );
}
