import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, getLocalDate } from '../../accounting/dates';
import { useLicenceCheck } from '../../hooks/auth/useLicenceCheck';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { LicenceStatus } from '../../services/licence/licenceStatus';
import { openUpgradeChat } from '../../services/licence/upgradeChat';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { LabelledValue } from '../common/LabelledValue';
import { getLicenceTone } from './licenceTone';

interface LicenceCardProps {
  status: LicenceStatus;
  email: string;
}

export function LicenceCard({ status, email }: LicenceCardProps): ReactElement {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const upgrade = useAction(() => openUpgradeChat(runtime, email));
  const licenceCheck = useLicenceCheck();
  const { state, isActive, remainingDayCount } = status;
  const tone = getLicenceTone(status);
  const isTrial = state === 'trial' || state === 'trialEnded';
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile
          icon={state === 'paid' ? BadgeCheck : Hourglass}
          tone={tone}
          size={48}
        />
        <View style={styles.title}>
          <AppText role="heading" variant="heading">
            {t(`licence.titles.${state}`)}
          </AppText>
          {isActive && (
            <Badge
              tone={tone}
              label={t('licence.daysLeft', { count: remainingDayCount })}
            />
          )}
        </View>
      </View>
      <Divider />
      <LabelledValue
        label={t(`licence.endLabels.${state}`)}
        value={formatDate(getLocalDate(status.endTimestamp))}
      />
      <AppText color="secondaryText">
        {t(isActive ? 'licence.activeHint' : 'licence.endedHint')}
      </AppText>
      <Button
        icon={MessageCircle}
        label={t(isTrial ? 'licence.upgrade' : 'licence.renew')}
        onPress={upgrade.run}
      />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('licence.check')}
        isLoading={licenceCheck.isRunning}
        onPress={licenceCheck.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1, gap: spacing.tiny },
});
