import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBotConfigUpdate } from '../../hooks/bot/useBotConfigUpdate';
import type { BotOverview } from '../../hooks/bot/useBotOverview';
import {
  useDeviceAction,
  useSystemSettingsOpener,
} from '../../hooks/bot/useDeviceAction';
import { useDependencies } from '../../hooks/useRuntime';
import { SetupStep } from '../bot/SetupStep';
import { Banner } from '../common/Banner';
import { MenuGroup } from '../common/MenuGroup';
import { MenuSwitch } from '../common/MenuSwitch';

export function BubbleSettingsCard({
  config: { isBubbleEnabled },
  device,
}: BotOverview): ReactElement {
  const { t } = useTranslation('bot');
  const { bubble } = useDependencies();
  const updateConfig = useBotConfigUpdate();
  const openSettings = useSystemSettingsOpener();
  const setManualMode = useDeviceAction((isRunning: boolean) =>
    isRunning ? bubble.startManualMode() : bubble.stopManualMode(),
  );
  const needsManualMode =
    isBubbleEnabled && device.canDrawOverlays && !device.isAccessibilityEnabled;
  return (
    <>
      {isBubbleEnabled && !device.canDrawOverlays && (
        <Banner tone="warning" message={t('bubble.needsOverlay')} />
      )}
      <MenuGroup>
        <MenuSwitch
          icon={MessageCircle}
          label={t('bubble.switch')}
          description={t('bubble.description')}
          value={isBubbleEnabled}
          onChange={value => updateConfig({ isBubbleEnabled: value })}
        />
        <SetupStep
          icon={Layers}
          name="overlay"
          isDone={device.canDrawOverlays}
          onPress={() => openSettings('overlay')}
        />
        {(needsManualMode || device.isManualBubbleRunning) && (
          <MenuSwitch
            icon={Play}
            label={t('bubble.manual')}
            description={t('bubble.manualDescription')}
            value={device.isManualBubbleRunning}
            onChange={setManualMode.run}
          />
        )}
      </MenuGroup>
    </>
  );
}
