import { CompanyPickerScreen } from '../../screens/companies/CompanyPickerScreen';
import { SyncLogScreen } from '../../screens/sync/SyncLogScreen';
import type { ScreenMap } from '../routes';

export type SyncRoutes = {
  CompanyPicker: undefined;
  SyncLog: undefined;
};

export const syncScreens: ScreenMap = {
  CompanyPicker: CompanyPickerScreen,
  SyncLog: SyncLogScreen,
};
