import {
  addContact,
  getChatId,
  NUMBERS,
  setUpBot,
} from '../../../test/bot/setUpBot';
import { sendMessage } from '../sharing/sendToChat';
import { recordChatTitle } from './chatTitles';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

async function getSharmaTitles() {
  await sendMessage(bot.account, 'Hello', {
    name: 'Sharma',
    mobileNumber: NUMBERS.sharma,
  });
  return bot.messaging.openedChats[0].target.autoSendTitles;
}

it('gives Auto-send the chat title of an identified sender', async () => {
  await bot.requestReply(
    { chatId: getChatId(NUMBERS.sharma), senderName: 'Ramesh Bhai' },
    'help',
  );

  expect(await getSharmaTitles()).toEqual(['Sharma', 'Ramesh Bhai']);
});

it("gives Auto-send the address book's name for the number", async () => {
  addContact(bot, 'Ramesh Bhai', [NUMBERS.sharma, '055500 00001']);

  expect(await getSharmaTitles()).toEqual(['Sharma', 'Ramesh Bhai']);
});

it('leaves out a title that another number has, in any case or spacing', async () => {
  await recordChatTitle(bot.account, 'Ramesh Bhai', NUMBERS.sharma);
  await bot.requestReply(
    { chatId: getChatId(NUMBERS.unknown), senderName: '\u200eRAMESHBHAI' },
    'help',
  );

  expect(await getSharmaTitles()).toEqual(['Sharma']);
});

it('leaves out the name of a contact with two numbers', async () => {
  addContact(bot, 'Ramesh Bhai', [NUMBERS.sharma, NUMBERS.unknown]);

  expect(await getSharmaTitles()).toEqual(['Sharma']);
});

it("leaves out the ledger's name if it is another number's chat title", async () => {
  addContact(bot, 'sharma', [NUMBERS.unknown]);

  expect(await getSharmaTitles()).toEqual([]);
});

it('leaves out a display name that imitates another number', async () => {
  await recordChatTitle(bot.account, '+91 55500 00002', NUMBERS.sharma);

  expect(await getSharmaTitles()).toEqual(['Sharma']);
});
