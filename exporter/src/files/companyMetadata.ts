import { ExportError } from '../exportError';
import { getRegistrationGstin, parseCompanies } from '../records/company';
import { omitEmptyFields } from '../records/emptyValues';
import { getNameKey } from '../records/masters';
import type { CompanyRecord } from '../records/types';
import type { ElementHandlers } from '../xml/readElements';

/** What a set of XML files says about its company. */
export interface CompanyMetadata {
  /** The names in the headers of manual exports. */
  currentNames: Set<string>;
  companies: CompanyRecord[];
  gstin?: string;
}

export function createCompanyHandlers(
  metadata: CompanyMetadata,
): ElementHandlers {
  return {
    SVCURRENTCOMPANY: element => metadata.currentNames.add(element.text),
    COMPANY: element => metadata.companies.push(...parseCompanies(element)),
    TAXUNIT: element => {
      metadata.gstin ??= getRegistrationGstin(element);
    },
  };
}

/** `requestedName` picks among the companies of the files or, if they have just one, renames it. */
export function resolveCompany(
  { currentNames, companies, gstin }: CompanyMetadata,
  requestedName: string | undefined,
  reportWarning: (message: string) => void,
): CompanyRecord {
  const names =
    currentNames.size > 0
      ? [...currentNames]
      : [...new Set(companies.map(company => company.name))];
  const nameInFiles = names.length === 1 ? names[0] : requestedName;
  if (!nameInFiles) {
    throw new ExportError(
      'usage',
      names.length === 0
        ? 'The files do not name their company. Give its name with --company.'
        : `The files name several companies (${names.join('; ')}). Export each company by itself. If the files are one company's books, give its name with --company.`,
    );
  }
  if (currentNames.size > 1) {
    reportWarning(
      `The files come from companies with different names (${names.join('; ')}) and were merged.`,
    );
  }
  const details = companies
    .filter(company => getNameKey(company.name) === getNameKey(nameInFiles))
    .reduce(
      (merged, company) => ({ ...merged, ...omitEmptyFields(company) }),
      {},
    );
  return { gstin, ...details, name: requestedName ?? nameInFiles };
}
