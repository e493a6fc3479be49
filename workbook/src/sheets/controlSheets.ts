import { CellError, type CellCodec, type FilledCell } from '../cells/codec';
import { dateCodec, timestampCodec } from '../cells/dateCodecs';
import { wholeNumberCodec } from '../cells/numberCodecs';
import { booleanCodec, createEnumCodec, textCodec } from '../cells/textCodecs';
import type { Company, ExportStatus, ManifestRow } from '../types';
import { defineSheet, type WithOptional } from './definition';

export const FORMAT_VERSION = 1;

const formatVersionCodec: CellCodec<number> = {
  parse(cell) {
    const formatVersion = wholeNumberCodec.parse(cell);
    if (formatVersion > FORMAT_VERSION) {
      throw new CellError({ code: 'newerFormat' });
    }
    return formatVersion;
  },
  format: value => value,
};

export interface KeyValueRow {
  key?: string;
  value?: FilledCell;
}

/** The Company sheet has a row for each key. Each `*_KEYS` definition declares keys as its columns. */
export const COMPANY_SHEET = defineSheet<KeyValueRow>('Company', {
  key: { codec: textCodec, isHeaderRequired: true },
  value: {
    codec: { parse: cell => cell, format: value => value },
    isHeaderRequired: true,
  },
});

export const VERSION_KEYS = defineSheet<{ formatVersion: number }>('Company', {
  formatVersion: { codec: formatVersionCodec, isRequired: true },
});

export const COMPANY_KEYS = defineSheet<
  WithOptional<Company, 'booksFrom' | 'inventoryIntegrated'>
>('Company', {
  companyId: { codec: textCodec, isRequired: true },
  name: { codec: textCodec, isRequired: true },
  fyStart: { codec: dateCodec, isRequired: true },
  booksFrom: { codec: dateCodec },
  inventoryIntegrated: { codec: booleanCodec },
  address: { codec: textCodec },
  state: { codec: textCodec },
  gstin: { codec: textCodec },
  pan: { codec: textCodec },
  email: { codec: textCodec },
  phone: { codec: textCodec },
  bankName: { codec: textCodec },
  bankAccountNumber: { codec: textCodec },
  bankIfsc: { codec: textCodec },
  bankBranch: { codec: textCodec },
  upiId: { codec: textCodec },
});

export const EXPORT_STATUS_KEYS = defineSheet<ExportStatus>('Company', {
  revision: { codec: textCodec },
  exportedAt: { codec: timestampCodec },
  exportState: { codec: createEnumCodec(['writing', 'complete']) },
});

export const MANIFEST_SHEET = defineSheet<ManifestRow>('Manifest', {
  sheet: { codec: textCodec, isRequired: true },
  rowCount: { codec: wholeNumberCodec, isRequired: true },
  digest: { codec: textCodec, isRequired: true },
});
