import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

export function AboutFooter(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <View style={styles.footer}>
      <Logo size={40} />
      <AppText variant="label">{t('version', { version })}</AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('notAffiliated')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.small, padding: spacing.large },
});
