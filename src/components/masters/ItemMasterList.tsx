import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemMaster } from '../../database/books/masterQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getItemPage } from '../../services/masters/itemMasters';
import { EmptyState } from '../common/EmptyState';
import { formatCaption } from '../common/formatCaption';
import { NoMatches } from '../common/NoMatches';
import { QueryView } from '../common/QueryView';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';

function ItemRow({ item }: { item: ItemMaster }): ReactElement {
  const { t } = useTranslation('masters');
  const navigation = useAppNavigation();
  const { itemId, name, groupName, hsn, gstRate } = item;
  const details = [
    groupName,
    hsn && t('itemRow.hsn', { hsn }),
    gstRate !== null && t('itemRow.gstRate', { gstRate }),
  ];
  return (
    <ReportRow
      title={name}
      subtitle={formatCaption(details)}
      onPress={() => navigation.push('ItemMaster', { itemId })}
    />
  );
}

export function ItemMasterList({
  searchText,
}: {
  searchText: string;
}): ReactElement {
  const { t } = useTranslation('masters');
  const query = usePagedQuery(
    ['itemMasters', searchText],
    (company, cursor: number | null) =>
      getItemPage(company, searchText, cursor),
  );
  return (
    <QueryView query={query}>
      {items => (
        <ReportList
          rows={items}
          getRowKey={item => item.itemId}
          renderRow={item => <ItemRow item={item} />}
          onEndReached={query.loadNextPage}
          emptyState={
            searchText ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon={Package}
                title={t('empty.items.title')}
                hint={t('empty.items.hint')}
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
