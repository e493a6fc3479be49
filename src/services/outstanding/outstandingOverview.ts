import type { Paise } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import {
  type OutstandingFilter,
  type OutstandingTotals,
  selectStoredAgeing,
  selectStoredTotals,
} from '../../database/books/ageingQueries';
import { selectRecomputedBills } from '../../database/books/openBillQueries';
import type { CompanyContext } from '../companyContext';
import { getMobileOverrides } from '../contacts/ledgerContact';
import { getSlabs } from './ageingSlabs';
import {
  ageParties,
  createPartyRows,
  type OutstandingParty,
} from './partyWiseReport';

const OVERDUE_PARTY_COUNT = 5;

interface OutstandingSummary extends OutstandingTotals {
  largestParties: OutstandingParty[];
}

/** Returns the totals and the first `rowCount` rows of the party-wise report, without reading a row for every party. */
export async function getOutstandingSummary(
  company: CompanyContext,
  filter: OutstandingFilter,
  rowCount: number,
): Promise<OutstandingSummary> {
  const slabs = await getSlabs(company);
  const overrides = await getMobileOverrides(company);
  return company.books.read(async reader => {
    const stored = await selectStoredTotals(reader, filter);
    const storedParties = await selectStoredAgeing(
      reader,
      filter,
      slabs,
      rowCount,
    );
    const recomputed = ageParties(
      await selectRecomputedBills(reader, filter),
      filter,
      slabs,
    );
    return {
      amount: stored.amount + sumBy(recomputed, ({ ageing }) => ageing.amount),
      overdueAmount:
        stored.overdueAmount +
        sumBy(recomputed, ({ ageing }) => ageing.overdueAmount),
      partyCount: stored.partyCount + recomputed.length,
      largestParties: createPartyRows(
        storedParties.concat(recomputed),
        overrides,
      ).slice(0, rowCount),
    };
  });
}

export interface OutstandingOverview {
  receivableAmount: Paise;
  /** A credit, so negative or zero. */
  payableAmount: Paise;
  /** The first rows of the overdue receivables report. Each `amount` is the overdue amount. */
  overdueParties: OutstandingParty[];
}

/** Returns Home's figures as of today. */
export async function getOutstandingOverview(
  company: CompanyContext,
): Promise<OutstandingOverview> {
  const asOfDate = company.account.runtime.getToday();
  const receivable = await getOutstandingSummary(
    company,
    { asOfDate, side: 'receivable' },
    0,
  );
  const payable = await getOutstandingSummary(
    company,
    { asOfDate, side: 'payable' },
    0,
  );
  const overdue = await getOutstandingSummary(
    company,
    { asOfDate, side: 'receivable', overdueOnly: true },
    OVERDUE_PARTY_COUNT,
  );
  return {
    receivableAmount: receivable.amount,
    payableAmount: payable.amount,
    overdueParties: overdue.largestParties,
  };
}
