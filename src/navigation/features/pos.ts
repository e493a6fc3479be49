import { PosBillFormScreen } from '../../screens/pos/PosBillFormScreen';
import { PosBillScreen } from '../../screens/pos/PosBillScreen';
import { PosBillsScreen } from '../../screens/pos/PosBillsScreen';
import type { ScreenMap } from '../routes';

export type PosRoutes = {
  PosBills: undefined;
  PosBillForm: { billId?: number };
  PosBill: { billId: number };
};

export const posScreens: ScreenMap = {
  PosBills: PosBillsScreen,
  PosBillForm: PosBillFormScreen,
  PosBill: PosBillScreen,
};
