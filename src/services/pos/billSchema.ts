import type { i18n as I18n } from 'i18next';
import {
  array,
  boolean,
  lazy,
  mixed,
  number,
  object,
  type ObjectSchema,
  reach,
  string,
  type StringSchema,
} from 'yup';
import { groupDigits } from '../../accounting/money';
import {
  type BillDetails,
  type BillLine,
  type BillParty,
  PAYMENT_MODES,
} from '../../accounting/pos/billDetails';
import {
  exceedsMaxLineValue,
  findNumberError,
  LINE_NUMBER_RULES,
  type LineNumberName,
  MAX_LINE_VALUE,
} from '../../accounting/pos/lineNumbers';
import { createMobileNumberSchema } from '../contacts/mobileNumberSchema';

export const MAX_LINE_COUNT = 200;
const MAX_NAME_LENGTH = 100;

function createNumberSchema(
  i18n: I18n,
  name: LineNumberName,
): StringSchema<string> {
  const { maxValue, maxDecimalCount } = LINE_NUMBER_RULES[name];
  return string()
    .defined()
    .test(name, (text, context) => {
      const code = findNumberError(name, text);
      return (
        code === null ||
        context.createError({
          message: i18n.t(`pos:form.errors.${code}`, {
            maxValue: groupDigits(String(maxValue)),
            maxDecimalCount,
          }),
        })
      );
    });
}

function createLineSchema(i18n: I18n): ObjectSchema<BillLine> {
  return object({
    itemId: string().defined().nullable(),
    name: string().required(),
    unit: string().defined().nullable(),
    hsn: string().defined().nullable(),
    lastSaleRate: number().defined().nullable(),
    quantity: createNumberSchema(i18n, 'quantity'),
    rate: createNumberSchema(i18n, 'rate').test(
      'lineValue',
      i18n.t('pos:form.errors.lineTooLarge', {
        maxValue: groupDigits(String(MAX_LINE_VALUE)),
      }),
      (_rate, context) => !exceedsMaxLineValue(context.parent),
    ),
    discountPercent: createNumberSchema(i18n, 'discountPercent'),
    gstRate: createNumberSchema(i18n, 'gstRate'),
  });
}

/** The rules of a bill, for the form and for saving. The validated mobile number is in E.164 format or empty. */
export function createBillSchema(i18n: I18n): ObjectSchema<BillDetails> {
  const t = i18n.getFixedT(null, 'pos', 'form.errors');
  const optionalText = string().defined().trim();
  const mobileNumber = reach(
    createMobileNumberSchema(i18n),
    'mobileNumber',
  ) as StringSchema<string>;
  return object({
    party: mixed<BillParty>().defined().nullable(),
    walkInName: optionalText
      .max(MAX_NAME_LENGTH, t('nameTooLong', { maxLength: MAX_NAME_LENGTH }))
      .when(['paymentMode', 'party'], ([paymentMode, party], schema) =>
        paymentMode === 'credit' && party === null
          ? schema.required(t('creditNeedsName'))
          : schema,
      ),
    walkInMobileNumber: lazy((text: string) =>
      text.trim() === '' ? optionalText : mobileNumber,
    ),
    paymentMode: string().required().oneOf(PAYMENT_MODES),
    ratesIncludeTax: boolean().required(),
    lines: array(createLineSchema(i18n))
      .required()
      .min(1, t('noLines'))
      .max(MAX_LINE_COUNT, t('tooManyLines', { maxCount: MAX_LINE_COUNT })),
  });
}
