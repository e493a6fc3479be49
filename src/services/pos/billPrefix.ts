import type { i18n as I18n } from 'i18next';
import { object, type ObjectSchema, string } from 'yup';
import type { AccountContext } from '../accountContext';

const PREFIX_SETTING_NAME = 'posPrefix';
const DEFAULT_PREFIX = 'POS-';

/** Leaves six of a GST invoice number's 16 characters for the serial number. */
const MAX_PREFIX_LENGTH = 10;

/** Without a separator after a final digit, `A1` + `1` and `A` + `11` would be the same number. */
function normalizePrefix(text: string): string {
  return text.trim().toUpperCase().replace(/\d$/, '$&-');
}

export function createPrefixSchema(
  i18n: I18n,
): ObjectSchema<{ prefix: string }> {
  const t = i18n.getFixedT(null, 'pos', 'prefix.errors');
  return object({
    prefix: string()
      .transform(normalizePrefix)
      .required(t('required'))
      .matches(/^[A-Z0-9/-]*$/, t('characters'))
      .matches(/^(?![0/-])/, t('firstCharacter'))
      .max(MAX_PREFIX_LENGTH, t('tooLong', { maxLength: MAX_PREFIX_LENGTH })),
  });
}

export async function getBillPrefix(account: AccountContext): Promise<string> {
  return (
    (await account.settings.getValue<string>(PREFIX_SETTING_NAME)) ??
    DEFAULT_PREFIX
  );
}

/** Rejects with a `ValidationError` if `prefix` breaks a rule. */
export async function setBillPrefix(
  account: AccountContext,
  prefix: string,
): Promise<void> {
  const values = await createPrefixSchema(account.runtime.i18n).validate({
    prefix,
  });
  await account.settings.setValue(PREFIX_SETTING_NAME, values.prefix);
}
