import { openTestAccount } from '../../../test/openTestCompany';
import { endTrial } from '../../../test/signInTestUser';
import { MILLISECONDS_PER_DAY } from '../../accounting/dates';
import { DEMO_ACCOUNT_ID } from '../accountContext';
import { isSharingAllowed } from './cachedLicence';

let account;

beforeEach(async () => {
  account = await openTestAccount();
});

it.each([
  [29, true],
  [30, false],
])(
  'after %i days offline returns %s from the cached licence',
  async (dayCount, isAllowed) => {
    account.runtime.dependencies.clock.advanceTime(
      dayCount * MILLISECONDS_PER_DAY,
    );

    expect(await isSharingAllowed(account)).toBe(isAllowed);
  },
);

it('keeps an ended trial ended when the device clock is set back', async () => {
  await endTrial(account.runtime);

  account.runtime.dependencies.clock.advanceTime(-20 * MILLISECONDS_PER_DAY);

  expect(await isSharingAllowed(account)).toBe(false);
});

it('allows sharing in the demo', async () => {
  expect(
    await isSharingAllowed(account.runtime.getAccount(DEMO_ACCOUNT_ID)),
  ).toBe(true);
});

it("does not apply one account's licence to another", async () => {
  expect(await isSharingAllowed(account.runtime.getAccount('other-user'))).toBe(
    false,
  );
});
