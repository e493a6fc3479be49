import type { VoucherType } from '@lekhapal/workbook';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPartyRole } from '../../accounting/ledgerRoles';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { VoucherTypeChip } from '../../components/common/VoucherTypeChip';
import { PartyBanner } from '../../components/contacts/PartyBanner';
import { OpenBillsChip } from '../../components/financial/OpenBillsChip';
import { StatementList } from '../../components/financial/StatementList';
import { MissingMaster } from '../../components/masters/MissingMaster';
import { PartyDocumentActions } from '../../components/sharing/PartyDocumentActions';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import type { ReportTable } from '../../documents/reportTable';
import { useCompany } from '../../hooks/useCompany';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { requireFound } from '../../services/documents/documentError';
import {
  getLedgerStatement,
  getStatementPage,
} from '../../services/financial/ledgerStatement';
import { buildStatementTable } from '../../services/financial/statementTable';
import type { RowCursor } from '../../services/reports/runningRows';

export function LedgerStatementScreen({
  route,
}: ScreenProps<'LedgerStatement'>): ReactElement {
  const { ledgerId } = route.params;
  const { t, i18n } = useTranslation('financial');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const [voucherType, setVoucherType] = useState<VoucherType>();
  const request = { ledgerId, period, searchText, voucherType };
  const query = usePagedQuery(
    ['statement', request],
    (_company, cursor: RowCursor | null) =>
      getStatementPage(company, request, cursor),
  );
  const balance = query.firstPage?.balance;
  const isParty = balance ? isPartyRole(balance.role) : false;

  /** A party's statement is usually forwarded to that party, so it names no other. */
  async function getTable(): Promise<ReportTable> {
    const statement = await getLedgerStatement(company, {
      ...request,
      audience: isParty ? 'party' : 'owner',
    });
    return buildStatementTable(i18n, request, requireFound(i18n, statement));
  }

  return (
    <ReportScreen
      title={balance && !isParty ? balance.name : t('statement.title')}
      subtitle={balance && !isParty ? t('statement.title') : undefined}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={balance && <ShareReportButton getTable={getTable} />}
      filters={
        <>
          <PeriodControl period={period} onChange={setPeriod} />
          {isParty && <OpenBillsChip ledgerId={ledgerId} period={period} />}
          <VoucherTypeChip
            voucherType={voucherType}
            onChange={setVoucherType}
          />
        </>
      }
      footer={
        isParty &&
        searchText === '' && (
          <PartyDocumentActions
            request={{ kind: 'statement', ledgerId, period }}
          />
        )
      }
    >
      {searchText === '' && <PartyBanner ledgerId={ledgerId} />}
      <QueryView query={query}>
        {rows =>
          balance ? (
            <StatementList
              balance={balance}
              rows={rows}
              request={request}
              onEndReached={query.loadNextPage}
            />
          ) : (
            <MissingMaster kind="ledger" />
          )
        }
      </QueryView>
    </ReportScreen>
  );
}
