import { screen } from '@testing-library/react-native';
import {
  buildBotBooks,
  getChatId,
  NUMBERS,
  setUpBot,
  startBot,
} from '../../../test/bot/setUpBot';
import { importTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { endTrial } from '../../../test/signInTestUser';
import { DEMO_ACCOUNT_ID } from '../../services/accountContext';
import { answerMessage } from '../../services/bot/answerMessage';
import { setMobileOverride } from '../../services/contacts/ledgerContact';
import { saveSession } from '../../services/session/storedSession';

let bot;

beforeEach(async () => {
  bot = await setUpBot();
  await bot.requestReply(NUMBERS.sharma, 'statement');
});

it('says why a PDF was withheld', async () => {
  await setMobileOverride(bot.company, 'Sharma', NUMBERS.unknown);
  renderScreen(bot.company, 'ShareQueue');

  await pressButton('Send');

  expect(
    await screen.findByText(
      /^Not sent: this number may no longer get this PDF/,
    ),
  ).toBeOnTheScreen();
});

it('disables Send after the trial', async () => {
  await endTrial(bot.runtime);

  renderScreen(bot.company, 'ShareQueue');

  expect(
    await screen.findByRole('button', { name: 'Send', disabled: true }),
  ).toBeOnTheScreen();
});

it('dismisses all PDFs after a confirmation', async () => {
  await bot.requestReply(NUMBERS.sharma, 'bill');
  renderScreen(bot.company, 'ShareQueue');

  await pressButton('Dismiss all');
  await pressButton('Dismiss 2 PDFs');

  expect(await screen.findByText('No PDF is waiting')).toBeOnTheScreen();
});

it('contacts nobody in the demo', async () => {
  await saveSession(bot.runtime, { status: 'demo' });
  const demo = await startBot(
    await importTestCompany(
      bot.runtime.getAccount(DEMO_ACCOUNT_ID),
      buildBotBooks(),
    ),
  );
  const message = {
    id: '1',
    app: 'whatsapp',
    chatId: getChatId(NUMBERS.sharma),
    text: 'bill',
    senderName: 'Ramesh',
  };
  await answerMessage(demo.account, message, async () => {});
  renderScreen(demo.company, 'ShareQueue');

  await pressButton('Send');

  expect(
    await screen.findByText('Nobody is contacted in the demo'),
  ).toBeOnTheScreen();
  expect(bot.messaging.openedChats).toEqual([]);
});
