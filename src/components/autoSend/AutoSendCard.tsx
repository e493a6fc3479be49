import Accessibility from 'lucide-react-native/icons/accessibility';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBotConfigUpdate } from '../../hooks/bot/useBotConfigUpdate';
import type { BotOverview } from '../../hooks/bot/useBotOverview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SetupStep } from '../bot/SetupStep';
import { Banner } from '../common/Banner';
import { MenuGroup } from '../common/MenuGroup';
import { MenuSwitch } from '../common/MenuSwitch';

/** Both the switch and the link to the system's settings lead through the consent screen. */
export function AutoSendCard({ config, device }: BotOverview): ReactElement {
  const { t } = useTranslation('bot');
  const navigation = useAppNavigation();
  const updateConfig = useBotConfigUpdate();
  return (
    <>
      {config.isAutoSendEnabled && !device.isAccessibilityEnabled && (
        <Banner tone="warning" message={t('autoSend.needsAccessibility')} />
      )}
      <MenuGroup>
        <MenuSwitch
          icon={Send}
          label={t('autoSend.switch')}
          description={t('autoSend.description')}
          value={config.isAutoSendEnabled}
          onChange={isEnabled =>
            isEnabled
              ? navigation.push('AccessibilityConsent', {
                  enablesAutoSend: true,
                })
              : updateConfig({ isAutoSendEnabled: false })
          }
        />
        <SetupStep
          icon={Accessibility}
          name="accessibility"
          isDone={device.isAccessibilityEnabled}
          onPress={() =>
            navigation.push('AccessibilityConsent', { enablesAutoSend: false })
          }
        />
      </MenuGroup>
    </>
  );
}
