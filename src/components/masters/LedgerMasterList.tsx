import BookUser from 'lucide-react-native/icons/book-user';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LedgerMasterFilter } from '../../database/books/masterQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatMobileNumbers } from '../../services/contacts/mobileNumberFormat';
import {
  getLedgerPage,
  type LedgerMaster,
} from '../../services/masters/ledgerMasters';
import { EmptyState } from '../common/EmptyState';
import { formatCaption } from '../common/formatCaption';
import { IconButton } from '../common/IconButton';
import { NoMatches } from '../common/NoMatches';
import { QueryView } from '../common/QueryView';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';
import { MobileNumberSheet } from '../contacts/MobileNumberSheet';

interface LedgerRowProps {
  ledger: LedgerMaster;
  onAddNumber(): void;
}

function LedgerRow({ ledger, onAddNumber }: LedgerRowProps): ReactElement {
  const { t } = useTranslation('masters');
  const navigation = useAppNavigation();
  const { ledgerId, name, groupName, isParty, mobileNumbers } = ledger;
  const lacksNumber = isParty && mobileNumbers.length === 0;
  const numbersText = lacksNumber
    ? t('mobile.none')
    : formatMobileNumbers(mobileNumbers);
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ReportRow
          title={name}
          subtitle={formatCaption([groupName, numbersText])}
          onPress={() => navigation.push('LedgerMaster', { ledgerId })}
        />
      </View>
      {lacksNumber && (
        <IconButton
          icon={CirclePlus}
          label={t('mobile.addFor', { name })}
          onPress={onAddNumber}
        />
      )}
    </View>
  );
}

export function LedgerMasterList({
  filter,
}: {
  filter: LedgerMasterFilter;
}): ReactElement {
  const { t } = useTranslation('masters');
  const [editedLedger, setEditedLedger] = useState<LedgerMaster | null>(null);
  const query = usePagedQuery(
    ['ledgerMasters', filter],
    (company, cursor: number | null) => getLedgerPage(company, filter, cursor),
  );
  const emptyKey = filter.withoutMobileOnly ? 'withoutMobile' : 'ledgers';
  const closeEditor = (): void => setEditedLedger(null);
  return (
    <>
      <QueryView query={query}>
        {ledgers => (
          <ReportList
            rows={ledgers}
            getRowKey={ledger => ledger.ledgerId}
            renderRow={ledger => (
              <LedgerRow
                ledger={ledger}
                onAddNumber={() => setEditedLedger(ledger)}
              />
            )}
            onEndReached={query.loadNextPage}
            emptyState={
              filter.searchText ? (
                <NoMatches />
              ) : (
                <EmptyState
                  icon={BookUser}
                  title={t(`empty.${emptyKey}.title`)}
                  hint={t(`empty.${emptyKey}.hint`)}
                />
              )
            }
          />
        )}
      </QueryView>
      {editedLedger && (
        <MobileNumberSheet
          contact={editedLedger}
          onSaved={closeEditor}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});
