import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import BookUser from 'lucide-react-native/icons/book-user';
import Clock from 'lucide-react-native/icons/clock';
import Plug from 'lucide-react-native/icons/plug';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../accounting/dates';
import {
  useDeviceAction,
  useSystemSettingsOpener,
} from '../../hooks/bot/useDeviceAction';
import { showInfoToast } from '../../hooks/toasts';
import { useDependencies } from '../../hooks/useRuntime';
import type { DeviceStatus } from '../../services/bot/botState';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { MenuRowContent } from '../common/MenuRowContent';
import { SetupStep } from './SetupStep';

/** Access, connection and last message are separate rows, because phones kill a listener that has access. */
export function PermissionChecklist({
  device,
}: {
  device: DeviceStatus;
}): ReactElement {
  const { t } = useTranslation('bot');
  const { incomingMessages, permissions } = useDependencies();
  const openSettings = useSystemSettingsOpener();
  const reconnect = useDeviceAction(() =>
    device.hasNotificationAccess
      ? incomingMessages.rebindListener()
      : permissions.openSettings('notificationAccess'),
  );
  const requestContacts = useDeviceAction(async () => {
    if (!(await permissions.requestContactsPermission())) {
      showInfoToast(t('setup.contactsDenied'));
    }
  });
  const { lastMessageTimestamp } = device;
  return (
    <MenuGroup title={t('setup.title')}>
      <SetupStep
        icon={Bell}
        name="access"
        isDone={device.hasNotificationAccess}
        onPress={() => openSettings('notificationAccess')}
      />
      <SetupStep
        icon={Plug}
        name="listener"
        isDone={device.hasNotificationAccess && device.isConnected}
        onPress={reconnect.run}
      />
      <MenuRowContent
        icon={Clock}
        tone="neutral"
        label={t('setup.lastMessage')}
        description={
          lastMessageTimestamp === null
            ? t('setup.noMessage')
            : formatTimestamp(lastMessageTimestamp)
        }
      />
      <SetupStep
        icon={BatteryCharging}
        name="battery"
        isDone={device.isBatteryUnrestricted}
        onPress={() => openSettings('battery')}
      />
      <MenuLink
        icon={Power}
        label={t('setup.autostart')}
        description={t('setup.autostartDescription')}
        onPress={() => openSettings('autostart')}
      />
      <SetupStep
        icon={BookUser}
        name="contacts"
        isDone={device.canReadContacts}
        onPress={requestContacts.run}
      />
    </MenuGroup>
  );
}
