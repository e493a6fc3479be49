import type { i18n as I18n } from 'i18next';
import { formatBold } from '../documents/messageText';
import type { Grant } from './authorization';
import type { BotConfig } from './botConfig';
import {
  getAliases,
  getKeywordName,
  type Keyword,
  OWNER_KEYWORDS,
  PARTY_KEYWORDS,
} from './keywords';

const DEVANAGARI_LETTER = /[\u0900-\u097f]/;

function formatKeywordLine(
  i18n: I18n,
  config: BotConfig,
  keyword: Keyword,
): string {
  const hindiAlias =
    i18n.language === 'hi' &&
    getAliases(keyword, config.aliases).find(alias =>
      DEVANAGARI_LETTER.test(alias),
    );
  const phrases = [
    getKeywordName(keyword),
    ...(hindiAlias ? [hindiAlias] : []),
  ];
  return `• ${phrases.map(formatBold).join(' / ')}: ${i18n.t(`bot:keywords.${keyword}`)}`;
}

/** Lists the enabled keywords that the holder of `grant` may use. */
export function formatHelpText(
  i18n: I18n,
  config: BotConfig,
  { firm, party, isOwner }: Grant,
): string {
  const keywords = [
    ...(party ? PARTY_KEYWORDS : []),
    ...(isOwner ? OWNER_KEYWORDS : []),
  ].filter(keyword => !config.disabledKeywords.includes(keyword));
  return [
    formatBold(firm.name),
    i18n.t('bot:reply.help'),
    '',
    ...keywords.map(keyword => formatKeywordLine(i18n, config, keyword)),
  ].join('\n');
}
