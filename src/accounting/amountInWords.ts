import type { Paise } from '@lekhapal/workbook';
import { toWords } from 'to-words/en-IN';
import { PAISE_PER_RUPEE } from './money';

const CRORE = 10_000_000;

/** Counts in crores at any size, as Tally does; the library switches to arab and kharab. */
function convertToWords(value: number): string {
  if (value < CRORE) {
    return toWords(value);
  }
  const crores = `${convertToWords(Math.floor(value / CRORE))} Crore`;
  return value % CRORE === 0 ? crores : `${crores} ${toWords(value % CRORE)}`;
}

/** `INR One Lakh Eighteen and Twenty paise Only` */
export function formatAmountInWords(amount: Paise): string {
  const rupees = Math.floor(Math.abs(amount) / PAISE_PER_RUPEE);
  const paise = Math.abs(amount) % PAISE_PER_RUPEE;
  const parts: string[] = [];
  if (rupees > 0 || paise === 0) {
    parts.push(convertToWords(rupees));
  }
  if (paise > 0) {
    parts.push(`${convertToWords(paise)} paise`);
  }
  return `INR ${amount < 0 ? 'Minus ' : ''}${parts.join(' and ')} Only`;
}
