import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRowContent } from '../common/MenuRowContent';

const FEATURES = [
  { name: 'reports', icon: ChartColumn, tone: 'primary' },
  { name: 'sharing', icon: MessageCircle, tone: 'success' },
  { name: 'privacy', icon: ShieldCheck, tone: 'warning' },
] as const;

export function LoginIntroduction(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <View style={styles.introduction}>
      <View style={styles.brand}>
        <Logo size={80} />
        <AppText role="heading" variant="display">
          {t('common:appName')}
        </AppText>
        <AppText color="secondaryText">{t('login.tagline')}</AppText>
      </View>
      <MenuGroup>
        {FEATURES.map(({ name, icon, tone }) => (
          <MenuRowContent
            key={name}
            icon={icon}
            tone={tone}
            label={t(`login.features.${name}.label`)}
            description={t(`login.features.${name}.description`)}
          />
        ))}
      </MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.large,
  },
  brand: { alignItems: 'center', gap: spacing.tiny },
});
