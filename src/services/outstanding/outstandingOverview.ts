import type { Paise } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import {
  type OutstandingFilter,
  selectStoredAgeing,
  selectStoredSideTotals,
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

export interface OutstandingOverview {
  receivableAmount: Paise;
  /** A credit, so negative or zero. */
  payableAmount: Paise;
  /** The first rows of the overdue receivables report. Each `amount` is the overdue amount. */
  overdueParties: OutstandingParty[];
}

/** Returns Home's figures as of today, without reading a row for every party. */
export async function getOutstandingOverview(
  company: CompanyContext,
): Promise<OutstandingOverview> {
  const asOfDate = company.account.runtime.getToday();
  const filter: OutstandingFilter = {
    asOfDate,
    side: 'receivable',
    overdueOnly: true,
  };
  const slabs = await getSlabs(company);
  const overrides = await getMobileOverrides(company);
  const [storedTotals, storedParties, recomputed] = await company.books.read(
    async reader =>
      [
        await selectStoredSideTotals(reader, asOfDate),
        await selectStoredAgeing(reader, filter, slabs, OVERDUE_PARTY_COUNT),
        await selectRecomputedBills(reader, { asOfDate }),
      ] as const,
  );
  const recomputedBills = recomputed.flatMap(({ bills }) => bills);
  return {
    receivableAmount:
      storedTotals.receivable +
      sumBy(recomputedBills, bill => Math.max(bill.amount, 0)),
    payableAmount:
      storedTotals.payable +
      sumBy(recomputedBills, bill => Math.min(bill.amount, 0)),
    overdueParties: createPartyRows(
      storedParties.concat(ageParties(recomputed, filter, slabs)),
      overrides,
    ).slice(0, OVERDUE_PARTY_COUNT),
  };
}
