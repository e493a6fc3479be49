import type { LedgerMasterFilter } from '../../database/books/masterQueries';
import { formatPercent } from '../../documents/printFormats';
import type { ReportTable } from '../../documents/reportTable';
import type { CompanyContext } from '../companyContext';
import { formatMobileNumbers } from '../contacts/mobileNumberFormat';
import { createSearchSubtitles } from '../reports/subtitles';
import { createColumns } from '../reports/tableCells';
import { getAllItems } from './itemMasters';
import { getAllLedgers } from './ledgerMasters';

const LEDGER_TEXT_FIELDS = [
  'name',
  'group',
  'mobile',
  'gstin',
  'state',
] as const;
const ITEM_TEXT_FIELDS = ['name', 'stockGroup', 'hsn', 'gstRate'] as const;

export async function getLedgerMasterTable(
  company: CompanyContext,
  filter: LedgerMasterFilter,
): Promise<ReportTable> {
  const { i18n } = company.account.runtime;
  const ledgers = await getAllLedgers(company, filter);
  return {
    title: filter.withoutMobileOnly
      ? i18n.t('masters:withoutMobileTitle')
      : i18n.t('masters:kinds.ledgers'),
    subtitles: createSearchSubtitles(i18n, filter.searchText),
    columns: createColumns(
      LEDGER_TEXT_FIELDS.map(field => i18n.t(`masters:fields.${field}`)),
      [i18n.t('columns.openingBalance')],
    ),
    rows: ledgers.map(ledger => ({
      cells: [
        ledger.name,
        ledger.groupName,
        formatMobileNumbers(ledger.mobileNumbers),
        ledger.gstin,
        ledger.state,
        { kind: 'balance', value: ledger.openingBalance },
      ],
    })),
    totalRows: [],
  };
}

export async function getItemMasterTable(
  company: CompanyContext,
  searchText: string,
): Promise<ReportTable> {
  const { i18n } = company.account.runtime;
  const items = await getAllItems(company, searchText);
  return {
    title: i18n.t('masters:kinds.items'),
    subtitles: createSearchSubtitles(i18n, searchText),
    columns: createColumns(
      ITEM_TEXT_FIELDS.map(field => i18n.t(`masters:fields.${field}`)),
      [
        i18n.t('masters:fields.openingQuantity'),
        i18n.t('masters:fields.openingValue'),
      ],
    ),
    rows: items.map(item => ({
      cells: [
        item.name,
        item.groupName,
        item.hsn,
        formatPercent(item.gstRate),
        { kind: 'quantity', value: item.openingQuantity, unit: item.unit },
        { kind: 'amount', value: item.openingValue },
      ],
    })),
    totalRows: [],
  };
}
