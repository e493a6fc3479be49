import { getDate } from '../xml/dates';
import {
  findDescendants,
  getAttribute,
  getFlag,
  getText,
  type XmlElement,
} from '../xml/element';
import { getNumber } from '../xml/numbers';
import { getPostalAddress } from './ledgerDetails';
import type { CompanyRecord } from './types';

/** The footer of a manual export lists the company and each company that it imported data from. */
function parseExportFooter(element: XmlElement): CompanyRecord[] {
  return findDescendants(element, 'REMOTECMPINFO.LIST').flatMap(row => {
    const name = getText(row, 'REMOTECMPNAME');
    return name
      ? [
          {
            name,
            guid: getText(row, 'NAME'),
            state: getText(row, 'REMOTECMPSTATE'),
          },
        ]
      : [];
  });
}

/** Returns the companies that a `COMPANY` element describes. */
export function parseCompanies(element: XmlElement): CompanyRecord[] {
  const name = getAttribute(element, 'NAME') ?? getText(element, 'NAME');
  if (!name) {
    return parseExportFooter(element);
  }
  const company: CompanyRecord = {
    name,
    guid: getText(element, 'GUID'),
    financialYearStart: getDate(element, 'STARTINGFROM'),
    booksFrom: getDate(element, 'BOOKSFROM'),
    lastVoucherDate: getDate(element, 'LASTVOUCHERDATE'),
    // A company that keeps no inventory values its stock through ledgers, whatever ISINTEGRATED says.
    isInventoryIntegrated:
      getFlag(element, 'ISINVENTORYON') === false
        ? false
        : getFlag(element, 'ISINTEGRATED'),
    voucherAlterId: getNumber(element, 'ALTVCHID'),
    masterAlterId: getNumber(element, 'ALTMSTID'),
    address: getPostalAddress(element),
    state: getText(element, 'STATENAME'),
    gstin: getText(element, 'GSTREGISTRATIONNUMBER'),
    pan: getText(element, 'INCOMETAXNUMBER'),
    email: getText(element, 'EMAIL'),
    phone: getText(element, 'PHONENUMBER', 'MOBILENO'),
  };
  return [company];
}

/** Returns the company's GSTIN from a `TAXUNIT` element, which is one tax registration. */
export function getRegistrationGstin(element: XmlElement): string | undefined {
  return getText(element, 'GSTREGNUMBER');
}
