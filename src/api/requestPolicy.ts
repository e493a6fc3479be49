import { isApiError } from './apiError';

export interface RequestPolicy {
  timeoutMs: number;
  /** The minimum delay before each retry of a temporary failure. */
  retryDelaysMs: readonly number[];
}

/** The delays sum to more than the 60 seconds after which Google refills a quota. */
export const FOREGROUND_REQUEST_POLICY: RequestPolicy = {
  timeoutMs: 60_000,
  retryDelaysMs: [1000, 2000, 4000, 8000, 16_000, 32_000],
};

/** The background task has 30 seconds and no reliable timers, so it waits for its next run. */
export const BACKGROUND_REQUEST_POLICY: RequestPolicy = {
  timeoutMs: 15_000,
  retryDelaysMs: [],
};

const MAX_JITTER_RATIO = 0.5;

function waitWithJitter(minimumDelayMs: number): Promise<void> {
  const delayMs = minimumDelayMs * (1 + Math.random() * MAX_JITTER_RATIO);
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

export async function retryTemporaryFailures<Result>(
  policy: RequestPolicy,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (const delayMs of policy.retryDelaysMs) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isApiError(error, 'rateLimited', 'serverError')) {
        throw error;
      }
      await waitWithJitter(delayMs);
    }
  }
  return sendRequest();
}
