import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/bot/CardList';
import { LogEntryActions } from '../../components/bot/LogEntryActions';
import { LogEntrySummary } from '../../components/bot/LogEntrySummary';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  getBotLogPage,
  LOG_FILTERS,
  type LogFilter,
} from '../../services/bot/botLog';

export function BotLogScreen(): ReactElement {
  const { t } = useTranslation('bot');
  const [filter, setFilter] = useState<LogFilter>('all');
  const query = usePagedQuery(
    ['botLog', filter],
    ({ account }, cursor: number | null) =>
      getBotLogPage(account, filter, cursor),
  );
  return (
    <Screen
      title={t('log.title')}
      toolbar={
        <SegmentedControl
          options={LOG_FILTERS.map(value => ({
            value,
            label: t(`log.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryView query={query}>
        {entries => (
          <CardList
            data={entries}
            renderItem={({ item }) => (
              <Card>
                <View>
                  <LogEntrySummary entry={item} />
                  <LogEntryActions entry={item} />
                </View>
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={ListChecks}
                title={t(`log.empty.${filter}`)}
                hint={t('log.emptyHint')}
              />
            }
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryView>
    </Screen>
  );
}
