import type { Company } from '@lekhapal/workbook';
import { type Control, useWatch } from 'react-hook-form';
import {
  type BillAmounts,
  getBillAmounts,
  getTaxMode,
} from '../../accounting/pos/billAmounts';
import type { BillDetails } from '../../accounting/pos/billDetails';

/** Returns the amounts for the form's current values. */
export function useBillAmounts(
  control: Control<BillDetails>,
  seller: Company,
): BillAmounts {
  const [lines, ratesIncludeTax, party] = useWatch({
    control,
    name: ['lines', 'ratesIncludeTax', 'party'],
  });
  return getBillAmounts({ lines, ratesIncludeTax }, getTaxMode(seller, party));
}
