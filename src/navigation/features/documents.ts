import { PartyDocumentsScreen } from '../../screens/documents/PartyDocumentsScreen';
import { PrintConfigScreen } from '../../screens/documents/PrintConfigScreen';
import { VoucherScreen } from '../../screens/vouchers/VoucherScreen';
import type { PartyReportRequest } from '../../services/documents/documentRequest';
import type { ScreenMap } from '../routes';

export type DocumentsRoutes = {
  Voucher: {
    voucherId: string;
    /** The ledger whose report opened the voucher. */
    ledgerId?: string;
  };
  PartyDocuments: { request: PartyReportRequest };
  PrintConfig: undefined;
};

export const documentsScreens: ScreenMap = {
  Voucher: VoucherScreen,
  PartyDocuments: PartyDocumentsScreen,
  PrintConfig: PrintConfigScreen,
};
