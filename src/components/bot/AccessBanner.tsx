import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemSettingsOpener } from '../../hooks/bot/useDeviceAction';
import { Banner } from '../common/Banner';
import { STATE_APPEARANCE } from './stateAppearance';

export function AccessBanner(): ReactElement {
  const { t } = useTranslation('bot');
  const openSettings = useSystemSettingsOpener();
  const { icon, tone } = STATE_APPEARANCE.accessMissing;
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={t('banner')}
      message={t('states.accessMissing.description')}
      action={{
        label: t('setup.steps.access.action'),
        onPress: () => openSettings('notificationAccess'),
      }}
    />
  );
}
