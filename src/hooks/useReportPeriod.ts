import { useState } from 'react';
import type { Period } from '../accounting/periods';
import { useCompanyOverview } from './useCompanyOverview';

/** Starts with the period of the report that opened this one, or else the company's default. */
export function useReportPeriod(
  inheritedPeriod?: Period,
): [Period, (period: Period) => void] {
  const { defaultPeriod } = useCompanyOverview();
  return useState(inheritedPeriod ?? defaultPeriod);
}
