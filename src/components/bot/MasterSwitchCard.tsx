import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBotConfigUpdate } from '../../hooks/bot/useBotConfigUpdate';
import type { BotOverview } from '../../hooks/bot/useBotOverview';
import { useSystemSettingsOpener } from '../../hooks/bot/useDeviceAction';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import { enableBot } from '../../services/bot/botConfig';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MenuGroup } from '../common/MenuGroup';
import { MenuSwitch } from '../common/MenuSwitch';
import { HeroSection } from './HeroSection';
import { STATE_APPEARANCE } from './stateAppearance';

export function MasterSwitchCard({ state, config }: BotOverview): ReactElement {
  const { t } = useTranslation('bot');
  const { account, companyId } = useCompany();
  const updateConfig = useBotConfigUpdate();
  const openSettings = useSystemSettingsOpener();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const enable = useAction(async () => {
    await enableBot(account, companyId);
    setIsNoticeOpen(false);
    await account.runtime.dependencies.notifications.requestPermission();
  });

  function handleChange(isEnabled: boolean): void {
    if (!isEnabled) {
      updateConfig({ isEnabled });
    } else if (config.hasAcceptedNotice) {
      enable.run();
    } else {
      setIsNoticeOpen(true);
    }
  }

  const { icon, tone } = STATE_APPEARANCE[state];
  return (
    <>
      <MenuGroup>
        <HeroSection
          icon={icon}
          tone={tone}
          title={t(`states.${state}.title`)}
          description={t(`states.${state}.description`)}
        >
          {state === 'accessMissing' && (
            <Button
              label={t('setup.openAccessSettings')}
              onPress={() => openSettings('notificationAccess')}
            />
          )}
        </HeroSection>
        <MenuSwitch
          label={t('masterSwitch')}
          value={config.isEnabled}
          onChange={handleChange}
        />
      </MenuGroup>
      {isNoticeOpen && (
        <BottomSheet
          title={t('notice.title')}
          onClose={() => setIsNoticeOpen(false)}
        >
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('notice.termsTitle')}
            message={t('notice.terms')}
          />
          <AppText>{t('notice.limits')}</AppText>
          <AppText>{t('notice.privacy')}</AppText>
          <Button
            label={t('notice.accept')}
            isLoading={enable.isRunning}
            onPress={enable.run}
          />
        </BottomSheet>
      )}
    </>
  );
}
