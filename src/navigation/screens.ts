import { booksScreens } from './features/books';
import { botScreens } from './features/bot';
import { documentsScreens } from './features/documents';
import { financialScreens } from './features/financial';
import { partiesScreens } from './features/parties';
import { posScreens } from './features/pos';
import { settingsScreens } from './features/settings';
import { syncScreens } from './features/sync';
import type { ScreenMap } from './routes';
import { LoginScreen } from '../screens/auth/LoginScreen';

export const SCREENS: ScreenMap = {
  Login: LoginScreen,
  ...booksScreens,
  ...botScreens,
  ...documentsScreens,
  ...financialScreens,
  ...partiesScreens,
  ...posScreens,
  ...settingsScreens,
  ...syncScreens,
};
