import type { TaxType } from '@lekhapal/workbook';

/** The first match wins: `Cess on IGST` and `Inter State Tax IGST` also match a later pattern. */
const TAX_TYPE_PATTERNS: [TaxType, RegExp][] = [
  ['cess', /(?<![a-z])cess(?![a-z])/i],
  ['cgst', /cgst|\bc[ -]gst|central (tax|gst)/i],
  ['igst', /igst|\bi[ -]gst|integrated (tax|gst)/i],
  ['sgst', /sgst|\b(s[ -]|ut)gst|(?<![a-z-])(state|ut) (tax|gst)/i],
];

/** Recognizes a duty head, such as `State Tax`, or a ledger name, such as `Output C.G.S.T. 9%`. */
export function findTaxType(text: string | undefined): TaxType | undefined {
  const undottedText = text?.replaceAll('.', '') ?? '';
  return TAX_TYPE_PATTERNS.find(([, pattern]) =>
    pattern.test(undottedText),
  )?.[0];
}
