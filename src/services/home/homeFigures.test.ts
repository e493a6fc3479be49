import fc from 'fast-check';
import {
  booksArbitrary,
  dateArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { buildBooks } from '../../../test/builders/buildBooks';
import { createFakeClock } from '../../../test/fakes/clock';
import { openTestCompany } from '../../../test/openTestCompany';
import { formatIsoDate } from '../../accounting/dates';
import { getCashBankBook } from '../books/cashBankBook';
import { getRegister } from '../books/register';
import { getVoucherListTotal } from '../books/voucherList';
import { getPartyWiseReport } from '../outstanding/partyWiseReport';
import { getHomeFigures } from './homeFigures';

function createSale(date, amount) {
  return { date, type: 'sales', entries: { Cash: amount, Sales: -amount } };
}

async function getFiguresOn(today, vouchers) {
  return getHomeFigures(
    await openTestCompany(buildBooks({ vouchers }), {
      clock: createFakeClock(today),
    }),
  );
}

it('compares this month with the same days of last month', async () => {
  const { monthSales } = await getFiguresOn('2026-09-15', [
    createSale('2026-08-15', 100),
    createSale('2026-08-16', 7),
    createSale('2026-09-15', 150),
  ]);

  expect(monthSales).toMatchObject({ amount: 150_00, previousAmount: 100_00 });
});

it('leaves a post-dated voucher out of Cash & Bank', async () => {
  const { cashAndBank } = await getFiguresOn('2026-09-15', [
    createSale('2026-09-15', 150),
    createSale('2026-09-16', 7),
  ]);

  expect(cashAndBank.balance).toBe(150_00);
});

describe('on generated books', () => {
  function assertProperty(check) {
    const property = fc.asyncProperty(
      booksArbitrary,
      dateArbitrary,
      async (books, today) => {
        const company = await openTestCompany(books, {
          clock: createFakeClock(formatIsoDate(today)),
        });
        await check(await getHomeFigures(company), company, today);
      },
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  }

  async function getNetSales(company, period) {
    return (await getRegister(company, { kind: 'sales', period })).netTotal
      .totalAmount;
  }

  it.each(['receivable', 'payable'])(
    'the %s card equals the Outstanding report',
    side =>
      assertProperty(async (figures, company, asOfDate) => {
        const { totals } = await getPartyWiseReport(company, {
          side,
          asOfDate,
        });
        expect(figures[`${side}Amount`]).toBe(totals.amount);
      }),
  );

  it('the Cash & Bank card equals the Cash/Bank book', () =>
    assertProperty(async ({ cashAndBank }, company) => {
      const { total } = await getCashBankBook(company, {
        period: cashAndBank.period,
      });
      expect(cashAndBank.balance).toBe(total.closingBalance);
    }));

  it('the sales card equals the Sales register', () =>
    assertProperty(async ({ monthSales }, company) => {
      expect(monthSales.amount).toBe(
        await getNetSales(company, monthSales.period),
      );
    }));

  it('each bar of the chart equals the report that it opens', () =>
    assertProperty(async ({ trend }, company) => {
      for (const { period, ...amounts } of trend) {
        const receipts = await getVoucherListTotal(company, {
          period,
          voucherType: 'receipt',
        });
        expect(amounts).toEqual({
          salesAmount: await getNetSales(company, period),
          receiptAmount: receipts.totalAmount,
        });
      }
    }));
});
