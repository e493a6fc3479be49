import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { CompanyContext } from '../../services/companyContext';
import { formatMobileNumbers } from '../../services/contacts/mobileNumberFormat';
import {
  getLedgerPage,
  type LedgerMaster,
} from '../../services/masters/ledgerMasters';
import { NoMatches } from '../common/NoMatches';
import { OptionSheet } from '../common/OptionSheet';
import { QueryView } from '../common/QueryView';

interface PartyPickerSheetProps {
  /** Need not be the company on screen. */
  company: CompanyContext;
  autoFocusSearch?: boolean;
  /** The caller closes the sheet. */
  onSelect(party: LedgerMaster): void;
  onClose(): void;
}

/** Lists debtors and creditors with their mobile numbers. Open while it is mounted. */
export function PartyPickerSheet({
  company,
  autoFocusSearch,
  onSelect,
  onClose,
}: PartyPickerSheetProps): ReactElement {
  const { t } = useTranslation(['bot', 'masters']);
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    ['partyPicker', company.workbookId, searchText],
    (_activeCompany, cursor: number | null) =>
      getLedgerPage(company, { searchText, partiesOnly: true }, cursor),
  );
  return (
    <OptionSheet<LedgerMaster>
      title={t('chooseParty')}
      options={(query.data ?? []).map(party => ({
        value: party,
        label: party.name,
        description:
          formatMobileNumbers(party.mobileNumbers) || t('masters:mobile.none'),
      }))}
      search={{
        value: searchText,
        onChangeText: setSearchText,
        autoFocus: autoFocusSearch,
      }}
      emptyState={<QueryView query={query}>{() => <NoMatches />}</QueryView>}
      onEndReached={query.loadNextPage}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
