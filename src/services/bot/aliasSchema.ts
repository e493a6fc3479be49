import type { i18n as I18n } from 'i18next';
import { object, type ObjectSchema, string } from 'yup';
import {
  findKeyword,
  getKeywordName,
  type KeywordAliases,
  normalizePhrase,
} from './keywords';

/** Accepts an `alias` that has more than courtesy words and is not yet a phrase of any keyword. */
export function createAliasSchema(
  { t }: I18n,
  aliases: KeywordAliases,
): ObjectSchema<{ alias: string }> {
  return object({
    alias: string()
      .defined()
      .trim()
      .test('alias', (text, context) => {
        if (normalizePhrase(text) === '') {
          return context.createError({
            message: t('bot:aliases.errors.empty'),
          });
        }
        const keyword = findKeyword(text, aliases);
        return (
          keyword === null ||
          context.createError({
            message: t('bot:aliases.errors.taken', {
              keyword: getKeywordName(keyword),
            }),
          })
        );
      }),
  });
}
