import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityMenu } from '../../components/bot/ActivityMenu';
import { MasterSwitchCard } from '../../components/bot/MasterSwitchCard';
import { OwnerNumbers } from '../../components/bot/OwnerNumbers';
import { PermissionChecklist } from '../../components/bot/PermissionChecklist';
import { ServedCompanies } from '../../components/bot/ServedCompanies';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useBotOverview } from '../../hooks/bot/useBotOverview';

export function BotSettingsScreen(): ReactElement {
  const { t } = useTranslation('bot');
  const query = useBotOverview();
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {overview => (
          <ScrollContent>
            <MasterSwitchCard {...overview} />
            <ActivityMenu queuedShareCount={overview.queuedShareCount} />
            <PermissionChecklist device={overview.device} />
            <ServedCompanies companyIds={overview.config.companyIds} />
            <OwnerNumbers ownerNumbers={overview.config.ownerNumbers} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
