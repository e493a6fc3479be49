import { QUANTITY_SCALE, type Quantity } from '@lekhapal/workbook';
import { groupDigits } from './money';

/** `1,250 Nos` or `-2.5 Kg` */
export function formatQuantity(
  quantity: Quantity,
  unit?: string | null,
): string {
  const text = String(quantity / QUANTITY_SCALE).replace(/\d+/, groupDigits);
  return unit ? `${text} ${unit}` : text;
}
