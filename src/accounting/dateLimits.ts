import type { EpochDay } from '@lekhapal/workbook';

/** Precedes every date that a workbook can hold. */
export const MIN_DATE: EpochDay = -10_000_000;

/** Follows every date that a workbook can hold. */
export const MAX_DATE: EpochDay = 10_000_000;
