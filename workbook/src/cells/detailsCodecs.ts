import { memoize } from '../memoize';
import { normalizeName } from '../normalizeName';
import type { DispatchDetails, EwayDetails, PartyAddress } from '../types';
import type { CellCodec } from './codec';
import { formatIsoDate, parseDateText } from './dateCodecs';

/** The readable fields of a JSON cell. They change no figure, so an unreadable part is only a warning. */
export interface DetailsCell<Details> {
  details?: Details;
  hasUnreadablePart?: boolean;
}

type FieldType = 'text' | 'date';

/** Returns null if `text` is not the JSON of an object. */
export function parseJsonObject(text: string): Record<string, unknown> | null {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/** Returns '' for an empty value and null for an unreadable one. */
function parseFieldValue(value: unknown, fieldType: FieldType): string | null {
  if (typeof value === 'object') {
    return value === null ? '' : null;
  }
  const text = String(value).trim();
  if (fieldType === 'text' || text === '') {
    return text;
  }
  const date = parseDateText(text);
  return date === null ? null : formatIsoDate(date);
}

function createDetailsCodec<Field extends string>(
  fieldTypes: Record<Field, FieldType>,
): CellCodec<DetailsCell<Partial<Record<Field, string>>>> {
  const fields = Object.keys(fieldTypes) as Field[];
  const findField = memoize(
    (key: string) =>
      fields.find(field => normalizeName(field) === normalizeName(key)) ?? null,
  );
  return {
    parse(cell) {
      const object = parseJsonObject(String(cell));
      if (!object) {
        return { hasUnreadablePart: true };
      }
      let details: Partial<Record<Field, string>> | undefined;
      let hasUnreadablePart = false;
      for (const key in object) {
        const field = findField(key);
        if (field === null) {
          continue;
        }
        const value = parseFieldValue(object[key], fieldTypes[field]);
        if (value === null) {
          hasUnreadablePart = true;
        } else if (value !== '') {
          details ??= {};
          details[field] = value;
        }
      }
      return { details, hasUnreadablePart };
    },
    // Listing `fields` fixes the key order, so equal details always give the same digest.
    format: ({ details }) => (details ? JSON.stringify(details, fields) : ''),
  };
}

export const partyAddressCodec = createDetailsCodec<keyof PartyAddress>({
  name: 'text',
  address: 'text',
  gstin: 'text',
  state: 'text',
});

export const dispatchCodec = createDetailsCodec<keyof DispatchDetails>({
  deliveryNote: 'text',
  deliveryNoteDate: 'date',
  paymentTerms: 'text',
  otherReferences: 'text',
  orderNumber: 'text',
  orderDate: 'date',
  documentNumber: 'text',
  carrier: 'text',
  destination: 'text',
  billOfLading: 'text',
  vehicleNumber: 'text',
  deliveryTerms: 'text',
});

export const ewayCodec = createDetailsCodec<keyof EwayDetails>({
  date: 'date',
  validUntil: 'date',
  supplyType: 'text',
  mode: 'text',
  distanceKm: 'text',
  transporterId: 'text',
  transporterName: 'text',
  vehicleNumber: 'text',
  dispatchFrom: 'text',
  shipTo: 'text',
});
