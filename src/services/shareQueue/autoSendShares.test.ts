import { enableAutoSend, NUMBERS, setUpBot } from '../../../test/bot/setUpBot';
import {
  getNotification,
  getShareStates,
  runDuringRendering,
} from '../../../test/bot/shareQueue';
import { updateBotConfig } from '../bot/botConfig';
import { sendQueuedShares } from './deliverShares';
import { requeueShare } from './shareQueue';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
  await enableAutoSend(bot);
});

afterEach(() => jest.restoreAllMocks());

async function requestTwoPdfs() {
  bot.queueMessage(NUMBERS.sharma, 'bill');
  await bot.requestReply(NUMBERS.sharma, 'statement');
}

it('sends every PDF', async () => {
  await requestTwoPdfs();

  expect(await getShareStates(bot)).toEqual(['sendPressed', 'sendPressed']);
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

  expect(getNotification(bot).title).toBe('2 PDFs are waiting to be sent');
});

it('opens no other PDF over one that the owner has to send', async () => {
  bot.autoSend.result = 'notPressed';
  await requestTwoPdfs();

  await bot.requestReply(NUMBERS.sharma, 'receipt');

  expect(await getShareStates(bot)).toEqual(['opened', 'queued', 'queued']);
});

it('sends all waiting PDFs once the owner opens the first', async () => {
  bot.autoSend.isUnlocked = false;
  await requestTwoPdfs();
  bot.autoSend.isUnlocked = true;

  await sendQueuedShares(bot.account);

  expect(await getShareStates(bot)).toEqual(['sendPressed', 'sendPressed']);
});

it('sends the waiting PDFs that follow a withheld one', async () => {
  bot.autoSend.isUnlocked = false;
  await requestTwoPdfs();
  await updateBotConfig(bot.account, { disabledKeywords: ['bill'] });
  bot.autoSend.isUnlocked = true;

  await sendQueuedShares(bot.account);

  expect(await getShareStates(bot)).toEqual(['withheld', 'sendPressed']);
});

it('sends the PDF that follows one whose rendering fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest
    .spyOn(bot.pdfRenderer, 'renderPdf')
    .mockRejectedValueOnce(new Error('Timeout'));

  await requestTwoPdfs();

  expect(await getShareStates(bot)).toEqual(['queued', 'sendPressed']);
});

it('never queues a PDF again after Send was pressed', async () => {
  await bot.requestReply(NUMBERS.sharma, 'bill');

  await requeueShare(bot.account, (await bot.getLog())[0].entryId);

  expect(await getShareStates(bot)).toEqual(['sendPressed']);
});

it('answers another message while a PDF is being rendered', async () => {
  let replyText;
  runDuringRendering(
    bot,
    async () => (replyText = await bot.requestReply(NUMBERS.verma, 'help')),
  );

  await bot.requestReply(NUMBERS.sharma, 'bill');

  expect(replyText).toContain('*statement*');
});
