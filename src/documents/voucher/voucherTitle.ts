import type { Company, VoucherType } from '@lekhapal/workbook';
import type { PrintContext } from '../printContext';

interface TitledVoucher {
  type: VoucherType;
  typeName?: string | null;
}

/** `name` starts a file name, and `title` heads the page. */
const VOUCHER_NAMES: Record<VoucherType, { name: string; title: string }> = {
  sales: { name: 'Invoice', title: 'Sales Voucher' },
  purchase: { name: 'Purchase', title: 'Purchase Voucher' },
  creditNote: { name: 'Credit Note', title: 'Credit Note' },
  debitNote: { name: 'Debit Note', title: 'Debit Note' },
  receipt: { name: 'Receipt', title: 'Receipt Voucher' },
  payment: { name: 'Payment', title: 'Payment Voucher' },
  journal: { name: 'Journal', title: 'Journal Voucher' },
  contra: { name: 'Contra', title: 'Contra Voucher' },
  stock: { name: 'Stock Voucher', title: 'Stock Voucher' },
};

/** Only Tally's type name tells a delivery note from a stock journal. */
export function getVoucherNames({ type, typeName }: TitledVoucher): {
  name: string;
  title: string;
} {
  return type === 'stock' && typeName
    ? { name: typeName, title: typeName }
    : VOUCHER_NAMES[type];
}

/** Only a company with a GSTIN can issue a tax invoice. */
export function getStandardSalesTitle(company: Company): string {
  return company.gstin ? 'Tax Invoice' : 'Invoice';
}

/** One party's extract of a sales voucher is not an invoice. */
export function getVoucherTitle(
  { company, config }: PrintContext,
  voucher: TitledVoucher & { isExtract?: boolean },
): string {
  return voucher.type === 'sales' && !voucher.isExtract
    ? config.title || getStandardSalesTitle(company)
    : getVoucherNames(voucher).title;
}
