import {
  buildBotBooks,
  getChatId,
  NUMBERS,
  OPAQUE_CHAT_ID,
  setUpBot,
  SHARMA_BALANCE,
} from '../../../test/bot/setUpBot';
import { importTestCompany } from '../../../test/openTestCompany';
import { MILLISECONDS_PER_DAY } from '../../accounting/dates';
import { setMobileOverride } from '../contacts/ledgerContact';
import { createRuntime } from '../runtime';
import { closeSession } from '../session/closeSession';
import { saveLanguage } from '../settings/language';
import { countQueuedShares } from '../shareQueue/shareQueue';
import { updateBotConfig } from './botConfig';
import { getBotLogPage } from './botLog';
import { setLedgerPermission } from './ledgerPermissions';
import { createMessageTask } from './messageTask';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

afterEach(() => jest.restoreAllMocks());

describe('a number on two parties, of which the owner allowed one', () => {
  beforeEach(() =>
    setLedgerPermission(
      bot.account,
      { companyId: bot.company.companyId, mobileNumber: NUMBERS.salesman },
      'Kapoor',
      true,
    ),
  );

  it('gets that ledger alone, even after a third party takes the number', async () => {
    await setMobileOverride(bot.company, 'Joshi', NUMBERS.salesman);

    expect(
      (await bot.requestReply(NUMBERS.salesman, 'statement')).match(
        /Kapoor|Mehta|Joshi/g,
      ),
    ).toEqual(['Kapoor']);
  });

  it('does not get the other ledger once it is the only one left', async () => {
    await setMobileOverride(bot.company, 'Kapoor', NUMBERS.unknown);

    expect(await bot.requestReply(NUMBERS.salesman, 'statement')).toBeNull();
  });
});

it.each([
  [['test-company'], ['Test Traders']],
  [['second'], ['Second Firm']],
  [
    ['test-company', 'second'],
    ['Second Firm', 'Test Traders'],
  ],
])(
  'answers for the selected companies %j in one reply',
  async (companyIds, expected) => {
    await importTestCompany(
      bot.account,
      buildBotBooks({ company: { companyId: 'second', name: 'Second Firm' } }),
      'second',
    );
    await updateBotConfig(bot.account, { companyIds });

    expect(
      (await bot.requestReply(NUMBERS.sharma, 'statement')).match(
        /Test Traders|Second Firm/g,
      ),
    ).toEqual(expected);
  },
);

describe('after 10 replies to one chat', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index++) {
      await bot.requestReply(NUMBERS.sharma, 'help');
    }
  });

  it('refuses the next message', async () => {
    await bot.requestReply(NUMBERS.sharma, 'statement');

    expect(bot.incomingMessages.sentReplies).toHaveLength(10);
    expect((await bot.getLog())[0]).toMatchObject({
      result: 'refused',
      reason: 'rateLimited',
    });
  });

  it('answers another chat', async () => {
    expect(await bot.requestReply(NUMBERS.verma, 'statement')).toContain(
      'Verma',
    );
  });

  it('answers again after 10 minutes', async () => {
    bot.clock.advanceTime(10 * 60 * 1000);

    expect(await bot.requestReply(NUMBERS.sharma, 'statement')).toContain(
      SHARMA_BALANCE,
    );
  });
});

it('logs an error and queues no PDF if WhatsApp does not take the reply', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  bot.incomingMessages.isReplyAvailable = false;

  await bot.requestReply(NUMBERS.sharma, 'statement');

  expect(await bot.getLog()).toMatchObject([
    { result: 'error', reason: 'replyFailed', shareState: null },
  ]);
});

it('answers the next message after one that fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  bot.queueMessage({ chatId: OPAQUE_CHAT_ID, senderUri: 'tel:%' }, 'statement');

  await bot.requestReply(NUMBERS.sharma, 'statement');

  expect(await bot.getLog()).toMatchObject([
    { result: 'sent' },
    { result: 'error' },
  ]);
});

it('turns the native listener off once it finds the session expired', async () => {
  await closeSession(bot.runtime, 'expired');

  await bot.runTask();

  expect(bot.incomingMessages.isEnabled).toBe(false);
});

it('replies in the saved language when a message starts the process', async () => {
  await saveLanguage(bot.runtime, 'hi');
  bot.queueMessage(NUMBERS.sharma, 'हिसाब');

  await createMessageTask(createRuntime(bot.runtime.dependencies))();

  expect(bot.incomingMessages.sentReplies[0].text).toContain(
    'PDF इसके बाद भेजी जाएगी',
  );
});

it('deletes log entries after 90 days, unless their PDF is still queued', async () => {
  await bot.requestReply(NUMBERS.sharma, 'statement');
  await bot.requestReply(NUMBERS.sharma, 'help');
  bot.clock.advanceTime(91 * MILLISECONDS_PER_DAY);

  await bot.requestReply(NUMBERS.sharma, 'bill');

  expect((await bot.getLog()).map(entry => entry.keyword)).toEqual([
    'bill',
    'statement',
  ]);
});

describe('200 messages from 50 parties', () => {
  const TEXTS = ['statement', 'outstanding', 'confirmation', 'khata'];
  const PARTIES = Array.from({ length: 50 }, (_, index) => ({
    name: `Party ${index + 100}`,
    group: 'Sundry Debtors',
    mobile: `+915552000${index + 100}`,
    openingBalance: index + 100,
  }));
  const EXPECTED_REPLIES = TEXTS.flatMap(text =>
    PARTIES.map(({ name, mobile, openingBalance }) => ({
      message: { chatId: getChatId(mobile), text },
      text: expect.stringMatching(
        new RegExp(`${name}\n.*₹${openingBalance}.00 Dr\\*`, 's'),
      ),
    })),
  );

  beforeEach(async () => {
    bot = await setUpBot({
      ledgers: Object.fromEntries(PARTIES.map(party => [party.name, party])),
    });
    EXPECTED_REPLIES.forEach(({ message }) =>
      bot.queueMessage(message, message.text),
    );
  });

  /** Runs the task until it has sent `replyCount` replies. It then hangs, as if its process had died. */
  async function runTaskUntilKilled(replyCount) {
    const { incomingMessages } = bot;
    const { sendReply } = incomingMessages;
    await new Promise(reportKill => {
      incomingMessages.sendReply = async (messageId, text) => {
        await sendReply(messageId, text);
        if (incomingMessages.sentReplies.length === replyCount) {
          await new Promise(() => reportKill());
        }
      };
      bot.runTask();
    });
  }

  it('each get one right reply from 200 overlapping tasks', async () => {
    await Promise.all(EXPECTED_REPLIES.map(() => bot.runTask()));

    expect(bot.incomingMessages.sentReplies).toMatchObject(EXPECTED_REPLIES);
  });

  it('each get one right reply and one PDF across a restart', async () => {
    await runTaskUntilKilled(90);

    await createMessageTask(createRuntime(bot.runtime.dependencies))();

    expect(bot.incomingMessages.sentReplies).toMatchObject(EXPECTED_REPLIES);
    expect(await countQueuedShares(bot.account)).toBe(200);
  });

  it('fill log pages that follow each other without a gap', async () => {
    await bot.runTask();

    const firstPage = await getBotLogPage(bot.account);
    const secondPage = await getBotLogPage(
      bot.account,
      'all',
      firstPage.nextCursor,
    );

    expect([firstPage.rows.at(-1).entryId, secondPage.rows[0].entryId]).toEqual(
      [151, 150],
    );
  });
});
