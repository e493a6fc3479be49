import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildBotBooks, NUMBERS, setUpBot } from '../../../test/bot/setUpBot';
import { importTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { endTrial } from '../../../test/signInTestUser';
import { BubbleApp } from '../../BubbleApp';
import { recordChatTitle } from '../../services/autoSend/chatTitles';
import { matchChat } from '../../services/bubble/chatParty';
import { saveLastCompany } from '../../services/companies/lastCompany';
import { closeSession } from '../../services/session/closeSession';
import { createAppStore } from '../../store/store';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
  await saveLastCompany(bot.account, bot.company);
});

function renderBubble(chatTitle) {
  render(
    <BubbleApp
      runtime={bot.runtime}
      store={createAppStore(bot.runtime)}
      chatTitle={chatTitle}
      app="whatsappBusiness"
    />,
  );
}

it.each([
  ['Statement', /^Statement-Sharma/],
  ['Outstanding', /^Outstanding-Sharma/],
  ['Last bill', /^Invoice-1-Sharma/],
  ['Receipts', /^Receipts-Sharma/],
])(
  "sends the detected party's %s through the open app",
  async (label, fileName) => {
    renderBubble('Sharma');

    await pressButton(label);

    expect(bot.messaging.openedChats).toMatchObject([
      {
        target: { app: 'whatsappBusiness', mobileNumber: NUMBERS.sharma },
        file: { fileName: expect.stringMatching(fileName) },
      },
    ]);
  },
);

it('closes after a share', async () => {
  renderBubble('Sharma');

  await pressButton('Statement');

  expect(bot.bubble.closeCount).toBe(1);
});

it("sends a changed party's PDF to its own number, and keeps Auto-send out of the open chat", async () => {
  renderBubble('Sharma');

  await pressButton('Change party');
  await pressButton('Kapoor');
  await pressButton('Statement');

  expect(bot.messaging.openedChats[0].target).toMatchObject({
    mobileNumber: NUMBERS.salesman,
    autoSendTitles: ['Kapoor'],
  });
});

it("keeps detecting a chat after another party's PDF was sent from it", async () => {
  renderBubble('Sharma');

  await pressButton('Change party');
  await pressButton('Kapoor');
  await pressButton('Statement');

  expect(await matchChat(bot.account, 'Sharma')).toMatchObject([
    { party: { name: 'Sharma' } },
  ]);
});

it('detects a chat once the owner has picked its party', async () => {
  renderBubble('Ramesh Bhai');

  await pressButton('Sharma');
  await pressButton('Statement');

  expect(await matchChat(bot.account, 'Ramesh Bhai')).toMatchObject([
    { party: { name: 'Sharma' } },
  ]);
});

it('stops trusting a recorded title once the owner picks another party for it', async () => {
  await recordChatTitle(bot.account, 'Ramesh Bhai', NUMBERS.verma);
  renderBubble('Ramesh Bhai');

  await pressButton('Change party');
  await pressButton('Sharma');
  await pressButton('Statement');

  expect(await matchChat(bot.account, 'Ramesh Bhai')).toMatchObject([
    { party: null },
  ]);
});

it('finds the party in a firm that is not on screen', async () => {
  const ledgers = {
    Patel: {
      group: 'Sundry Debtors',
      mobile: NUMBERS.unknown,
      openingBalance: 5,
    },
  };
  await importTestCompany(
    bot.account,
    buildBotBooks({
      company: { companyId: 'second', name: 'Second Firm' },
      ledgers,
    }),
    'second',
  );
  renderBubble('Patel');

  await pressButton('Statement');

  expect(bot.messaging.openedChats[0].message).toMatch(
    /^\*Second Firm\*.*Patel/s,
  );
});

it('asks for the number of a party that has none', async () => {
  renderBubble('Joshi');

  await pressButton('Add mobile number');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '5550000009');
  await pressButton('Save');
  await pressButton('Statement');

  expect(bot.messaging.openedChats[0].target.mobileNumber).toBe(
    NUMBERS.unknown,
  );
});

it('sends no empty document', async () => {
  renderBubble('Verma');

  await pressButton('Last bill');

  expect(await screen.findByText('This party has no bill.')).toBeOnTheScreen();
  expect(bot.messaging.openedChats).toEqual([]);
});

it('disables the actions after the trial', async () => {
  await endTrial(bot.runtime);

  renderBubble('Sharma');

  expect(
    await screen.findByRole('button', { name: 'Statement', disabled: true }),
  ).toBeOnTheScreen();
});

it('shows no party of a signed-out account', async () => {
  await closeSession(bot.runtime, 'signedOut');

  renderBubble('Sharma');

  expect(
    await screen.findByText('Open Lekhapal, sign in and choose a company.'),
  ).toBeOnTheScreen();
});
