import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { ContactActionSheets } from '../../components/contacts/ContactActionSheets';
import { ContactLine } from '../../components/contacts/ContactLine';
import { BalanceList } from '../../components/financial/BalanceList';
import { BalanceViewChips } from '../../components/financial/BalanceViewChips';
import { MissingMaster } from '../../components/masters/MissingMaster';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import type { ReportTable } from '../../documents/reportTable';
import { useContactActions } from '../../hooks/contacts/useContactActions';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { getGroupContacts } from '../../services/contacts/ledgerContact';
import { requireFound } from '../../services/documents/documentError';
import { buildGroupSummaryTable } from '../../services/financial/financialTables';
import { getGroupSummary } from '../../services/financial/groupSummary';
import type { BalanceViewOptions } from '../../services/financial/reportContext';

export function GroupSummaryScreen({
  route,
}: ScreenProps<'GroupSummary'>): ReactElement {
  const { groupId, basis, hasMovement } = route.params;
  const { t, i18n } = useTranslation('financial');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const [options, setOptions] = useState<BalanceViewOptions>({ hasMovement });
  const request = { groupId, basis, period, searchText, ...options };
  const query = useCompanyQuery(['groupSummary', request], () =>
    getGroupSummary(company, request),
  );
  const { data: contacts } = useCompanyQuery(
    ['groupContacts', groupId],
    async () =>
      groupId === undefined ? null : getGroupContacts(company, groupId),
  );
  const contactActions = useContactActions();
  const groupName = query.data?.group?.name;
  const reportName =
    basis === 'profitAndLoss'
      ? t('groupSummary.periodOnly')
      : t('groupSummary.title');

  async function getTable(): Promise<ReportTable> {
    return buildGroupSummaryTable(
      i18n,
      requireFound(i18n, await getGroupSummary(company, request)),
    );
  }

  function renderContactLine(ledgerId: string): ReactNode {
    const contact = contacts?.get(ledgerId);
    return (
      contact && (
        <ContactLine contact={contact} onAction={contactActions.startAction} />
      )
    );
  }

  return (
    <ReportScreen
      title={groupName ?? t('groupSummary.title')}
      subtitle={groupName && reportName}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={<ShareReportButton getTable={getTable} />}
      filters={
        <>
          <PeriodControl period={period} onChange={setPeriod} />
          <BalanceViewChips options={options} onChange={setOptions} />
        </>
      }
    >
      <QueryView query={query}>
        {summary =>
          summary ? (
            <BalanceList
              request={summary.request}
              rows={summary.rows}
              total={summary.group?.total}
              renderLedgerFooter={renderContactLine}
            />
          ) : (
            <MissingMaster kind="group" />
          )
        }
      </QueryView>
      <ContactActionSheets actions={contactActions} />
    </ReportScreen>
  );
}
