import type {
  GroupRecord,
  LedgerRecord,
  MasterRecord,
  MasterRecords,
  StockGroupRecord,
  StockItemRecord,
} from '../records/types';
import { Diagnostics } from './diagnostics';
import { indexGroups } from './groups';
import { MasterIndex } from './masterIndex';

export interface ConversionContext {
  groups: MasterIndex<GroupRecord>;
  ledgers: MasterIndex<LedgerRecord>;
  voucherTypes: MasterIndex<MasterRecord>;
  stockGroups: MasterIndex<StockGroupRecord>;
  stockItems: MasterIndex<StockItemRecord>;
  diagnostics: Diagnostics;
}

export function createConversionContext(
  masters: MasterRecords,
): ConversionContext {
  return {
    groups: indexGroups(masters.groups),
    ledgers: new MasterIndex(masters.ledgers),
    voucherTypes: new MasterIndex(masters.voucherTypes),
    stockGroups: new MasterIndex(masters.stockGroups),
    stockItems: new MasterIndex(masters.stockItems),
    diagnostics: new Diagnostics(),
  };
}
