import type { Migration } from '../migrate';
import { OUTSTANDING_TABLES } from './outstandingSchema';
import { BOOKS_TABLES } from './schema';
import { VALUATION_TABLES } from './valuationSchema';

/** Append only. */
export const BOOKS_MIGRATIONS: readonly Migration[] = [
  [...BOOKS_TABLES, ...OUTSTANDING_TABLES, ...VALUATION_TABLES],
];
