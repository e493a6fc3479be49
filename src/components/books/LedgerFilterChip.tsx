import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCompanyQuery } from '../../hooks/useQueries';
import { getLedgerContact } from '../../services/contacts/ledgerContact';
import { getLedgerPage } from '../../services/masters/ledgerMasters';
import { Chip } from '../common/Chip';
import { NoMatches } from '../common/NoMatches';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { QueryView } from '../common/QueryView';

interface LedgerFilterProps {
  /** Undefined stands for all ledgers. */
  ledgerId: string | undefined;
  onChange(ledgerId: string | undefined): void;
}

function LedgerFilterSheet({
  ledgerId,
  onChange,
}: LedgerFilterProps): ReactElement {
  const { t } = useTranslation('books');
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    ['ledgerFilter', searchText],
    (company, cursor: number | null) =>
      getLedgerPage(company, { searchText }, cursor),
  );
  const options: SheetOption<string | undefined>[] = (query.data ?? []).map(
    ledger => ({
      value: ledger.ledgerId,
      label: ledger.name,
      description: ledger.groupName ?? undefined,
    }),
  );
  const hasAllOption = searchText === '' && options.length > 0;
  return (
    <OptionSheet
      title={t('filters.ledger')}
      options={
        hasAllOption
          ? [{ value: undefined, label: t('filters.allLedgers') }, ...options]
          : options
      }
      selectedValue={ledgerId}
      search={{ value: searchText, onChangeText: setSearchText }}
      emptyState={<QueryView query={query}>{() => <NoMatches />}</QueryView>}
      onEndReached={query.loadNextPage}
      onSelect={onChange}
      onClose={() => onChange(ledgerId)}
    />
  );
}

export function LedgerFilterChip({
  ledgerId,
  onChange,
}: LedgerFilterProps): ReactElement {
  const { t } = useTranslation('books');
  const [isOpen, setIsOpen] = useState(false);
  const { data: ledger } = useCompanyQuery(
    ['ledgerFilterName', ledgerId],
    async company =>
      ledgerId === undefined ? null : getLedgerContact(company, ledgerId),
  );

  function selectLedger(selectedId: string | undefined): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <Chip
        opensPicker
        isSelected={ledgerId !== undefined}
        label={ledger?.name ?? t('filters.allLedgers')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LedgerFilterSheet ledgerId={ledgerId} onChange={selectLedger} />
      )}
    </>
  );
}
