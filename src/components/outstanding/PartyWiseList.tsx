import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/contacts/useContactActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PartyWiseReport } from '../../services/outstanding/partyWiseReport';
import { ReportList } from '../common/ReportList';
import { ContactActionSheets } from '../contacts/ContactActionSheets';
import { AgeingFooter, type SlabSelection } from './AgeingFooter';
import { NoOpenBills } from './NoOpenBills';
import { PartyRow } from './PartyRow';

interface PartyWiseListProps extends Pick<SlabSelection, 'onSelectSlab'> {
  report: PartyWiseReport;
}

export function PartyWiseList({
  report,
  onSelectSlab,
}: PartyWiseListProps): ReactElement {
  const { t } = useTranslation('outstanding');
  const navigation = useAppNavigation();
  const contactActions = useContactActions();
  const { rows, slabs, totals, filter, searchText } = report;
  return (
    <>
      <ReportList
        rows={rows}
        getRowKey={party => party.ledgerId}
        renderRow={party => (
          <PartyRow
            party={party}
            slabs={slabs}
            onAction={contactActions.startAction}
            onPress={() =>
              navigation.push('PartyOutstanding', {
                ledgerId: party.ledgerId,
                asOfDate: filter.asOfDate,
              })
            }
          />
        )}
        headings={[t('partyHeading'), t('columns.outstanding')]}
        emptyState={<NoOpenBills searchText={searchText} />}
        totals={
          rows.length > 0 && (
            <AgeingFooter
              slabs={slabs}
              totals={totals}
              rowCountText={t('partyCount', { count: rows.length })}
              selectedSlabIndex={null}
              onSelectSlab={onSelectSlab}
            />
          )
        }
      />
      <ContactActionSheets actions={contactActions} />
    </>
  );
}
