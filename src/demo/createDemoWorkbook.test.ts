import { openTestAccount, syncTestSheets } from '../../test/openTestCompany';
import { parseIsoDate } from '../accounting/dates';
import { getPresetPeriod } from '../accounting/periods';
import { getCompanyContext } from '../services/companyContext';
import { getProfitAndLoss } from '../services/financial/profitAndLoss';
import { getPartyWiseReport } from '../services/outstanding/partyWiseReport';
import { compareWithTally } from '../services/sync/tallyComparison';
import { createDemoWorkbook } from './createDemoWorkbook';

const FY_START = parseIsoDate('2026-04-01');

async function importSheets(sheets) {
  const account = await openTestAccount();
  const { company } = await syncTestSheets(account, sheets);
  return getCompanyContext(account, company);
}

describe.each(['2026-04-01', '2027-03-31', '2028-02-29'])('on %s', date => {
  const today = parseIsoDate(date);
  let company;

  beforeAll(async () => {
    company = await importSheets(createDemoWorkbook(today));
  });

  it('has closing balances that match the reports', async () => {
    const { checkedCount, differences } = await compareWithTally(company);

    expect(checkedCount).toBeGreaterThan(0);
    expect(differences).toEqual([]);
  });

  it.each(['thisFinancialYear', 'lastFinancialYear'])(
    'makes a profit in %s',
    async preset => {
      const { netProfit } = await getProfitAndLoss(company, {
        period: getPresetPeriod(preset, today, FY_START),
      });

      expect(netProfit).toBeGreaterThan(0);
    },
  );

  it('has receivables in all five ageing slabs', async () => {
    const { totals } = await getPartyWiseReport(company, {
      asOfDate: today,
      side: 'receivable',
    });

    expect(totals.slabAmounts.filter(amount => amount > 0)).toHaveLength(5);
  });

  it("values stock as the app's own periodic average does", async () => {
    const request = {
      period: getPresetPeriod('thisFinancialYear', today, FY_START),
    };
    const companyWithoutBalances = await importSheets({
      ...createDemoWorkbook(today),
      StockBalances: [],
    });

    const { openingStock, closingStock } = await getProfitAndLoss(
      companyWithoutBalances,
      request,
    );

    expect(await getProfitAndLoss(company, request)).toMatchObject({
      openingStock,
      closingStock,
    });
  });
});
