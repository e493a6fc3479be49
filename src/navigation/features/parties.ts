import type { EpochDay } from '@lekhapal/workbook';
import { ItemMasterScreen } from '../../screens/masters/ItemMasterScreen';
import { LedgerMasterScreen } from '../../screens/masters/LedgerMasterScreen';
import { MastersScreen } from '../../screens/masters/MastersScreen';
import { AgeingSlabsScreen } from '../../screens/outstanding/AgeingSlabsScreen';
import { OutstandingScreen } from '../../screens/outstanding/OutstandingScreen';
import { PartyOutstandingScreen } from '../../screens/outstanding/PartyOutstandingScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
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

export const partiesScreens: ScreenMap = {
  Outstanding: OutstandingScreen,
  PartyOutstanding: PartyOutstandingScreen,
  AgeingSlabs: AgeingSlabsScreen,
  Masters: MastersScreen,
  LedgerMaster: LedgerMasterScreen,
  ItemMaster: ItemMasterScreen,
  Search: SearchScreen,
};
