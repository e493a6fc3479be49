import { createStandardError } from './googleError';

/** Requests per minute, which apply separately to Sheets reads and writes. */
export interface Quotas {
  perUser: number;
  perProject: number;
}

export const GOOGLE_QUOTAS: Quotas = { perUser: 60, perProject: 300 };

const WINDOW_MS = 60_000;

type QuotaMetric = 'read' | 'write';

export interface QuotaMeter {
  /** Null disables the quotas. */
  setQuotas(quotas: Quotas | null): void;
  /** Counts one request, or throws Google's 429 error. */
  consumeQuota(metric: QuotaMetric, userId: string): void;
}

export function createQuotaMeter(
  getTimestamp: () => number,
  initialQuotas: Quotas | null,
): QuotaMeter {
  let quotas = initialQuotas;
  let usages: { metric: QuotaMetric; userId: string; timestamp: number }[] = [];
  return {
    setQuotas(newQuotas) {
      quotas = newQuotas;
    },
    consumeQuota(metric, userId) {
      if (quotas === null) {
        return;
      }
      const timestamp = getTimestamp();
      usages = usages.filter(usage => usage.timestamp > timestamp - WINDOW_MS);
      const projectUsages = usages.filter(usage => usage.metric === metric);
      const userUsages = projectUsages.filter(usage => usage.userId === userId);
      if (
        projectUsages.length >= quotas.perProject ||
        userUsages.length >= quotas.perUser
      ) {
        throw createStandardError('quotaExceeded');
      }
      usages.push({ metric, userId, timestamp });
    },
  };
}
