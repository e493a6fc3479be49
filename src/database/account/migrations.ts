import type { Migration } from '../migrate';
import { BOT_TABLES } from './botSchema';
import { PARTY_TABLES } from './partySchema';
import { POS_TABLES } from './posSchema';
import { SYNC_TABLES } from './syncSchema';

/** Append only: the rows of this database cannot be downloaded again. */
export const ACCOUNT_MIGRATIONS: readonly Migration[] = [
  [...SYNC_TABLES, ...PARTY_TABLES, ...POS_TABLES, ...BOT_TABLES],
];
