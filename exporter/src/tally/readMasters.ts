import { getRegistrationGstin } from '../records/company';
import { createMasterHandlers, createMasterRecords } from '../records/masters';
import type { MasterRecords } from '../records/types';
import { IncompleteResponseError, requestCollection } from './client';
import { MASTER_COLLECTIONS, TAX_UNIT_COLLECTION } from './collections';
import { type CompanySession, requestMasters } from './companySession';
import { listFinancialYears } from './periods';

async function countObjects(
  { connection, company }: CompanySession,
  type: string,
): Promise<number> {
  let objectCount = 0;
  await requestCollection(
    connection,
    { type, fields: ['NAME'], companyName: company.name },
    () => {
      objectCount += 1;
    },
  );
  return objectCount;
}

/** Reads every master, and checks each list against a separate count because a truncated one looks complete. */
export async function readMasters(
  session: CompanySession,
): Promise<MasterRecords> {
  const masters = createMasterRecords();
  const handlers = createMasterHandlers(masters);
  // OPENINGBALANCE is the opening of the requested period.
  const [firstYear] = listFinancialYears(session, session.booksFrom);
  for (const kind of Object.keys(masters) as (keyof MasterRecords)[]) {
    const collection = MASTER_COLLECTIONS[kind];
    await requestMasters(
      session,
      collection,
      firstYear,
      handlers[collection.type.toUpperCase()],
    );
    if (
      masters[kind].length !== (await countObjects(session, collection.type))
    ) {
      throw new IncompleteResponseError(`${collection.type} masters`);
    }
  }
  return masters;
}

/** TallyPrime keeps the company's GSTIN in a separate tax registration. */
export async function readCompanyGstin({
  connection,
  company,
}: CompanySession): Promise<string | undefined> {
  let gstin: string | undefined;
  await requestCollection(
    connection,
    { ...TAX_UNIT_COLLECTION, companyName: company.name },
    element => {
      gstin ??= getRegistrationGstin(element);
    },
  );
  return gstin;
}
