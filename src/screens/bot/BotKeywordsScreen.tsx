import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeywordGroup } from '../../components/bot/KeywordGroup';
import { Banner } from '../../components/common/Banner';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useAccountQuery } from '../../hooks/useQueries';
import { getBotConfig } from '../../services/bot/botConfig';
import { OWNER_KEYWORDS, PARTY_KEYWORDS } from '../../services/bot/keywords';

export function BotKeywordsScreen(): ReactElement {
  const { t } = useTranslation('bot');
  const query = useAccountQuery(['botConfig'], getBotConfig);
  return (
    <Screen title={t('aliases.title')}>
      <QueryView query={query}>
        {config => (
          <ScrollContent>
            <Banner message={t('aliases.explanation')} />
            <KeywordGroup
              title={t('aliases.forParties')}
              keywords={[...PARTY_KEYWORDS, 'help']}
              config={config}
            />
            <KeywordGroup
              title={t('aliases.forOwners')}
              keywords={OWNER_KEYWORDS}
              config={config}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
