import {
  type Paise,
  PAISE_PER_RUPEE,
  type Quantity,
  QUANTITY_SCALE,
} from '@lekhapal/workbook';
import { escapeXml } from '../../exporter/src/tally/requestXml';
import { negateAmount } from '../../src/accounting/money';

/** The fields of a Tally object by tag. An array is written as `TAG.LIST`: rows of fields, or lines of text. */
export interface TallyFields {
  [tag: string]:
    string | number | boolean | undefined | TallyFields[] | string[];
}

/** Tally writes a debit as negative. */
export function formatTallyAmount(amount: Paise): string {
  return (negateAmount(amount) / PAISE_PER_RUPEE).toFixed(2);
}

export function formatTallyQuantity(quantity: Quantity, unit = ''): string {
  return quantity === 0
    ? ''
    : `${quantity > 0 ? ' ' : ''}${quantity / QUANTITY_SCALE} ${unit}`;
}

function renderText(value: string | number | boolean = ''): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'number'
    ? ` ${value}`
    : escapeXml(value).replaceAll('\x04', '&#4;');
}

function renderField(tag: string, value: TallyFields[string]): string {
  if (!Array.isArray(value)) {
    return `<${tag}>${renderText(value)}</${tag}>\r\n`;
  }
  const contents = value.map(row =>
    typeof row === 'string' ? renderField(tag, row) : renderFields(row),
  );
  // Lines of text share one list element, and an empty list is one placeholder.
  const lists = typeof value[0] === 'object' ? contents : [contents.join('')];
  return lists
    .map(content => `<${tag}.LIST>\r\n${content}</${tag}.LIST>\r\n`)
    .join('');
}

function renderFields(fields: TallyFields): string {
  return Object.entries(fields)
    .map(([tag, value]) => renderField(tag, value))
    .join('');
}

/** Writes `NAME` and `RESERVEDNAME` as attributes, as Tally does. */
export function renderObject(
  tag: string,
  { NAME: name, RESERVEDNAME: reservedName = '', ...fields }: TallyFields,
): string {
  const quoteValue = (value: unknown): string =>
    `"${renderText(String(value)).replaceAll('"', '&quot;')}"`;
  const attributes =
    name === undefined
      ? ''
      : ` NAME=${quoteValue(name)} RESERVEDNAME=${quoteValue(reservedName)}`;
  return `<${tag}${attributes}>\r\n${renderFields(fields)}</${tag}>\r\n`;
}

/** Yields a collection response, whose header counts objects under their own tags. */
export function* generateCollectionResponse(
  objects: Iterable<string>,
): Generator<string> {
  const counters = renderFields({
    COMPANY: '0',
    GROUP: '0',
    LEDGER: '0',
    STOCKITEM: '0',
    VOUCHER: '0',
  });
  yield `<ENVELOPE>\r\n<HEADER><VERSION>1</VERSION><STATUS>1</STATUS></HEADER>\r\n`;
  yield `<BODY><DESC><CMPINFO>${counters}</CMPINFO></DESC><DATA><COLLECTION>\r\n`;
  yield* objects;
  yield '</COLLECTION></DATA></BODY>\r\n</ENVELOPE>\r\n';
}

export function renderErrorResponse(message: string): string {
  return `<ENVELOPE><HEADER><STATUS>0</STATUS></HEADER><BODY><DATA>${renderField('LINEERROR', message)}</DATA></BODY></ENVELOPE>`;
}
