import { formatTallyDate } from '../../exporter/src/xml/dates';
import { PERIOD_ECHO_TAGS } from '../../exporter/src/tally/requestXml';
import { getFinancialYear, type Period } from '../../src/accounting/periods';
import type { FakeCompany } from './fakeCompany';
import { getLastVoucherDate, MASTER_BUILDERS } from './masterObjects';
import type { TallyRequest } from './tallyRequest';
import { renderObject, type TallyFields } from './tallyXml';
import { createVoucherBuilder } from './voucherObjects';

/** Tally sends these whether or not they are fetched. */
const UNREQUESTED_TAGS = [
  'NAME',
  'RESERVEDNAME',
  'PARENTSTRUCTURE',
  ...Object.values(PERIOD_ECHO_TAGS),
];

/** Renders one object when it is sent, so that a large response is never in memory. */
export type ObjectRenderer = () => string;

export function renderFetchedObject(
  { type, tags }: TallyRequest,
  fields: TallyFields,
): string {
  const fetchedEntries = Object.entries(fields).filter(
    ([tag]) => tags.includes(tag) || UNREQUESTED_TAGS.includes(tag),
  );
  return renderObject(type.toUpperCase(), Object.fromEntries(fetchedEntries));
}

/** Without valid dates, Tally silently answers for the year on its screen. */
function resolvePeriod({ books }: FakeCompany, request: TallyRequest): Period {
  return (
    request.period ??
    getFinancialYear(getLastVoucherDate(books), books.company.fyStart)
  );
}

function listVouchers(
  company: FakeCompany,
  request: TallyRequest,
  unusedFieldCount: number,
): ObjectRenderer[] {
  const period = resolvePeriod(company, request);
  const buildVoucher = createVoucherBuilder(
    company,
    request.tags.includes('ALLLEDGERENTRIES'),
    unusedFieldCount,
  );
  return company.books.vouchers
    .filter(({ date }) =>
      [period, request.filterPeriod ?? period].every(
        ({ from, to }) => date >= from && date <= to,
      ),
    )
    .map(voucher => () => renderFetchedObject(request, buildVoucher(voucher)));
}

function listMasters(
  company: FakeCompany,
  request: TallyRequest,
): ObjectRenderer[] {
  const period = resolvePeriod(company, request);
  const echoedPeriod = {
    [PERIOD_ECHO_TAGS.from]: formatTallyDate(period.from),
    [PERIOD_ECHO_TAGS.to]: formatTallyDate(period.to),
  };
  return (MASTER_BUILDERS[request.type]?.(company, period) ?? [])
    .filter(
      master =>
        !request.excludedCostingMethod ||
        master.COSTINGMETHOD !== request.excludedCostingMethod,
    )
    .map(
      master => () =>
        renderFetchedObject(request, { ...master, ...echoedPeriod }),
    );
}

export function listCompanyObjects(
  company: FakeCompany,
  request: TallyRequest,
  unusedFieldCount: number,
): ObjectRenderer[] {
  return request.type === 'Voucher'
    ? listVouchers(company, request, unusedFieldCount)
    : listMasters(company, request);
}
