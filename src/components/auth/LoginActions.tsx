import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDemoEntry } from '../../hooks/auth/useDemoEntry';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { TRIAL_DAY_COUNT } from '../../services/licence/licenceStatus';
import { describeSyncFailure } from '../../services/sync/describeSyncFailure';
import type { SyncFailure } from '../../services/sync/syncFailure';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

function DemoFailureBanner({
  failure,
}: {
  failure: SyncFailure;
}): ReactElement {
  const { i18n } = useTranslation();
  const { title, advice, details } = describeSyncFailure(i18n, failure);
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={title}
      message={details[0] ?? advice}
    />
  );
}

export function LoginActions(): ReactElement {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const demo = useDemoEntry();
  return (
    <View aria-live="polite" style={styles.actions}>
      {signIn.failure && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t(`login.failures.${signIn.failure}`)}
        />
      )}
      {demo.failure && <DemoFailureBanner failure={demo.failure} />}
      <Button
        icon={LogIn}
        label={t('login.signIn')}
        isLoading={signIn.isRunning}
        isDisabled={demo.isRunning}
        onPress={signIn.run}
      />
      <Button
        variant="secondary"
        icon={Play}
        label={t('login.tryDemo')}
        isLoading={demo.isRunning}
        isDisabled={signIn.isRunning}
        onPress={demo.run}
      />
      {demo.isRunning ? (
        <ProgressBar label={t('login.loadingDemo')} fraction={demo.progress} />
      ) : (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('login.terms', { dayCount: TRIAL_DAY_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.medium, padding: spacing.large },
});
