import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { BillList } from '../../components/outstanding/BillList';
import { OutstandingFilters } from '../../components/outstanding/OutstandingFilters';
import { PartyWiseList } from '../../components/outstanding/PartyWiseList';
import { SideSwitcher } from '../../components/outstanding/SideSwitcher';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import type { ReportTable } from '../../documents/reportTable';
import {
  OUTSTANDING_VIEWS,
  type OutstandingOptions,
  type OutstandingResult,
  useOutstandingReport,
} from '../../hooks/outstanding/useOutstandingReport';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { filterBySlab } from '../../services/outstanding/billWiseReport';
import { getPartyGroups } from '../../services/outstanding/outstandingReport';
import {
  buildBillWiseTable,
  buildPartyWiseTable,
} from '../../services/outstanding/outstandingTables';

export function OutstandingScreen({
  route,
}: ScreenProps<'Outstanding'>): ReactElement {
  const { t, i18n } = useTranslation('outstanding');
  const [options, setOptions] = useState<OutstandingOptions>({
    ...route.params,
    asOfDate: useRuntime().getToday(),
    view: 'partyWise',
    sortKey: 'amount',
    searchText: '',
  });
  const [slabIndex, setSlabIndex] = useState<number | null>(null);
  const query = useOutstandingReport(options);
  const groups = useCompanyQuery(['partyGroups'], getPartyGroups).data ?? [];
  const result = query.data;

  function changeOptions(changes: Partial<OutstandingOptions>): void {
    setOptions(current => ({ ...current, ...changes }));
  }

  function showView(
    view: OutstandingOptions['view'],
    selectedSlabIndex: number | null = null,
  ): void {
    changeOptions({ view });
    setSlabIndex(selectedSlabIndex);
  }

  function buildTable({ view, report }: OutstandingResult): ReportTable {
    const group = groups.find(
      ({ groupId }) => groupId === report.filter.groupId,
    );
    return view === 'partyWise'
      ? buildPartyWiseTable(i18n, report, group?.name)
      : buildBillWiseTable(i18n, filterBySlab(report, slabIndex), group?.name);
  }

  return (
    <ReportScreen
      title={
        <SideSwitcher
          side={options.side}
          onChange={side => changeOptions({ side, groupId: undefined })}
        />
      }
      subtitle=""
      searchText={options.searchText}
      onChangeSearchText={searchText => changeOptions({ searchText })}
      actions={
        result && <ShareReportButton getTable={() => buildTable(result)} />
      }
      tabs={
        <SegmentedControl
          options={OUTSTANDING_VIEWS.map(value => ({
            value,
            label: t(`views.${value}`),
          }))}
          value={options.view}
          onChange={showView}
        />
      }
      filters={
        <OutstandingFilters
          options={options}
          groups={groups}
          onChange={changeOptions}
        />
      }
    >
      {/* The key returns the list to its top when the side or the order changes. */}
      <QueryView key={options.side + options.sortKey} query={query}>
        {({ view, report }) =>
          view === 'partyWise' ? (
            <PartyWiseList
              report={report}
              onSelectSlab={index => showView('billWise', index)}
            />
          ) : (
            <BillList
              report={report}
              selectedSlabIndex={slabIndex}
              onSelectSlab={setSlabIndex}
            />
          )
        }
      </QueryView>
    </ReportScreen>
  );
}
