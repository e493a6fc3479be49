import {
  buildBotBooks,
  createSale,
  enableAutoSend,
  getChatId,
  NUMBERS,
  setUpBot,
} from '../../../test/bot/setUpBot';
import { importTestCompany } from '../../../test/openTestCompany';
import { endTrial } from '../../../test/signInTestUser';
import { updateBotConfig } from '../bot/botConfig';
import { removeCompany } from '../companies/removeCompany';
import { setMobileOverride } from '../contacts/ledgerContact';
import { closeSession } from '../session/closeSession';
import { sendQueuedShares, sendShare } from './deliverShares';
import { dismissShares, listQueuedShares, requeueShare } from './shareQueue';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

afterEach(() => jest.restoreAllMocks());

/** Oldest first. */
async function getShareStates() {
  return (await bot.getLog()).map(entry => entry.shareState).reverse();
}

function getNotification() {
  return bot.notifications.visibleNotifications.get('shareQueue');
}

function runDuringRendering(operation) {
  const { renderPdf } = bot.pdfRenderer;
  bot.pdfRenderer.renderPdf = async (fileName, html) => {
    await operation();
    return renderPdf(fileName, html);
  };
}

async function requestTwoPdfs() {
  bot.queueMessage(NUMBERS.sharma, 'bill');
  await bot.requestReply(NUMBERS.sharma, 'statement');
}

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

  expect(await getShareStates()).toEqual(['withheld']);
});

describe('a queued statement', () => {
  let share;

  beforeEach(async () => {
    await bot.requestReply(NUMBERS.sharma, 'statement');
    [share] = await listQueuedShares(bot.account);
  });

  it('waits behind a notification, with no file yet', () => {
    expect(getNotification().title).toBe('1 PDF is waiting to be sent');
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
  ])('removes its notification once it is %s', async (state, changeState) => {
    await changeState();

    expect([await getShareStates(), getNotification()]).toEqual([
      [state],
      undefined,
    ]);
  });

  it('stays queued if WhatsApp cannot be started', async () => {
    bot.messaging.shareFileToChat = () =>
      Promise.reject(new Error('No activity'));

    await expect(sendShare(bot.account, share)).rejects.toThrow('No activity');
    expect(await getShareStates()).toEqual(['queued']);
  });

  describe.each([
    ['before it is opened', changeState => changeState()],
    ['while it is rendered', runDuringRendering],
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

      expect([bot.messaging.openedChats, await getShareStates()]).toEqual([
        [],
        [expectedState],
      ]);
    });

    it('the trial ends', async () => {
      await scheduleChange(() => endTrial(bot.runtime));

      await expect(sendShare(bot.account, share)).rejects.toMatchObject({
        code: 'sharingDisabled',
      });
      expect([bot.messaging.openedChats, await getShareStates()]).toEqual([
        [],
        ['queued'],
      ]);
    });
  });
});

describe('with Auto-send on', () => {
  beforeEach(() => enableAutoSend(bot));

  it('sends every PDF and shows no notification', async () => {
    await requestTwoPdfs();

    expect([await getShareStates(), getNotification()]).toEqual([
      ['sendPressed', 'sendPressed'],
      undefined,
    ]);
  });

  it.each([
    ['the phone is locked', () => (bot.autoSend.isUnlocked = false)],
    [
      'accessibility is denied',
      () => (bot.permissions.status.isAccessibilityEnabled = false),
    ],
    ['Android blocks the start', () => (bot.autoSend.result = 'notOpened')],
  ])('falls back to the notification if %s', async (_name, changeDevice) => {
    changeDevice();

    await requestTwoPdfs();

    expect(getNotification().title).toBe('2 PDFs are waiting to be sent');
  });

  it('opens no other PDF over one that the owner has to send', async () => {
    bot.autoSend.result = 'notPressed';
    await requestTwoPdfs();

    await bot.requestReply(NUMBERS.sharma, 'receipt');

    expect(await getShareStates()).toEqual(['opened', 'queued', 'queued']);
  });

  it('sends all waiting PDFs once the owner opens the first', async () => {
    bot.autoSend.isUnlocked = false;
    await requestTwoPdfs();
    bot.autoSend.isUnlocked = true;

    await sendQueuedShares(bot.account);

    expect(await getShareStates()).toEqual(['sendPressed', 'sendPressed']);
  });

  it('sends the waiting PDFs that follow a withheld one', async () => {
    bot.autoSend.isUnlocked = false;
    await requestTwoPdfs();
    await updateBotConfig(bot.account, { disabledKeywords: ['bill'] });
    bot.autoSend.isUnlocked = true;

    await sendQueuedShares(bot.account);

    expect(await getShareStates()).toEqual(['withheld', 'sendPressed']);
  });

  it('sends the PDF that follows one whose rendering fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(bot.pdfRenderer, 'renderPdf')
      .mockRejectedValueOnce(new Error('Timeout'));

    await requestTwoPdfs();

    expect(await getShareStates()).toEqual(['queued', 'sendPressed']);
  });

  it('never queues a PDF again after Send was pressed', async () => {
    await bot.requestReply(NUMBERS.sharma, 'bill');

    await requeueShare(bot.account, (await bot.getLog())[0].entryId);

    expect(await getShareStates()).toEqual(['sendPressed']);
  });

  it('answers another message while a PDF is being rendered', async () => {
    let replyText;
    runDuringRendering(
      async () => (replyText = await bot.requestReply(NUMBERS.verma, 'help')),
    );

    await bot.requestReply(NUMBERS.sharma, 'bill');

    expect(replyText).toContain('*statement*');
  });
});
