import type { ScreenMap } from '../routes';

export type SyncRoutes = {
  CompanyPicker: undefined;
  SyncLog: undefined;
};

export const syncScreens: ScreenMap = {};
