import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AutoSendCard } from '../../components/autoSend/AutoSendCard';
import { BubbleSettingsCard } from '../../components/bubble/BubbleSettingsCard';
import { AppText } from '../../components/common/AppText';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuLink } from '../../components/common/MenuLink';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useBotOverview } from '../../hooks/bot/useBotOverview';
import type { ScreenProps } from '../../navigation/routes';

export function AutoSendSettingsScreen({
  navigation,
}: ScreenProps<'AutoSendSettings'>): ReactElement {
  const { t } = useTranslation('bot');
  const query = useBotOverview();
  return (
    <Screen title={t('autoSend.title')}>
      <QueryView query={query}>
        {overview => (
          <ScrollContent>
            <AutoSendCard {...overview} />
            <BubbleSettingsCard {...overview} />
            <MenuGroup>
              <MenuLink
                icon={Stethoscope}
                tone="neutral"
                label={t('diagnostics.title')}
                description={t('diagnostics.description')}
                onPress={() => navigation.push('Diagnostics')}
              />
            </MenuGroup>
            <AppText variant="caption" color="secondaryText" align="center">
              {t('autoSend.optional')}
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
