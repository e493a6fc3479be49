const INDIAN_NUMBER = /^\+91(\d{5})(\d{5})$/;

/** `98765 43210` for an Indian E.164 number. Any other number keeps its country code. */
export function formatMobileNumber(mobileNumber: string): string {
  return mobileNumber.replace(INDIAN_NUMBER, '$1 $2');
}

export function formatMobileNumbers(mobileNumbers: readonly string[]): string {
  return mobileNumbers.map(formatMobileNumber).join(', ');
}

/** Returns the digits that `parseTypedMobileNumber` converts back to the E.164 `mobileNumber`. */
export function getTypedDigits(mobileNumber: string): string {
  return formatMobileNumber(mobileNumber).replace(/\D/g, '');
}
