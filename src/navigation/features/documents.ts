import type { ScreenMap } from '../routes';

export type DocumentsRoutes = {
  Voucher: {
    voucherId: string;
    /** The ledger whose report opened the voucher. */ ledgerId?: string;
  };
  PrintConfig: undefined;
};

export const documentsScreens: ScreenMap = {};
