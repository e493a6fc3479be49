const DIGIT_COUNT_WIDTH = 2;

function prefixDigitCount(_match: string, digits: string): string {
  return String(digits.length).padStart(DIGIT_COUNT_WIDTH, '0') + digits;
}

/**
 * Returns a sort key whose text order is the natural order of voucher numbers: `INV-2` before
 * `INV-10`. Case and leading zeros are ignored.
 */
export function getNumberOrder(voucherNumber: string): string {
  return voucherNumber.toLowerCase().replace(/0*(\d+)/g, prefixDigitCount);
}
