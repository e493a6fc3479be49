import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { registerApp } from '../../src/registerApp';
import { saveLastCompany } from '../../src/services/companies/lastCompany';
import { signOut } from '../../src/store/sessionThunks';
import { pressSwitch } from '../bot/pressSwitch';
import { buildBotBooks, getChatId, NUMBERS } from '../bot/setUpBot';
import { openTestCompany } from '../openTestCompany';
import { pressButton } from '../pressButton';

let dependencies, app;

/** Starts the app, and turns the bot on as the owner does. */
beforeEach(async () => {
  const company = await openTestCompany(buildBotBooks());
  await saveLastCompany(company.account, company);
  dependencies = company.account.runtime.dependencies;
  app = registerApp(dependencies);
  render(<App {...app} />);
  await pressButton(/WhatsApp bot/);
  await pressSwitch('Reply automatically');
  await pressButton('I understand, turn on');
  await pressButton('Open phone settings');
});

async function receivePartyMessage(text) {
  const { incomingMessages, backgroundTasks, clock } = dependencies;
  incomingMessages.receiveMessage({
    chatId: getChatId(NUMBERS.sharma),
    text,
    timestamp: clock.getTimestamp(),
  });
  await act(backgroundTasks.runMessageTask);
}

it('acceptance check 7: a party that messages "statement" gets its balance and the statement PDF, and the log shows sent', async () => {
  await receivePartyMessage('statement');
  await act(async () =>
    dependencies.notifications.pressNotification('shareQueue'),
  );
  await screen.findByText('No PDF is waiting');
  await pressButton('Back');
  await pressButton(/Activity log/);

  expect(dependencies.incomingMessages.sentReplies).toMatchObject([
    { text: expect.stringContaining('*Closing Balance: ₹1,200.00 Dr*') },
  ]);
  expect(dependencies.messaging.openedChats).toMatchObject([
    {
      target: { mobileNumber: NUMBERS.sharma },
      file: {
        fileName: 'Statement-Sharma-1-Apr-26-15-Sep-26.pdf',
        content: expect.stringContaining('1,200.00'),
      },
    },
  ]);
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('acceptance check 8: a party that messages "balance sheet" gets no reply, and the log shows refused', async () => {
  await receivePartyMessage('balance sheet');
  await pressButton(/Activity log/);

  expect(dependencies.incomingMessages.sentReplies).toEqual([]);
  expect(
    dependencies.notifications.visibleNotifications.has('shareQueue'),
  ).toBe(false);
  expect(await screen.findByText('Refused')).toBeOnTheScreen();
});

it('turns the notification listener off at sign-out', async () => {
  const account = app.runtime.getAccount(
    app.store.getState().session.accountId,
  );

  await act(() => app.store.dispatch(signOut(account, 'keep')));

  await waitFor(() =>
    expect(dependencies.incomingMessages.isEnabled).toBe(false),
  );
});
