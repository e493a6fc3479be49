import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import { formatPercent } from '../../documents/printFormats';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ItemDetails } from '../../services/masters/itemMasters';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { ScrollContent } from '../common/ScrollContent';
import { MasterCard } from './MasterCard';

export function ItemDetailsView({ item }: { item: ItemDetails }): ReactElement {
  const { t } = useTranslation('masters');
  const navigation = useAppNavigation();
  const { itemId, unit, gstRate } = item;
  return (
    <ScrollContent>
      <MasterCard
        title={item.name}
        fields={[
          [t('fields.stockGroup'), item.groupName],
          [t('fields.unit'), unit],
          [t('fields.hsn'), item.hsn],
          [t('fields.gstRate'), formatPercent(gstRate)],
          [
            t('fields.quantityToday'),
            formatQuantity(item.closingQuantity, unit),
          ],
          [t('fields.valueToday'), formatRupees(item.closingValue)],
          [
            t('fields.openingQuantity'),
            formatQuantity(item.openingQuantity, unit),
          ],
          [t('fields.openingValue'), formatRupees(item.openingValue)],
        ]}
      />
      <MenuGroup>
        <MenuLink
          icon={ArrowLeftRight}
          label={t('links.itemMovement')}
          onPress={() => navigation.push('ItemMovement', { itemId })}
        />
      </MenuGroup>
    </ScrollContent>
  );
}
