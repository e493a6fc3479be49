import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TrialChip } from '../../components/auth/TrialChip';
import { AccessBanner } from '../../components/bot/AccessBanner';
import { BotStateCard } from '../../components/bot/BotStateCard';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { CompanySwitcher } from '../../components/companies/CompanySwitcher';
import { DemoBanner } from '../../components/home/DemoBanner';
import { FigureCards } from '../../components/home/FigureCards';
import { OverdueParties } from '../../components/home/OverdueParties';
import { ReportTiles } from '../../components/home/ReportTiles';
import { SearchLink } from '../../components/home/SearchLink';
import { TrendCard } from '../../components/home/TrendCard';
import { SyncBanners } from '../../components/sync/SyncBanners';
import { SyncChip } from '../../components/sync/SyncChip';
import { useBotOverview } from '../../hooks/bot/useBotOverview';
import { useAccount } from '../../hooks/useAccount';
import { useCompanyQuery } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { getHomeFigures } from '../../services/home/homeFigures';
import { spacing } from '../../theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation('home');
  const { isDemo } = useAccount();
  const query = useCompanyQuery(['homeFigures'], getHomeFigures);
  const { data: bot } = useBotOverview();
  return (
    <Screen
      title={<CompanySwitcher />}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => navigation.push('Settings')}
        />
      }
    >
      <ScrollContent
        testID="HomeContent"
        refreshControl={<SyncRefreshControl />}
      >
        <View style={styles.chips}>
          <SyncChip />
          <TrialChip />
        </View>
        {isDemo && <DemoBanner />}
        <SyncBanners />
        {bot?.state === 'accessMissing' && <AccessBanner />}
        <SearchLink />
        <QueryView query={query}>
          {figures => (
            <>
              <FigureCards figures={figures} />
              <ReportTiles />
              <TrendCard months={figures.trend} />
              <OverdueParties parties={figures.overdueParties} />
              {bot && <BotStateCard {...bot} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the empty part of the chips' touch targets.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.medium,
  },
});
