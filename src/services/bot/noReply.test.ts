import {
  addContact,
  buildBotBooks,
  getChatId,
  NUMBERS,
  OPAQUE_CHAT_ID,
  setUpBot,
  startBot,
} from '../../../test/bot/setUpBot';
import { importTestCompany } from '../../../test/openTestCompany';
import { endTrial } from '../../../test/signInTestUser';
import { DEMO_ACCOUNT_ID } from '../accountContext';
import { setMobileOverride } from '../contacts/ledgerContact';
import { closeSession } from '../session/closeSession';
import { saveSession } from '../session/storedSession';
import { listQueuedShares } from '../shareQueue/shareQueue';
import { updateBotConfig } from './botConfig';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

/** `expectedLog` has the `result` and `reason` of each entry. */
async function expectNothingSent(expectedLog) {
  expect({
    replies: bot.incomingMessages.sentReplies,
    queuedShares: await listQueuedShares(bot.account),
    queuedMessages: await bot.incomingMessages.getQueuedMessages(),
    log: (await bot.getLog()).map(
      ({ result, reason }) => `${result}: ${reason}`,
    ),
  }).toEqual({
    replies: [],
    queuedShares: [],
    queuedMessages: [],
    log: expectedLog,
  });
}

const HIDDEN_NUMBER = ['unknownSender: hiddenNumber'];
const UNKNOWN_NUMBER = ['unknownSender: unknownNumber'];

it.each([
  [
    'a group',
    {
      chatId: '915550000001-1600000000@g.us',
      senderUri: `tel:${NUMBERS.sharma}`,
    },
    'statement',
    [],
  ],
  [
    'a broadcast',
    { chatId: 'status@broadcast', senderUri: `tel:${NUMBERS.sharma}` },
    'statement',
    [],
  ],
  ['an unknown number', NUMBERS.unknown, 'statement', UNKNOWN_NUMBER],
  [
    'an unknown number that asks for help',
    NUMBERS.unknown,
    'help',
    UNKNOWN_NUMBER,
  ],
  [
    "a foreign number with a party's ten digits",
    '+5550000001',
    'statement',
    UNKNOWN_NUMBER,
  ],
  ["a prefix of a party's number", '+91555000000', 'statement', UNKNOWN_NUMBER],
  [
    "an @lid with a party's digits",
    { chatId: '915550000001@lid' },
    'statement',
    HIDDEN_NUMBER,
  ],
  [
    "an @lid with an owner's digits",
    { chatId: '915550000008@lid' },
    'balance sheet',
    HIDDEN_NUMBER,
  ],
  [
    "a display name that imitates a party's name",
    { chatId: OPAQUE_CHAT_ID, senderName: 'Sharma' },
    'statement',
    HIDDEN_NUMBER,
  ],
  [
    "a display name that imitates a party's number",
    { chatId: OPAQUE_CHAT_ID, senderName: NUMBERS.sharma },
    'statement',
    HIDDEN_NUMBER,
  ],
  [
    "a display name that imitates an owner's number",
    { chatId: getChatId(NUMBERS.unknown), senderName: NUMBERS.owner },
    'cash',
    UNKNOWN_NUMBER,
  ],
  [
    'a number on two parties',
    NUMBERS.salesman,
    'statement',
    ['refused: sharedNumber'],
  ],
  ['a number on a bank ledger', NUMBERS.bank, 'statement', UNKNOWN_NUMBER],
  [
    'a party that asks for a company report',
    NUMBERS.sharma,
    'receivables',
    ['refused: ownerOnly'],
  ],
  [
    "an owner who asks for a party's document",
    NUMBERS.owner,
    'statement',
    ['refused: partyOnly'],
  ],
  [
    'a sentence that contains a keyword',
    NUMBERS.sharma,
    'I will pay the bill tomorrow',
    [],
  ],
])('sends nothing for %s', async (_name, sender, text, expectedLog) => {
  await bot.requestReply(sender, text);

  await expectNothingSent(expectedLog);
});

it.each([
  [
    'an override replaces the number',
    () => setMobileOverride(bot.company, 'Sharma', NUMBERS.unknown),
    UNKNOWN_NUMBER,
  ],
  [
    'the bot is off',
    () => updateBotConfig(bot.account, { isEnabled: false }),
    [],
  ],
  [
    'the keyword is off',
    () => updateBotConfig(bot.account, { disabledKeywords: ['statement'] }),
    ['refused: keywordDisabled'],
  ],
  [
    'the company is not selected',
    () => updateBotConfig(bot.account, { companyIds: [] }),
    ['refused: noCompany'],
  ],
  [
    'the trial has expired',
    () => endTrial(bot.runtime),
    ['refused: licenceEnded'],
  ],
  [
    'the account is signed out',
    () => closeSession(bot.runtime, 'signedOut'),
    [],
  ],
  ['the session has expired', () => closeSession(bot.runtime, 'expired'), []],
])(
  'sends nothing if %s, even with the native listener still on',
  async (_name, changeState, expectedLog) => {
    await changeState();
    bot.incomingMessages.isEnabled = true;

    await bot.requestReply(NUMBERS.sharma, 'statement');

    await expectNothingSent(expectedLog);
  },
);

it('sends nothing for a real message while in the demo', async () => {
  await saveSession(bot.runtime, { status: 'demo' });
  bot = await startBot(
    await importTestCompany(
      bot.runtime.getAccount(DEMO_ACCOUNT_ID),
      buildBotBooks(),
    ),
  );
  bot.incomingMessages.isEnabled = true;

  await bot.requestReply(NUMBERS.sharma, 'statement');

  await expectNothingSent([]);
});

it.each([
  ['two numbers', [NUMBERS.sharma, NUMBERS.unknown]],
  ['a second number that is unreadable', [NUMBERS.sharma, '12345']],
])('sends nothing for a contact with %s', async (_name, numbers) => {
  const senderUri = addContact(bot, 'Sharma', numbers);

  await bot.requestReply({ chatId: OPAQUE_CHAT_ID, senderUri }, 'statement');

  await expectNothingSent(HIDDEN_NUMBER);
});

it("sends nothing for a display name that is recorded as a party's chat title", async () => {
  await bot.requestReply(
    { chatId: getChatId(NUMBERS.sharma), senderName: 'Ramesh' },
    'help',
  );

  expect(
    await bot.requestReply(
      { chatId: OPAQUE_CHAT_ID, senderName: 'Ramesh' },
      'statement',
    ),
  ).toBeNull();
});

it('sends nothing for a repost that the native queue lets through', async () => {
  await bot.requestReply(NUMBERS.sharma, 'statement');
  const [{ message }] = bot.incomingMessages.sentReplies.splice(0);
  bot.incomingMessages.getQueuedMessages = async () => [message];

  await bot.runTask();

  expect(bot.incomingMessages.sentReplies).toEqual([]);
});

it.each(['help', 'statement'])(
  'sends nothing for our own reply to %j',
  async text => {
    const replyText = await bot.requestReply(NUMBERS.sharma, text);

    expect(await bot.requestReply(NUMBERS.sharma, replyText)).toBeNull();
  },
);
