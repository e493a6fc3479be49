import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ItemDetailsView } from '../../components/masters/ItemDetailsView';
import { MissingMaster } from '../../components/masters/MissingMaster';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { useCompanyQuery } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { getItemDetails } from '../../services/masters/itemMasters';

export function ItemMasterScreen({
  route,
}: ScreenProps<'ItemMaster'>): ReactElement {
  const { itemId } = route.params;
  const { t } = useTranslation('masters');
  const companyName = useCompanyOverview().name;
  const query = useCompanyQuery(['itemDetails', itemId], company =>
    getItemDetails(company, itemId),
  );
  return (
    <Screen title={t('itemTitle')} subtitle={companyName}>
      <QueryView query={query}>
        {item =>
          item ? <ItemDetailsView item={item} /> : <MissingMaster kind="item" />
        }
      </QueryView>
    </Screen>
  );
}
