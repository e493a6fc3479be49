import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SlabEditor } from '../../components/outstanding/SlabEditor';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { useCompanyQuery } from '../../hooks/useQueries';
import { getSlabBounds } from '../../services/outstanding/ageingSlabs';

export function AgeingSlabsScreen(): ReactElement {
  const { t } = useTranslation('outstanding');
  const company = useCompanyOverview();
  const query = useCompanyQuery(['slabBounds'], getSlabBounds);
  return (
    <Screen title={t('slabEditor.title')} subtitle={company.name}>
      <QueryView query={query}>
        {bounds => <SlabEditor bounds={bounds} />}
      </QueryView>
    </Screen>
  );
}
