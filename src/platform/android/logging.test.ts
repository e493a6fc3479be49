import { runLoggingErrors } from './logging';

afterEach(() => jest.restoreAllMocks());

it("logs a rejection without the error's message", async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  await runLoggingErrors('sync', async () => {
    throw new RangeError('Sharma Traders owes 1,200');
  });

  expect(logError.mock.calls).toEqual([['sync failed with RangeError']]);
});
