import { screen } from '@testing-library/react-native';
import { pressSwitch } from '../../../test/bot/pressSwitch';
import { enableAutoSend, setUpBot } from '../../../test/bot/setUpBot';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { endTrial } from '../../../test/signInTestUser';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
});

it('starts with Auto-send and the bubble off', async () => {
  renderScreen(bot.company, 'AutoSendSettings');

  expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(
    2,
  );
});

it.each([
  ['Accept', true, ['accessibility']],
  ['Decline', false, []],
])(
  'after %s on the consent screen, sets Auto-send to %s and opens %j',
  async (label, isEnabled, openedPages) => {
    renderScreen(bot.company, 'AutoSendSettings');

    await pressSwitch('Auto-send');
    await pressButton(label);

    expect(bot.autoSend.isEnabled).toBe(isEnabled);
    expect(bot.permissions.openedPages).toEqual(openedPages);
  },
);

it('leaves Auto-send off after consent to the accessibility service alone', async () => {
  renderScreen(bot.company, 'AutoSendSettings');

  await pressButton('Turn on: Accessibility service');
  await pressButton('Accept');

  expect(bot.autoSend.isEnabled).toBe(false);
  expect(bot.permissions.openedPages).toEqual(['accessibility']);
});

it('turns Auto-send off without a question', async () => {
  await enableAutoSend(bot);
  renderScreen(bot.company, 'AutoSendSettings');

  await pressSwitch('Auto-send');

  expect(bot.autoSend.isEnabled).toBe(false);
});

it('starts the bubble by hand without the accessibility service', async () => {
  renderScreen(bot.company, 'AutoSendSettings');

  await pressSwitch('Floating bubble');
  await pressButton('Allow: Display over other apps');
  await pressSwitch('Show the bubble now');

  expect(await bot.bubble.isManualModeRunning()).toBe(true);
});

it('shares the diagnostics, also after the trial', async () => {
  await endTrial(bot.runtime);
  renderScreen(bot.company, 'Diagnostics');

  await pressButton('Share diagnostics');

  expect(bot.shareSheet.shares[0].file.content).toContain(
    'view.CHAT.conversation_contact_name.found,3',
  );
});
