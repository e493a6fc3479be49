import {
  buildBotBooks,
  createSale,
  getChatId,
  NUMBERS,
  setUpBot,
} from '../../../test/bot/setUpBot';
import {
  getNotification,
  getShareStates,
  runDuringRendering,
} from '../../../test/bot/shareQueue';
import { importTestCompany } from '../../../test/openTestCompany';
import { endTrial } from '../../../test/signInTestUser';
import { updateBotConfig } from '../bot/botConfig';
import { removeCompany } from '../companies/removeCompany';
import { setMobileOverride } from '../contacts/ledgerContact';
import { closeSession } from '../session/closeSession';
import { sendQueuedShares, sendShare } from './deliverShares';
import { dismissShares, listQueuedShares } from './shareQueue';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

it('opens a PDF in the app that received the message', async () => {
  await bot.requestReply(
    { chatId: getChatId(NUMBERS.sharma), app: 'whatsappBusiness' },
    'bill',
  );

  await sendQueuedShares(bot.account);

  expect(bot.messaging.openedChats).toMatchObject([
    { target: { app: 'whatsappBusiness', mobileNumber: NUMBERS.sharma } },
  ]);
});

it("withholds a company report from a number that is no longer an owner's", async () => {
  await updateBotConfig(bot.account, { ownerNumbers: [NUMBERS.sharma] });
  await bot.requestReply(NUMBERS.sharma, 'balance sheet');
  await updateBotConfig(bot.account, { ownerNumbers: [] });

  expect(await sendQueuedShares(bot.account)).toBe('withheld');
  expect(bot.messaging.openedChats).toEqual([]);
});

it('withholds a bill that a sync has moved to another party', async () => {
  await bot.requestReply(NUMBERS.sharma, 'bill');
  await importTestCompany(
    bot.account,
    buildBotBooks({ vouchers: [createSale('2026-09-05', 500, 'Joshi')] }),
  );

  await sendQueuedShares(bot.account);

  expect(await getShareStates(bot)).toEqual(['withheld']);
});

describe('a queued statement', () => {
  let share;

  beforeEach(async () => {
    await bot.requestReply(NUMBERS.sharma, 'statement');
    [share] = await listQueuedShares(bot.account);
  });

  it('is counted in a notification', () => {
    expect(getNotification(bot).title).toBe('1 PDF is waiting to be sent');
  });

  it('has no file before it is opened', () => {
    expect(bot.fileCache.files.size).toBe(0);
  });

  it('is generated from the books as they are on opening', async () => {
    await importTestCompany(
      bot.account,
      buildBotBooks({ vouchers: [createSale('2026-09-05', 777)] }),
    );

    await sendShare(bot.account, share);

    expect(bot.messaging.openedChats[0].file.content).toContain('1,777.00');
  });

  it('opens once if it is sent twice at once', async () => {
    await Promise.all([
      sendShare(bot.account, share),
      sendShare(bot.account, share),
    ]);

    expect(bot.messaging.openedChats).toHaveLength(1);
  });

  it.each([
    ['opened', () => sendShare(bot.account, share)],
    ['dismissed', () => dismissShares(bot.account, [share.entryId])],
  ])('removes its notification once it is %s', async (_state, changeState) => {
    await changeState();

    expect(getNotification(bot)).toBeUndefined();
  });

  it('stays queued if WhatsApp cannot be started', async () => {
    bot.messaging.shareFileToChat = () =>
      Promise.reject(new Error('No activity'));

    await expect(sendShare(bot.account, share)).rejects.toThrow('No activity');
    expect(await getShareStates(bot)).toEqual(['queued']);
  });

  describe.each([
    ['before it is opened', changeState => changeState()],
    [
      'while it is rendered',
      changeState => runDuringRendering(bot, changeState),
    ],
  ])('is not shared if, %s,', (_timing, scheduleChange) => {
    it.each([
      [
        'an override replaces the number',
        () => setMobileOverride(bot.company, 'Sharma', NUMBERS.unknown),
        'withheld',
      ],
      [
        'a second party takes the number',
        () => setMobileOverride(bot.company, 'Joshi', NUMBERS.sharma),
        'withheld',
      ],
      [
        'a sync moves the number to another party',
        () =>
          importTestCompany(
            bot.account,
            buildBotBooks({
              ledgers: {
                Sharma: 'Sundry Debtors',
                Joshi: { group: 'Sundry Debtors', mobile: NUMBERS.sharma },
              },
            }),
          ),
        'withheld',
      ],
      [
        'the company is deselected',
        () => updateBotConfig(bot.account, { companyIds: [] }),
        'withheld',
      ],
      [
        'the company is removed',
        () => removeCompany(bot.account, bot.company.workbookId),
        'withheld',
      ],
      [
        'the owner dismisses it',
        () => dismissShares(bot.account, [share.entryId]),
        'dismissed',
      ],
      [
        'the account signs out',
        () => closeSession(bot.runtime, 'signedOut'),
        'queued',
      ],
    ])('%s', async (_name, changeState, expectedState) => {
      await scheduleChange(changeState);

      await sendShare(bot.account, share);

      expect(bot.messaging.openedChats).toEqual([]);
      expect(await getShareStates(bot)).toEqual([expectedState]);
    });

    it('the trial ends', async () => {
      await scheduleChange(() => endTrial(bot.runtime));

      await expect(sendShare(bot.account, share)).rejects.toMatchObject({
        code: 'sharingDisabled',
      });
      expect(bot.messaging.openedChats).toEqual([]);
      expect(await getShareStates(bot)).toEqual(['queued']);
    });
  });
});
