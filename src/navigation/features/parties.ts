import type { EpochDay } from '@lekhapal/workbook';
import type { ScreenMap } from '../routes';

export type PartiesRoutes = {
  Outstanding: { side: 'receivable' | 'payable'; overdueOnly?: boolean };
  PartyOutstanding: { ledgerId: string; asOfDate?: EpochDay };
  AgeingSlabs: undefined;
  Masters: { kind?: 'ledgers' | 'items' };
  LedgerMaster: { ledgerId: string };
  ItemMaster: { itemId: string };
  Search: undefined;
};

export const partiesScreens: ScreenMap = {};
