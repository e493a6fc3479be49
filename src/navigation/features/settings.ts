import { AccountScreen } from '../../screens/auth/AccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../routes';

export type SettingsRoutes = {
  Settings: undefined;
  Account: undefined;
};

export const settingsScreens: ScreenMap = {
  Settings: SettingsScreen,
  Account: AccountScreen,
};
