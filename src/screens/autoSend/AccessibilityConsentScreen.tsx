import Accessibility from 'lucide-react-native/icons/accessibility';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroSection } from '../../components/bot/HeroSection';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRowContent } from '../../components/common/MenuRowContent';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useDeviceAction } from '../../hooks/bot/useDeviceAction';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { updateBotConfig } from '../../services/bot/botConfig';

const DISCLOSURES = [
  { name: 'title', icon: Eye },
  { name: 'send', icon: Send },
  { name: 'foreground', icon: Smartphone },
  { name: 'packageName', icon: Layers },
  { name: 'privacy', icon: ShieldCheck },
] as const;

/** The disclosure that Google Play requires before the link to accessibility settings. Back declines. */
export function AccessibilityConsentScreen({
  route,
  navigation,
}: ScreenProps<'AccessibilityConsent'>): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const accept = useDeviceAction(async () => {
    const { permissions } = account.runtime.dependencies;
    if (route.params.enablesAutoSend) {
      await updateBotConfig(account, { isAutoSendEnabled: true });
    }
    if (!(await permissions.getStatus()).isAccessibilityEnabled) {
      await permissions.openSettings('accessibility');
    }
    navigation.goBack();
  });
  return (
    <Screen
      title={t('consent.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('consent.decline')}
            onPress={navigation.goBack}
          />
          <Button
            label={t('consent.accept')}
            isLoading={accept.isRunning}
            onPress={accept.run}
          />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <MenuGroup>
          <HeroSection
            icon={Accessibility}
            title={t('consent.heading')}
            description={t('consent.introduction')}
          />
          {DISCLOSURES.map(({ name, icon }) => (
            <MenuRowContent
              key={name}
              icon={icon}
              label={t(`consent.disclosures.${name}.label`)}
              description={t(`consent.disclosures.${name}.description`)}
            />
          ))}
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
