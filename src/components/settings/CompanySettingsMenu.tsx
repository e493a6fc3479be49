import Bot from 'lucide-react-native/icons/bot';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import BookUser from 'lucide-react-native/icons/book-user';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { MessagingAppSetting } from '../sharing/MessagingAppSetting';

const ROUTE_ICONS = {
  CompanyPicker: Building,
  SyncLog: RefreshCw,
  Masters: BookUser,
  AgeingSlabs: CalendarClock,
  PrintConfig: Printer,
  BotSettings: Bot,
  AutoSendSettings: Send,
};

function RouteLink({
  route,
}: {
  route: keyof typeof ROUTE_ICONS;
}): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <MenuLink
      icon={ROUTE_ICONS[route]}
      label={t(`links.${route}.label`)}
      description={t(`links.${route}.description`)}
      onPress={() =>
        route === 'Masters'
          ? navigation.push(route, {})
          : navigation.push(route)
      }
    />
  );
}

export function CompanySettingsMenu(): ReactElement {
  const { t } = useTranslation('settings');
  const { isDemo } = useAccount();
  return (
    <>
      <MenuGroup title={t('groups.company')}>
        {!isDemo && <RouteLink route="CompanyPicker" />}
        <RouteLink route="SyncLog" />
        <RouteLink route="Masters" />
      </MenuGroup>
      <MenuGroup title={t('groups.reports')}>
        <RouteLink route="AgeingSlabs" />
        <RouteLink route="PrintConfig" />
      </MenuGroup>
      <MenuGroup title={t('groups.messaging')}>
        <RouteLink route="BotSettings" />
        <RouteLink route="AutoSendSettings" />
      </MenuGroup>
      <MessagingAppSetting />
    </>
  );
}
