import { parseTypedMobileNumber } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import { object, type ObjectSchema, string } from 'yup';

interface MobileNumberForm {
  mobileNumber: string;
}

/** What a number pasted from the contacts or a chat has besides its digits. */
const FORMATTING_CHARACTERS = /[\s+()\-\u200e-\u2015\u202a-\u202e]/g;

/** Also removes the trunk prefix `0` and the international prefix `00`. */
function removeFormatting(text: string): string {
  return text.replace(FORMATTING_CHARACTERS, '').replace(/^00?/, '');
}

function parseMobileInput(text: string): string | null {
  const digits = removeFormatting(text);
  // After `+` or `00` the digits include a country code, so 10 of them are not an Indian number.
  return /\+|^\s*00/.test(text) && digits.length === 10
    ? null
    : parseTypedMobileNumber(digits);
}

/** The validated `mobileNumber` is in E.164 format. */
export function createMobileNumberSchema(
  i18n: I18n,
): ObjectSchema<MobileNumberForm> {
  const t = i18n.getFixedT(null, 'masters', 'mobile.errors');
  return object({
    mobileNumber: string()
      .defined()
      .transform((text: string) => parseMobileInput(text) ?? text)
      .test('mobileNumber', (text, context) => {
        if (/\D/.test(removeFormatting(text))) {
          return context.createError({ message: t('digitsOnly') });
        }
        return (
          parseMobileInput(text) !== null ||
          context.createError({ message: t('length') })
        );
      }),
  });
}
