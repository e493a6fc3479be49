import fc from 'fast-check';
import {
  buildBotBooks,
  createReceipt,
  createSale,
  NUMBERS,
  setUpBot,
  startBot,
  enableAutoSend,
} from '../../../test/bot/setUpBot';
import {
  booksArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { createFakeClock } from '../../../test/fakes/clock';
import {
  importTestCompany,
  openTestCompany,
} from '../../../test/openTestCompany';
import { formatIsoDate } from '../../accounting/dates';
import { setMobileOverride } from '../contacts/ledgerContact';
import { getAllLedgers } from '../masters/ledgerMasters';
import { saveLanguage } from '../settings/language';
import { listQueuedShares } from '../shareQueue/shareQueue';
import { updateBotConfig } from './botConfig';
import { getKeywordName, PARTY_KEYWORDS } from './keywords';

const TWO_YEARS = {
  company: { upiId: 'test@example' },
  vouchers: [
    createSale('2025-06-01', 40),
    createSale('2026-08-31', 100),
    createSale('2026-09-01', 200),
    createSale('2026-09-15', 400),
    { ...createSale('2026-09-15', 9000), cancelled: true },
    createSale('2026-09-20', 8000),
    createReceipt('2026-05-01', 10),
    createReceipt('2026-09-02', 20),
    createReceipt('2026-09-25', 7000),
    {
      date: '2026-09-03',
      type: 'purchase',
      entries: { Purchases: 600, Verma: -600 },
      items: [{ item: 'Nut', quantity: 6, rate: 100 }],
    },
  ],
};

it.each([
  [
    'statement',
    'Opening Balance: ₹1,040.00 Dr\nDebit: ₹700.00\nCredit: ₹30.00\n*Closing Balance: ₹1,710.00 Dr*',
  ],
  ['outstanding', /\*Total: ₹1,710.00 Dr\*.*days.*Pay by UPI: test@example/s],
  ['bill', /Invoice 4 dated 15-Sep-26.*\*Total: ₹400.00\*/s],
  ['all bills', /Invoice 3 dated.*Invoice 4 dated.*\*Total: ₹600.00\*/s],
  ['receipt', 'Received with thanks: ₹20.00'],
  ['receipts', '*Total: ₹30.00*'],
  ['confirmation', /1-Apr-26 – 15-Sep-26.*₹1,710.00 Dr.*Please sign/s],
  [
    'statement last year',
    /1-Apr-25 – 31-Mar-26.*Closing Balance: ₹1,040.00 Dr/s,
  ],
  ['confirmation last year', /Closing Balance: ₹1,040.00 Dr.*Please sign/s],
  [
    'items',
    'Most often bought: Bolt (3 invoices)\nLargest quantity: Bolt (3 Nos)',
  ],
])("answers a party's %j up to today", async (text, expected) => {
  const bot = await setUpBot(TWO_YEARS);

  expect(await bot.requestReply(NUMBERS.sharma, text)).toMatch(expected);
});

it.each([
  ['balance sheet', 'Total Assets: ₹2,580.00'],
  ['profit and loss', 'Net Profit: ₹700.00'],
  ['trial balance', 'Debit: ₹2,580.00'],
  ['receivables', '*Total: ₹1,950.00 Dr*'],
  ['payables', '*Total: ₹600.00 Cr*'],
  ['day book', 'Sales: ₹400.00'],
  ['sales', 'Sales: ₹600.00'],
  ['purchases', 'Purchase: ₹600.00'],
  ['cash', 'Cash: ₹30.00 Dr'],
  ['stock', 'Closing Stock: ₹600.00'],
])("answers an owner's %j up to today", async (text, expected) => {
  const bot = await setUpBot(TWO_YEARS);

  expect(await bot.requestReply(NUMBERS.owner, text)).toContain(expected);
});

it('says that an empty "all bills" covers only this month', async () => {
  const bot = await setUpBot({ vouchers: [createSale('2026-08-31', 100)] });

  expect(await bot.requestReply(NUMBERS.sharma, 'all bills')).toContain(
    'You have no bills this month.',
  );
});

it('names the company and the date of the data, and announces the PDF', async () => {
  const bot = await setUpBot();
  bot.clock.advanceTime(48 * 60 * 60 * 1000);

  expect(await bot.requestReply(NUMBERS.sharma, 'statement')).toMatch(
    /^\*Test Traders\*\n.*Books updated on 15-Sep-26. The PDF will follow.$/s,
  );
});

it.each([
  'help',
  'statement',
  'outstanding',
  'bill',
  'all bills',
  'receipt',
  'receipts',
  'items',
  'statement last year',
])(
  'neither announces nor queues a PDF for %j with nothing to list',
  async text => {
    const bot = await setUpBot();

    expect(await bot.requestReply(NUMBERS.verma, text)).toMatch(
      /Books updated on 15-Sep-26.$/,
    );
    expect(await listQueuedShares(bot.account)).toEqual([]);
  },
);

it('does not count a sale that credits a transporter as its bill', async () => {
  const bot = await setUpBot({
    vouchers: [
      {
        date: '2026-09-05',
        type: 'sales',
        entries: { Sharma: 550, Sales: -500, Verma: -50 },
      },
    ],
  });

  expect(await bot.requestReply(NUMBERS.verma, 'bill')).not.toContain('₹');
});

describe('help', () => {
  const getListedKeywords = text =>
    Array.from(text.matchAll(/• \*(.+?)\*/g), match => match[1]);

  it('lists only the enabled party keywords to a party', async () => {
    const bot = await setUpBot();
    await updateBotConfig(bot.account, {
      disabledKeywords: PARTY_KEYWORDS.slice(2),
    });

    expect(
      getListedKeywords(await bot.requestReply(NUMBERS.sharma, 'help')),
    ).toEqual(['statement', 'outstanding']);
  });

  it('lists both kinds of keyword to an owner who is also a party', async () => {
    const bot = await setUpBot();
    await updateBotConfig(bot.account, { ownerNumbers: [NUMBERS.sharma] });

    expect(
      getListedKeywords(await bot.requestReply(NUMBERS.sharma, 'help')),
    ).toEqual(expect.arrayContaining(['statement', 'balance sheet']));
  });

  it("follows the app's language, with a Devanagari alias for each keyword", async () => {
    const bot = await setUpBot();
    await saveLanguage(bot.runtime, 'hi');

    expect(await bot.requestReply(NUMBERS.sharma, 'मदद')).toContain(
      '• *statement* / *हिसाब*: इस वित्त वर्ष का हिसाब',
    );
  });
});

describe('a firm with a workbook for each year', () => {
  async function setUpSplitFirm(lastYearLedgers = {}) {
    const bot = await setUpBot();
    const lastYear = buildBotBooks({
      vouchers: [createSale('2025-06-01', 40)],
      ledgers: lastYearLedgers,
    });
    await importTestCompany(bot.account, lastYear, 'last-year');
    return bot;
  }

  it('answers a statement once, from the newest books', async () => {
    const bot = await setUpSplitFirm();

    expect(
      (await bot.requestReply(NUMBERS.sharma, 'statement')).match(
        /Closing Balance: .*Dr/g,
      ),
    ).toEqual(['Closing Balance: ₹1,200.00 Dr']);
  });

  it("answers last year's statement from last year's books", async () => {
    const bot = await setUpSplitFirm();

    expect(
      await bot.requestReply(NUMBERS.sharma, 'statement last year'),
    ).toContain('Debit: ₹40.00');
  });

  it("gives no figures if last year's books use the ledger id for another party", async () => {
    const bot = await setUpSplitFirm({
      Sharma: { group: 'Sundry Debtors', name: 'Another Party' },
    });

    expect(
      await bot.requestReply(NUMBERS.sharma, 'statement last year'),
    ).toContain('The books for 1-Apr-25 – 31-Mar-26 are not available');
  });

  it('gives no figures for last year from the books of the year before', async () => {
    const bot = await setUpBot();
    const earlierYear = buildBotBooks({
      vouchers: [createSale('2024-06-01', 40)],
    });
    await importTestCompany(bot.account, earlierYear, 'earlier-year');

    expect(
      await bot.requestReply(NUMBERS.sharma, 'statement last year'),
    ).toContain('The books for 1-Apr-25 – 31-Mar-26 are not available');
  });

  it('does not answer a number that the party had only last year', async () => {
    const bot = await setUpSplitFirm({
      Sharma: { group: 'Sundry Debtors', mobile: NUMBERS.unknown },
    });

    expect(
      await bot.requestReply(NUMBERS.unknown, 'statement last year'),
    ).toBeNull();
  });
});

it("names no other party in any party's reply or document", async () => {
  let documentCount = 0;
  await fc.assert(
    fc.asyncProperty(booksArbitrary, async books => {
      const today = formatIsoDate(
        books.vouchers[0]?.date ?? books.company.booksFrom,
      );
      const bot = await startBot(
        await openTestCompany(books, { clock: createFakeClock(today) }),
      );
      await enableAutoSend(bot);
      const parties = await getAllLedgers(bot.company, {
        searchText: '',
        partiesOnly: true,
      });

      for (const [index, { ledgerId, name }] of parties.entries()) {
        const mobileNumber = `+91555100000${index}`;
        await setMobileOverride(bot.company, ledgerId, mobileNumber);
        PARTY_KEYWORDS.forEach(keyword =>
          bot.queueMessage(mobileNumber, getKeywordName(keyword)),
        );
        await bot.runTask();

        const shares = bot.messaging.openedChats.splice(0);
        const sentText = JSON.stringify([
          bot.incomingMessages.sentReplies.splice(0),
          shares,
        ]);
        documentCount += shares.length;
        expect(
          parties
            .map(party => party.name)
            .filter(partyName => sentText.includes(partyName)),
        ).toEqual([name]);
      }
    }),
    PROPERTY_OPTIONS,
  );
  expect(documentCount).toBeGreaterThan(300);
});
