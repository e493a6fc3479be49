import type { ScreenMap } from '../routes';

export type PosRoutes = {
  PosBills: undefined;
  PosBillForm: { billId?: number };
  PosBill: { billId: number };
};

export const posScreens: ScreenMap = {};
