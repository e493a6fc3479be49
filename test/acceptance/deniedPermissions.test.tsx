import { screen, waitFor } from '@testing-library/react-native';
import { updateBotConfig } from '../../src/services/bot/botConfig';
import { pressSwitch } from '../bot/pressSwitch';
import { NUMBERS, setUpBot } from '../bot/setUpBot';
import { pressButton } from '../pressButton';
import { renderScreen } from '../renderApp';

const OPTIONAL_PERMISSIONS = [
  'isAccessibilityEnabled',
  'canDrawOverlays',
  'canReadContacts',
  'isBatteryUnrestricted',
];

/** Turns every feature on, and grants every permission but `deniedPermission`. */
async function setUpWithout(deniedPermission) {
  const bot = await setUpBot();
  for (const permission of Object.keys(bot.permissions.status)) {
    bot.permissions.status[permission] = permission !== deniedPermission;
  }
  await updateBotConfig(bot.account, {
    isAutoSendEnabled: true,
    isBubbleEnabled: true,
  });
  return bot;
}

it.each(['hasNotificationAccess', ...OPTIONAL_PERMISSIONS])(
  'sends a statement from its screen while %s is false',
  async permission => {
    const bot = await setUpWithout(permission);
    renderScreen(bot.company, 'LedgerStatement', { ledgerId: 'Sharma' });

    await pressButton('Send to party');
    await pressButton('Send PDF');

    await waitFor(() => expect(bot.messaging.openedChats).toHaveLength(1));
  },
);

it.each(OPTIONAL_PERMISSIONS)(
  "sends the bot's reply and its queued PDF while %s is false",
  async permission => {
    const bot = await setUpWithout(permission);
    bot.autoSend.isUnlocked = false;
    const replyText = await bot.requestReply(NUMBERS.sharma, 'statement');
    renderScreen(bot.company, 'ShareQueue');

    await pressButton('Send');

    expect(replyText).toContain('₹1,200.00 Dr');
    await waitFor(() => expect(bot.messaging.openedChats).toHaveLength(1));
  },
);

it.each([
  ['hasNotificationAccess', 'Home', 'The WhatsApp bot is off'],
  [
    'isAccessibilityEnabled',
    'AutoSendSettings',
    /Auto-send does nothing until/,
  ],
  ['canDrawOverlays', 'AutoSendSettings', /The bubble cannot appear until/],
])(
  'while %s is false, shows a banner on %s',
  async (permission, routeName, expected) => {
    renderScreen((await setUpWithout(permission)).company, routeName);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('turns the bot on although the app may not post notifications', async () => {
  const bot = await setUpBot();
  await updateBotConfig(bot.account, {
    isEnabled: false,
    hasAcceptedNotice: true,
  });
  bot.notifications.requestPermission = async () => false;
  renderScreen(bot.company, 'BotSettings');

  await pressSwitch('Reply automatically');

  expect(await screen.findByText('Replying to your parties')).toBeOnTheScreen();
});

it('shows the waiting PDFs on Home, which needs no notification', async () => {
  const bot = await setUpBot();
  await bot.requestReply(NUMBERS.sharma, 'statement');

  renderScreen(bot.company, 'Home');

  expect(
    await screen.findByText('1 PDF is waiting to be sent'),
  ).toBeOnTheScreen();
});
