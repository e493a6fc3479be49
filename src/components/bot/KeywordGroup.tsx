import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BotConfig } from '../../services/bot/botConfig';
import {
  getAliases,
  getKeywordName,
  type Keyword,
} from '../../services/bot/keywords';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { AliasSheet } from './AliasSheet';

interface KeywordGroupProps {
  title: string;
  keywords: Keyword[];
  config: BotConfig;
}

export function KeywordGroup({
  title,
  keywords,
  config,
}: KeywordGroupProps): ReactElement {
  const { t } = useTranslation('bot');
  const [editedKeyword, setEditedKeyword] = useState<Keyword | null>(null);
  return (
    <>
      <MenuGroup title={title}>
        {keywords.map(keyword => (
          <MenuLink
            key={keyword}
            label={getKeywordName(keyword)}
            description={getAliases(keyword, config.aliases).join(', ')}
            value={
              config.disabledKeywords.includes(keyword)
                ? t('badges.off')
                : undefined
            }
            onPress={() => setEditedKeyword(keyword)}
          />
        ))}
      </MenuGroup>
      {editedKeyword && (
        <AliasSheet
          keyword={editedKeyword}
          config={config}
          onClose={() => setEditedKeyword(null)}
        />
      )}
    </>
  );
}
