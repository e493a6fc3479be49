import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOutstandingBooks } from '../../../test/builders/partyBooks';
import {
  importTestCompany,
  openTestAccount,
} from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { endTrial } from '../../../test/signInTestUser';
import { DEMO_ACCOUNT_ID } from '../../services/accountContext';

let account;

beforeEach(async () => {
  account = await openTestAccount();
});

async function renderOutstanding(side = 'receivable') {
  const company = await importTestCompany(account, buildOutstandingBooks());
  return renderScreen(company, 'Outstanding', { side }).runtime.dependencies;
}

it("dials the party's number with one press", async () => {
  const { urlOpener } = await renderOutstanding();

  await pressButton('Call Sharma');

  await waitFor(() =>
    expect(urlOpener.openedUrls).toEqual(['tel:+919876543210']),
  );
});

it('opens an empty chat without Auto-send for Message', async () => {
  const { messaging } = await renderOutstanding();

  await pressButton('Message Sharma');

  await waitFor(() =>
    expect(messaging.openedChats).toMatchObject([
      {
        target: { mobileNumber: '+919876543210', autoSendTitles: null },
        message: '',
      },
    ]),
  );
});

it("opens the party's chat with its bills once the reminder is confirmed", async () => {
  const { messaging } = await renderOutstanding();

  await pressButton('Remind Sharma');
  await pressButton('Send on WhatsApp');

  await waitFor(() =>
    expect(messaging.openedChats).toMatchObject([
      {
        target: { mobileNumber: '+919876543210' },
        message: expect.stringContaining('S-1'),
      },
    ]),
  );
});

it('dials the chosen one of two numbers', async () => {
  const { urlOpener } = await renderOutstanding('payable');

  await pressButton('Call Gupta');
  await pressButton('90000 00002');

  await waitFor(() =>
    expect(urlOpener.openedUrls).toEqual(['tel:+919000000002']),
  );
});

it('asks for a missing number and then dials it', async () => {
  const { urlOpener } = await renderOutstanding();

  await pressButton('Call anand');
  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '9111111111',
  );
  await pressButton('Save');

  await waitFor(() =>
    expect(urlOpener.openedUrls).toEqual(['tel:+919111111111']),
  );
});

it.each(['Call', 'Message', 'Remind'])(
  '%s contacts nobody in the demo',
  async action => {
    account = account.runtime.getAccount(DEMO_ACCOUNT_ID);
    const { messaging, urlOpener } = await renderOutstanding();

    await pressButton(`${action} Sharma`);

    expect(
      await screen.findByText('Nobody is contacted in the demo'),
    ).toBeOnTheScreen();
    expect([...messaging.openedChats, ...urlOpener.openedUrls]).toEqual([]);
  },
);

describe('after the trial', () => {
  beforeEach(() => endTrial(account.runtime));

  it('disables Remind', async () => {
    await renderOutstanding();

    await waitFor(() =>
      expect(screen.getByLabelText('Remind Sharma')).toBeDisabled(),
    );
  });

  it('still dials', async () => {
    const { urlOpener } = await renderOutstanding();

    await pressButton('Call Sharma');

    await waitFor(() => expect(urlOpener.openedUrls).toHaveLength(1));
  });
});
