import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { useAccountQuery } from '../../hooks/useQueries';
import { useRuntime } from '../../hooks/useRuntime';
import {
  getDiagnostics,
  shareDiagnostics,
} from '../../services/autoSend/diagnostics';

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation('bot');
  const runtime = useRuntime();
  const query = useAccountQuery(['diagnostics'], () => getDiagnostics(runtime));
  const share = useAction(() => shareDiagnostics(runtime));
  return (
    <Screen
      title={t('diagnostics.title')}
      footer={
        <Button
          icon={Share2}
          label={t('diagnostics.share')}
          isLoading={share.isRunning}
          onPress={share.run}
        />
      }
    >
      <QueryView query={query}>
        {entries => (
          <ScrollContent>
            <Banner message={t('diagnostics.explanation')} />
            <Card>
              {entries.map(({ name, value }) => (
                <AppText key={name} color="secondaryText">
                  {name}: <AppText variant="strong">{value}</AppText>
                </AppText>
              ))}
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
