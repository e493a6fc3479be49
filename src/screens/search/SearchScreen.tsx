import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatches } from '../../components/common/NoMatches';
import { QueryView } from '../../components/common/QueryView';
import { ReportList } from '../../components/common/ReportList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SearchHitRow } from '../../components/search/SearchHitRow';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { useCompanyQuery } from '../../hooks/useQueries';
import { searchCompany } from '../../services/search/globalSearch';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const companyName = useCompanyOverview().name;
  const [searchText, setSearchText] = useState('');
  const query = useCompanyQuery(['search', searchText], company =>
    searchCompany(company, searchText),
  );
  return (
    <Screen
      title={t('title')}
      subtitle={companyName}
      toolbar={
        <SearchField
          autoFocus
          placeholder={t('placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryView query={query}>
        {hits => (
          <ReportList
            rows={hits}
            getRowKey={hit => `${hit.kind}/${hit.id}`}
            renderRow={hit => <SearchHitRow hit={hit} />}
            emptyState={<NoMatches />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
