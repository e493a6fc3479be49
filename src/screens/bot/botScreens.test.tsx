import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressSwitch } from '../../../test/bot/pressSwitch';
import {
  buildBotBooks,
  NUMBERS,
  OPAQUE_CHAT_ID,
  setUpBot,
} from '../../../test/bot/setUpBot';
import { importTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { endTrial } from '../../../test/signInTestUser';
import { DEMO_ACCOUNT_ID } from '../../services/accountContext';
import { updateBotConfig } from '../../services/bot/botConfig';
import { setLedgerPermission } from '../../services/bot/ledgerPermissions';
import { linkChat } from '../../services/bot/senderLink';

const HIDDEN_SENDER = { chatId: OPAQUE_CHAT_ID };

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

function requestReply(sender, text) {
  return act(() => bot.requestReply(sender, text));
}

describe('Bot Settings', () => {
  it("stays off if the owner closes the notice of WhatsApp's terms", async () => {
    await updateBotConfig(bot.account, { isEnabled: false });
    renderScreen(bot.company, 'BotSettings');

    await pressSwitch('Reply automatically');
    await screen.findByText('WhatsApp’s terms restrict automated messages');
    await pressButton('Close');

    expect(await requestReply(NUMBERS.sharma, 'statement')).toBeNull();
  });

  it.each(['Reply automatically', 'Test Traders'])(
    'stops the replies with the switch %s',
    async name => {
      renderScreen(bot.company, 'BotSettings');

      await pressSwitch(name);

      expect(await requestReply(NUMBERS.sharma, 'statement')).toBeNull();
    },
  );

  it.each([
    [
      'Your phone has stopped the bot',
      () => (bot.incomingMessages.listenerStatus.isConnected = false),
    ],
    ['Your trial or licence has ended', () => endTrial(bot.runtime)],
    [
      'No company is selected',
      () => updateBotConfig(bot.account, { companyIds: ['removed'] }),
    ],
  ])('reports "%s"', async (expected, changeState) => {
    await changeState();

    renderScreen(bot.company, 'BotSettings');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('gives company reports to an added owner number', async () => {
    renderScreen(bot.company, 'BotSettings');

    await pressButton(/Add an owner number/);
    fireEvent.changeText(
      screen.getByLabelText('Mobile number'),
      '+91 55500 00009',
    );
    await pressButton('Save');

    expect(await requestReply(NUMBERS.unknown, 'cash')).toContain(
      'Cash: ₹300.00 Dr',
    );
  });

  it('gives no company report to a removed owner number', async () => {
    renderScreen(bot.company, 'BotSettings');

    await pressButton('Remove 55500 00008');

    expect(await requestReply(NUMBERS.owner, 'cash')).toBeNull();
  });
});

describe('Keywords', () => {
  beforeEach(async () => {
    renderScreen(bot.company, 'BotKeywords');
    await pressButton(/ledger, khata/);
  });

  it('adds an alias', async () => {
    fireEvent.changeText(
      screen.getByLabelText('Another word for it'),
      ' கணக்கு ',
    );
    await pressButton('Add word');

    expect(await requestReply(NUMBERS.sharma, 'கணக்கு')).toContain(
      '₹1,200.00 Dr',
    );
  });

  it('removes an alias', async () => {
    await pressButton('Remove khata');

    expect(await requestReply(NUMBERS.sharma, 'khata')).toBeNull();
  });

  it('turns a keyword off', async () => {
    await pressSwitch('Answer this keyword');

    expect(await requestReply(NUMBERS.sharma, 'statement')).toBeNull();
  });
});

it('previews the reply to a party without a number, in the demo with the bot off', async () => {
  renderScreen(
    await importTestCompany(
      bot.runtime.getAccount(DEMO_ACCOUNT_ID),
      buildBotBooks(),
    ),
    'BotPreview',
  );

  await pressButton('Choose a party');
  await pressButton('Joshi');

  expect(
    await screen.findByText('Closing Balance: ₹90.00 Dr'),
  ).toBeOnTheScreen();
});

describe('Activity log', () => {
  async function openLogAfterRequest(sender) {
    await bot.requestReply(sender, 'statement');
    renderScreen(bot.company, 'BotLog');
  }

  async function chooseParty(name) {
    await pressButton('Link to a party');
    await pressButton('A party of Test Traders');
    await pressButton(name);
  }

  it.each([
    ['a chat that hides its number', HIDDEN_SENDER],
    ['an unknown number', NUMBERS.unknown],
  ])('links %s to a party', async (_name, sender) => {
    await openLogAfterRequest(sender);

    await chooseParty('Sharma');
    await pressButton('I have checked, link it');

    expect(await requestReply(sender, 'statement')).toContain('₹1,200.00 Dr');
  });

  it('asks for the number if neither the chat nor the party has one', async () => {
    await openLogAfterRequest(HIDDEN_SENDER);

    await chooseParty('Joshi');
    fireEvent.changeText(screen.getByLabelText('Mobile number'), '5550000009');
    await pressButton('Save');
    await pressButton('I have checked, link it');

    expect(await requestReply(HIDDEN_SENDER, 'statement')).toContain(
      '₹90.00 Dr',
    );
  });

  it("warns that a link replaces the party's number", async () => {
    await openLogAfterRequest(NUMBERS.unknown);

    await chooseParty('Sharma');

    expect(
      screen.getByText(/replaces the party’s 55500 00001/),
    ).toBeOnTheScreen();
  });

  it("warns if the party's number is also an owner's", async () => {
    await updateBotConfig(bot.account, { ownerNumbers: [NUMBERS.sharma] });
    await openLogAfterRequest(HIDDEN_SENDER);

    await chooseParty('Sharma');

    expect(screen.getByText(/also an owner number/)).toBeOnTheScreen();
  });

  it("warns if the party's number also gets another party's ledger", async () => {
    const { companyId } = bot.company;
    const sender = { companyId, mobileNumber: NUMBERS.salesman };
    await setLedgerPermission(bot.account, sender, 'Mehta', true);
    await openLogAfterRequest(HIDDEN_SENDER);

    await chooseParty('Kapoor');

    expect(await screen.findByText(/bills of Mehta too/)).toBeOnTheScreen();
  });

  it('links a chat to an owner number', async () => {
    await openLogAfterRequest(HIDDEN_SENDER);

    await pressButton('Link to a party');
    await pressButton('An owner number');
    await pressButton('I have checked, link it');

    expect(await requestReply(HIDDEN_SENDER, 'cash')).toContain(
      'Cash: ₹300.00 Dr',
    );
  });

  it('offers no link for a notification key', async () => {
    await openLogAfterRequest({ chatId: '0|com.whatsapp|1|null|10123' });

    await screen.findByText('Unknown sender');

    expect(screen.queryByText('Link to a party')).toBeNull();
  });

  it('unlinks a chat', async () => {
    await linkChat(bot.account, OPAQUE_CHAT_ID, NUMBERS.sharma);
    await openLogAfterRequest(HIDDEN_SENDER);

    await pressButton('Unlink from 55500 00001');

    expect(await requestReply(HIDDEN_SENDER, 'statement')).toBeNull();
  });

  it('answers a shared number for the picked ledger alone', async () => {
    await openLogAfterRequest(NUMBERS.salesman);

    await pressButton('Pick ledgers');
    await pressSwitch('Mehta');

    expect(
      (await requestReply(NUMBERS.salesman, 'statement')).match(
        /Kapoor|Mehta/g,
      ),
    ).toEqual(['Mehta']);
  });
});
