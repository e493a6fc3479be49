import {
  addContact,
  buildBotBooks,
  createSale,
  NUMBERS,
  setUpBot,
} from '../../../test/bot/setUpBot';
import {
  importTestCompany,
  TEST_WORKBOOK_ID,
} from '../../../test/openTestCompany';
import { recordChatTitle } from '../autoSend/chatTitles';
import { saveLastCompany } from '../companies/lastCompany';
import { matchChat } from './chatParty';

it.each([
  ['the name of a ledger', '\u200eSHARMA ', 'Sharma'],
  ['a number', '\u202a+91 55500 00001\u202c', 'Sharma'],
  ['a recorded title', 'Ramesh Bhai', 'Sharma'],
  ['a name in the address book', 'Suresh', 'Verma'],
  ['a part of a name', 'Shar', undefined],
  ['a title of two numbers', 'Raju', undefined],
  ["a ledger's name that is another number's title", 'Joshi', undefined],
  ['a number on two parties', NUMBERS.salesman, undefined],
  ['the name of a bank ledger', 'Bank', undefined],
  ['no title', undefined, undefined],
])('matches %s, %j, to the party %s', async (_name, chatTitle, expected) => {
  const bot = await setUpBot();
  addContact(bot, 'Suresh', [NUMBERS.verma]);
  addContact(bot, 'Joshi', [NUMBERS.unknown]);
  addContact(bot, 'Raju', [NUMBERS.verma]);
  await recordChatTitle(bot.account, 'Raju', NUMBERS.sharma);
  await recordChatTitle(bot.account, 'Ramesh Bhai', NUMBERS.sharma);

  const [{ party }] = await matchChat(bot.account, chatTitle);

  expect(party?.name).toBe(expected);
});

it("uses the firm's newest books while last year's are on screen", async () => {
  const { account } = await setUpBot();
  const lastYear = await importTestCompany(
    account,
    buildBotBooks({ vouchers: [createSale('2025-06-01', 40)] }),
    'last-year',
  );
  await saveLastCompany(account, lastYear);

  const matches = await matchChat(account, 'Sharma');

  expect(matches.map(match => match.company.workbookId)).toEqual([
    TEST_WORKBOOK_ID,
  ]);
});
