import {
  buildSalesBooks,
  EDITED_SALES,
  getPartyBalance,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import { setUpSyncedCompany } from '../../../test/sync/setUpSyncedCompany';
import { removeCompany } from '../companies/removeCompany';
import { createRuntime } from '../runtime';
import { closeSession } from '../session/closeSession';
import { runBackgroundSync } from './backgroundSync';

const fixture = setUpSyncedCompany();

/** Runs the task in a new runtime, as Android does while the app is closed. */
function runTask() {
  fixture.advancePastDriveLag();
  return runBackgroundSync(createRuntime(fixture.account.runtime.dependencies));
}

function getNotifications() {
  return fixture.account.runtime.dependencies.notifications
    .visibleNotifications;
}

it('applies an export while the app is closed', async () => {
  fixture.exportSales(EDITED_SALES);

  await runTask();

  expect(await getPartyBalance(fixture.company)).toBe(750);
});

it('goes on to the next company after one fails', async () => {
  const otherCompany = await fixture.downloadBooks(
    buildSalesBooks(THREE_SALES),
  );
  fixture.google.requests.length = 0;
  fixture.google.files.deleteFile(otherCompany.workbookId);
  fixture.exportSales(EDITED_SALES);

  await runTask();

  expect(fixture.google.requests[0].status).toBe(404);
  expect(await getPartyBalance(fixture.company)).toBe(750);
});

it.each([
  ['is being synced', 1],
  ['is next', 0],
])(
  'leaves no notification for a company that is removed while it %s',
  async (_state, companyIndex) => {
    const companies = [
      fixture.company,
      await fixture.downloadBooks(buildSalesBooks(THREE_SALES)),
    ];
    const { workbookId } = companies[companyIndex];
    fixture.google.files.deleteFile(workbookId);
    let removal;
    fixture.google.setInterceptor(() => {
      removal ??= removeCompany(fixture.account, workbookId);
    });

    await runBackgroundSync(fixture.account.runtime);
    await removal;

    expect(getNotifications().size).toBe(0);
  },
);

it('does not retry a temporary failure', async () => {
  fixture.google.setInterceptor(() => 'serverError');

  await runTask();

  expect(fixture.google.requests).toHaveLength(1);
});

it('does nothing after sign-out', async () => {
  await closeSession(fixture.account.runtime, 'signedOut');

  await runTask();

  expect(fixture.google.requests).toEqual([]);
  expect(getNotifications().size).toBe(0);
});

it.each(['disconnect', 'quotaExceeded', 'serverError'])(
  'shows no notification for the temporary fault %s',
  async fault => {
    fixture.google.setInterceptor(() => fault);

    await runTask();

    expect(getNotifications().size).toBe(0);
  },
);

describe('a failure that needs the owner', () => {
  beforeEach(() => {
    fixture.google.setInterceptor(() => 'unauthenticated');
    return runTask();
  });

  it('shows a notification with the company and the advice', () => {
    expect(getNotifications().get('sync')).toMatchObject({
      title: 'Test Traders is not up to date',
      body: expect.stringContaining('Sign in again'),
    });
  });

  it('does not show a dismissed notification again', async () => {
    getNotifications().clear();

    await runTask();

    expect(getNotifications().size).toBe(0);
  });

  it('cancels the notification once the company syncs', async () => {
    fixture.google.setInterceptor(null);

    await runTask();

    expect(getNotifications().size).toBe(0);
  });
});
