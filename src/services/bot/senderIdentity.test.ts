import {
  addContact,
  getChatId,
  NUMBERS,
  OPAQUE_CHAT_ID,
  setUpBot,
  SHARMA_BALANCE,
} from '../../../test/bot/setUpBot';
import { setMobileOverride } from '../contacts/ledgerContact';
import { linkChat, unlinkChat } from './senderLink';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

it.each(['tel:+915550000001', 'tel:%2B91%2055500%2000001', 'tel:055500-00001'])(
  'reads the number from %s',
  async senderUri => {
    expect(
      await bot.requestReply(
        { chatId: OPAQUE_CHAT_ID, senderUri },
        'statement',
      ),
    ).toContain(SHARMA_BALANCE);
  },
);

it('accepts a contact that has one number in two formats', async () => {
  const senderUri = addContact(bot, 'Ramesh', [
    '+91 55500 00001',
    '05550000001',
  ]);

  expect(
    await bot.requestReply({ chatId: OPAQUE_CHAT_ID, senderUri }, 'statement'),
  ).toContain(SHARMA_BALANCE);
});

it("prefers the chat id's number to the sender URI", async () => {
  const sender = {
    chatId: getChatId(NUMBERS.unknown),
    senderUri: `tel:${NUMBERS.sharma}`,
  };

  expect(await bot.requestReply(sender, 'statement')).toBeNull();
});

it('answers an @lid chat that the owner has linked', async () => {
  await linkChat(bot.account, OPAQUE_CHAT_ID, NUMBERS.sharma);

  expect(
    await bot.requestReply({ chatId: OPAQUE_CHAT_ID }, 'statement'),
  ).toContain(SHARMA_BALANCE);
});

it('stops answering a chat that the owner has unlinked', async () => {
  await linkChat(bot.account, OPAQUE_CHAT_ID, NUMBERS.sharma);
  await unlinkChat(bot.account, OPAQUE_CHAT_ID);

  expect(
    await bot.requestReply({ chatId: OPAQUE_CHAT_ID }, 'statement'),
  ).toBeNull();
});

it('refuses to link a notification key', async () => {
  await expect(
    linkChat(bot.account, '0|com.whatsapp|1|null|10123', NUMBERS.sharma),
  ).rejects.toThrow('@lid');
});

it("answers an override's number", async () => {
  await setMobileOverride(bot.company, 'Sharma', NUMBERS.unknown);

  expect(await bot.requestReply(NUMBERS.unknown, 'statement')).toContain(
    SHARMA_BALANCE,
  );
});
