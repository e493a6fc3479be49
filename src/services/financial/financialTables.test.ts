import {
  MAY,
  openJournal,
  THIS_YEAR,
  TRADER_JOURNAL,
  listCsvLines,
} from '../../../test/reportFigures';
import { createI18n } from '../../i18n/createI18n';
import { getBalanceSheet } from './balanceSheet';
import {
  buildBalanceSheetTable,
  buildGroupSummaryTable,
  buildProfitAndLossTable,
  buildTrialBalanceTable,
} from './financialTables';
import { getGroupSummary } from './groupSummary';
import { getLedgerStatement } from './ledgerStatement';
import { getProfitAndLoss } from './profitAndLoss';
import { buildStatementTable } from './statementTable';
import { getTrialBalance } from './trialBalance';

const i18n = createI18n(['en']);

const RENT_JOURNAL = {
  vouchers: [{ date: '2026-04-05', entries: { Rent: 40, Capital: -40 } }],
};

describe('financial tables', () => {
  it('lays out the Trial Balance in debit and credit columns', async () => {
    const report = await getTrialBalance(await openJournal(RENT_JOURNAL), {
      period: THIS_YEAR,
      isLedgerWise: true,
    });

    expect(listCsvLines(buildTrialBalanceTable(i18n, report))).toEqual([
      'Particulars,Debit,Credit',
      'Capital,,40',
      'Rent,40,',
      'Grand Total,40,40',
    ]);
  });

  it('adds opening and closing columns to a detailed Group Summary', async () => {
    const report = await getGroupSummary(await openJournal(TRADER_JOURNAL), {
      groupId: 'Cash-in-Hand',
      period: MAY,
      hasMovement: true,
    });

    expect(listCsvLines(buildGroupSummaryTable(i18n, report))).toEqual([
      'Particulars,Opening Balance,Dr/Cr,Debit,Credit,Closing Balance,Dr/Cr',
      'Cash,1700,Dr,10,90,1620,Dr',
      'Grand Total,1700,Dr,10,90,1620,Dr',
    ]);
  });

  it('names a negative profit a loss', async () => {
    const report = await getProfitAndLoss(await openJournal(RENT_JOURNAL), {
      period: THIS_YEAR,
    });

    expect(listCsvLines(buildProfitAndLossTable(i18n, report)).at(-1)).toBe(
      'Net Loss,,,40,',
    );
  });

  it("puts a group's parts in the inner column of the Balance Sheet", async () => {
    const report = await getBalanceSheet(await openJournal(TRADER_JOURNAL), {
      period: THIS_YEAR,
    });

    expect(
      listCsvLines(buildBalanceSheetTable(i18n, report)).slice(-6),
    ).toEqual([
      'Assets,,,,',
      'Current Assets,,,2195,Dr',
      'Closing Stock,75,Dr,,',
      'Cash-in-Hand,1620,Dr,,',
      'Sundry Debtors,500,Dr,,',
      'Total Assets,,,2195,Dr',
    ]);
  });
});

describe('buildStatementTable', () => {
  async function getCashTable(filter) {
    const request = { ledgerId: 'Cash', period: MAY, ...filter };
    const statement = await getLedgerStatement(
      await openJournal(TRADER_JOURNAL),
      request,
    );
    return buildStatementTable(i18n, request, statement);
  }

  it('puts the vouchers between the opening and the closing balance', async () => {
    expect(listCsvLines(await getCashTable({}))).toEqual([
      'Date,Particulars,Voucher Type,Voucher No.,Debit,Credit,Balance,Dr/Cr',
      ',Opening Balance,,,,,1700,Dr',
      '2026-05-20,Rent,Payment,1,,90,1610,Dr',
      '2026-05-25,Interest,Receipt,1,10,,1620,Dr',
      ',Current Total,,,10,90,,',
      ',Closing Balance,,,,,1620,Dr',
    ]);
  });

  it('states no filter for a blank search', async () => {
    expect((await getCashTable({ searchText: ' ' })).subtitles).toEqual([
      'Cash',
      '1-May-26 – 31-May-26',
    ]);
  });

  it.each([
    [
      { searchText: 'rent' },
      'Rows that match “rent”. Totals are for the whole report.',
    ],
    [
      { voucherType: 'payment' },
      'Payment Vouchers only. Totals are for the whole report.',
    ],
  ])('states the filter %j', async (filter, expected) => {
    expect((await getCashTable(filter)).subtitles).toEqual([
      'Cash',
      '1-May-26 – 31-May-26',
      expected,
    ]);
  });
});
