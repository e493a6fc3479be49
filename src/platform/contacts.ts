/**
 * The address book. Every result is empty without the contacts permission. Numbers are returned
 * as the owner saved them, so one number can appear in several formats.
 */
export interface Contacts {
  getNumbers(contactUri: string): Promise<string[]>;
  /** Returns the names of the contacts that have the E.164 `mobileNumber`. */
  findNamesByNumber(mobileNumber: string): Promise<string[]>;
  /** Returns the numbers of all contacts whose whole name is `name`, ignoring ASCII case. */
  findNumbersByName(name: string): Promise<string[]>;
}
