import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  type BillableItem,
  getBillableItemPage,
} from '../../services/pos/billLines';
import { EmptyState } from '../common/EmptyState';
import { formatCaption } from '../common/formatCaption';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { QueryView } from '../common/QueryView';

interface ItemSheetProps {
  onSelect(item: BillableItem): void;
  onClose(): void;
}

/** Lists the matching stock items, and then the search text as an item of its own. */
export function ItemSheet({ onSelect, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation('pos');
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    ['billableItems', searchText],
    (company, cursor: number | null) =>
      getBillableItemPage(company, searchText, cursor),
  );
  const options = (query.data ?? []).map((item): SheetOption<BillableItem> => ({
    value: item,
    label: item.name,
    description: formatCaption([
      item.unit,
      item.hsn && `HSN ${item.hsn}`,
      item.gstRate !== null && t('form.gstNote', { percent: item.gstRate }),
    ]),
  }));
  const name = searchText.trim();
  if (name !== '' && !query.isError) {
    options.push({
      value: { itemId: null, name, unit: null, hsn: null, gstRate: null },
      icon: Plus,
      label: t('form.addTypedItem', { name }),
      description: t('form.typedItemHint'),
    });
  }
  return (
    <OptionSheet
      title={t('form.addItem')}
      options={options}
      search={{
        autoFocus: true,
        value: searchText,
        onChangeText: setSearchText,
        placeholder: t('form.searchItems'),
      }}
      emptyState={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={Package}
              title={t('form.noItemsTitle')}
              hint={t('form.noItemsHint')}
            />
          )}
        </QueryView>
      }
      onEndReached={query.loadNextPage}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
