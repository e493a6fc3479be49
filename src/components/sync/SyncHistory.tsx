import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTimestamp } from '../../accounting/dates';
import { describeSyncOutcome } from '../../services/sync/describeSyncOutcome';
import type { SyncLogEntry, SyncOutcome } from '../../services/sync/syncLog';
import { MenuGroup } from '../common/MenuGroup';
import {
  MenuRowContent,
  type MenuRowContentProps,
} from '../common/MenuRowContent';
import { getFailureAppearance } from './failureAppearance';

function getAppearance(
  outcome: SyncOutcome,
): Pick<MenuRowContentProps, 'icon' | 'tone'> {
  return outcome.status === 'failed'
    ? getFailureAppearance(outcome.failure)
    : {
        icon: outcome.status === 'imported' ? Download : Check,
        tone: 'success',
      };
}

export function SyncHistory({
  entries,
}: {
  entries: SyncLogEntry[];
}): ReactElement {
  const { t, i18n } = useTranslation('sync');
  return (
    <View testID="SyncHistory">
      <MenuGroup title={t('log.history')}>
        {entries.map(({ entryId, timestamp, trigger, outcome }) => (
          <MenuRowContent
            key={entryId}
            {...getAppearance(outcome)}
            label={describeSyncOutcome(i18n, outcome)}
            description={`${formatTimestamp(timestamp)} · ${t(`triggers.${trigger}`)}`}
          />
        ))}
      </MenuGroup>
    </View>
  );
}
