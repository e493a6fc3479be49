import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { DateChip } from '../../components/common/DateChip';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { PartyBanner } from '../../components/contacts/PartyBanner';
import { MissingMaster } from '../../components/masters/MissingMaster';
import { BillList } from '../../components/outstanding/BillList';
import { PartyDocumentActions } from '../../components/sharing/PartyDocumentActions';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { CONTACT_ACTIONS } from '../../hooks/contacts/useContactActions';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import {
  convertToBillWiseReport,
  searchBillWiseReport,
} from '../../services/outstanding/billWiseReport';
import { buildPartyOutstandingTable } from '../../services/outstanding/outstandingTables';
import { getPartyOutstanding } from '../../services/outstanding/partyOutstanding';

export function PartyOutstandingScreen({
  route,
  navigation,
}: ScreenProps<'PartyOutstanding'>): ReactElement {
  const { ledgerId } = route.params;
  const { t, i18n } = useTranslation('outstanding');
  const today = useRuntime().getToday();
  const [asOfDate, setAsOfDate] = useState(route.params.asOfDate ?? today);
  const [searchText, setSearchText] = useState('');
  const [slabIndex, setSlabIndex] = useState<number | null>(null);
  const query = useCompanyQuery(
    ['partyOutstanding', ledgerId, asOfDate],
    company => getPartyOutstanding(company, ledgerId, asOfDate),
  );
  const outstanding = query.data;
  const deferredText = useDeferredValue(searchText);
  const report = useMemo(
    () =>
      outstanding &&
      searchBillWiseReport(convertToBillWiseReport(outstanding), deferredText),
    [outstanding, deferredText],
  );

  return (
    <ReportScreen
      title={t('title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        outstanding && (
          <ShareReportButton
            getTable={() => buildPartyOutstandingTable(i18n, outstanding)}
          />
        )
      }
      filters={
        <>
          <DateChip
            label={t('filters.asOf')}
            date={asOfDate}
            onChange={setAsOfDate}
          />
          <Chip
            icon={BookOpenText}
            label={t('filters.statement')}
            onPress={() => navigation.push('LedgerStatement', { ledgerId })}
          />
        </>
      }
      footer={
        outstanding &&
        searchText === '' && (
          <PartyDocumentActions
            request={{ kind: 'partyOutstanding', ledgerId, asOfDate }}
          />
        )
      }
    >
      {searchText === '' && (
        <PartyBanner ledgerId={ledgerId} actions={CONTACT_ACTIONS} />
      )}
      <QueryView query={query}>
        {() =>
          report ? (
            <BillList
              report={report}
              selectedSlabIndex={slabIndex}
              onSelectSlab={setSlabIndex}
            />
          ) : (
            <MissingMaster kind="ledger" />
          )
        }
      </QueryView>
    </ReportScreen>
  );
}
