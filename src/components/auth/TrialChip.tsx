import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLicenceStatus } from '../../hooks/auth/useLicenceStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BadgeButton } from '../common/BadgeButton';
import { getLicenceTone } from './licenceTone';

/** Opens Account. Hidden in the demo, and for a paid licence until it is about to end. */
export function TrialChip(): ReactElement | null {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const status = useLicenceStatus().data;
  if (!status || (status.state === 'paid' && !status.isEndingSoon)) {
    return null;
  }
  return (
    <BadgeButton
      icon={Hourglass}
      tone={getLicenceTone(status)}
      label={t(`licence.summaries.${status.state}`, {
        count: status.remainingDayCount,
      })}
      onPress={() => navigation.push('Account')}
    />
  );
}
