import type { ScreenMap } from '../routes';

export type SettingsRoutes = {
  Settings: undefined;
  Account: undefined;
};

export const settingsScreens: ScreenMap = {};
