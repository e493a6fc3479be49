import { openTestAccount } from '../../../test/openTestCompany';
import { createUpdatedOutcome } from '../../../test/sync/syncSheets';
import { MAX_SYNC_LOG_ROW_COUNT } from '../../database/account/syncLogQueries';
import { appendSyncLogEntry, getSyncLog } from './syncLog';

const ONE_CHANGE = createUpdatedOutcome({ changedCount: 1 });
const NO_CHANGE = createUpdatedOutcome();
const OFFLINE = { status: 'failed', failure: { kind: 'offline' } };

/** Logs each outcome with its index as the timestamp, and returns the timestamps that the log keeps. */
async function logOutcomes(outcomes) {
  const account = await openTestAccount();
  for (const [timestamp, outcome] of outcomes.entries()) {
    await account.database.write(writer =>
      appendSyncLogEntry(writer, 'workbook', {
        timestamp,
        trigger: 'background',
        outcome,
      }),
    );
  }
  const entries = await getSyncLog(account, 'workbook', outcomes.length);
  return entries.map(entry => entry.timestamp);
}

it('keeps only the latest of repeated outcomes that changed nothing', async () => {
  expect(
    await logOutcomes([NO_CHANGE, NO_CHANGE, OFFLINE, OFFLINE, NO_CHANGE]),
  ).toEqual([4, 3, 1]);
});

it('keeps every sync that changed vouchers', async () => {
  expect(await logOutcomes([ONE_CHANGE, ONE_CHANGE])).toEqual([1, 0]);
});

it('deletes the oldest entry of a full log', async () => {
  const timestamps = await logOutcomes(
    Array(MAX_SYNC_LOG_ROW_COUNT + 1).fill(ONE_CHANGE),
  );

  expect(timestamps.at(-1)).toBe(1);
});
