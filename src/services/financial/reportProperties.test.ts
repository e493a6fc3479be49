import fc from 'fast-check';
import {
  booksArbitrary,
  periodArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { openTestCompany } from '../../../test/openTestCompany';
import { sumBy } from '../../accounting/money';
import { getItemMovement } from '../stock/itemMovement';
import { getStockSummary } from '../stock/stockSummary';
import { getClosingBalance, sumAmounts } from './balanceRows';
import { getBalanceSheet } from './balanceSheet';
import { getGroupSummary } from './groupSummary';
import { getLedgerStatement } from './ledgerStatement';
import { getProfitAndLoss } from './profitAndLoss';
import { getTrialBalance } from './trialBalance';

function assertForAnyBooks(checkProperty) {
  return fc.assert(
    fc.asyncProperty(booksArbitrary, periodArbitrary, async (books, period) =>
      checkProperty(await openTestCompany(books), period, books),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
}

/** Returns the figure that the report behind `target` ends with. */
async function getTargetFigure(company, target) {
  switch (target.kind) {
    case 'group':
      return getClosingBalance(
        (await getGroupSummary(company, target)).group.total,
      );
    case 'ledger':
      return (await getLedgerStatement(company, target)).balance.closingBalance;
    case 'stockSummary':
      return (await getStockSummary(company, target)).closingValue;
  }
}

describe('for any books and period', () => {
  it('the ledgers of the Trial Balance net to zero', () =>
    assertForAnyBooks(async (company, period) => {
      const { rows } = await getTrialBalance(company, {
        period,
        isLedgerWise: true,
        hasMovement: true,
      });

      const total = sumAmounts(rows);
      expect([
        total.openingBalance,
        total.debitTotal - total.creditTotal,
        getClosingBalance(total),
      ]).toEqual([0, 0, 0]);
    }));

  it('the Balance Sheet balances', () =>
    assertForAnyBooks(async (company, period) => {
      const { totalAssets, totalLiabilities } = await getBalanceSheet(company, {
        period,
      });

      expect(totalAssets).toBe(totalLiabilities);
    }));

  it("the Balance Sheet's current period is the net profit", () =>
    assertForAnyBooks(async (company, period) => {
      const { liabilityRows } = await getBalanceSheet(company, {
        period,
        searchText: 'Current Period',
      });
      const { netProfit } = await getProfitAndLoss(company, { period });

      expect(getClosingBalance(liabilityRows[0]) + netProfit).toBe(0);
    }));

  it('a group equals its children', () =>
    assertForAnyBooks(async (company, period, books) => {
      for (const { id: groupId } of books.groups) {
        const { group, rows } = await getGroupSummary(company, {
          groupId,
          period,
          hasMovement: true,
        });

        expect(sumAmounts(rows)).toEqual(group.total);
      }
    }));

  it('a row of the Trial Balance opens a report with its figure', () =>
    assertForAnyBooks(async (company, period) => {
      const { rows } = await getTrialBalance(company, { period });

      for (const row of rows.filter(
        ({ target }) => target.kind !== 'openingBalances',
      )) {
        expect(await getTargetFigure(company, row.target)).toBe(
          getClosingBalance(row),
        );
      }
    }));

  it("a statement's last running balance is its closing balance", () =>
    assertForAnyBooks(async (company, period, books) => {
      for (const { id: ledgerId } of books.ledgers) {
        const { balance, rows } = await getLedgerStatement(company, {
          ledgerId,
          period,
        });

        expect(rows.at(-1)?.runningBalance ?? balance.openingBalance).toBe(
          balance.closingBalance,
        );
      }
    }));

  it("an item's last running quantity is its closing quantity", () =>
    assertForAnyBooks(async (company, period, books) => {
      for (const { id: itemId } of books.stockItems) {
        const { balance, rows } = await getItemMovement(company, {
          itemId,
          period,
        });

        expect(rows.at(-1)?.runningBalance ?? balance.openingQuantity).toBe(
          balance.closingQuantity,
        );
      }
    }));

  it('Stock Summary equals the closing stock in Profit & Loss if inventory is integrated', () =>
    assertForAnyBooks(async (company, period, books) => {
      fc.pre(books.company.inventoryIntegrated);
      const { rows } = await getStockSummary(company, { period });
      const { closingStock } = await getProfitAndLoss(company, { period });

      expect(
        sumBy(
          rows.filter(row => row.depth === 0),
          row => row.closingValue,
        ),
      ).toBe(closingStock);
    }));
});
