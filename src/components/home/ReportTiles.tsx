import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookUser from 'lucide-react-native/icons/book-user';
import Boxes from 'lucide-react-native/icons/boxes';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import ListTree from 'lucide-react-native/icons/list-tree';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Package from 'lucide-react-native/icons/package';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ReportName } from '../../services/search/globalSearch';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { openSearchHit } from '../search/openSearchHit';

interface TileGroup {
  name: 'financial' | 'outstanding' | 'books' | 'stock' | 'billing';
  tone: Tone;
  tiles: [ReportName, LucideIcon][];
}

const TILE_GROUPS: TileGroup[] = [
  {
    name: 'financial',
    tone: 'primary',
    tiles: [
      ['balanceSheet', Scale],
      ['profitAndLoss', TrendingUp],
      ['trialBalance', Columns2],
      ['groupSummary', ListTree],
    ],
  },
  {
    name: 'outstanding',
    tone: 'warning',
    tiles: [
      ['receivables', ArrowDownLeft],
      ['payables', ArrowUpRight],
      ['ledgers', BookUser],
    ],
  },
  {
    name: 'books',
    tone: 'success',
    tiles: [
      ['dayBook', NotebookText],
      ['cashBankBook', Landmark],
      ['salesRegister', FileText],
      ['purchaseRegister', ShoppingCart],
    ],
  },
  {
    name: 'stock',
    tone: 'primary',
    tiles: [
      ['stockSummary', Boxes],
      ['items', Package],
    ],
  },
  {
    name: 'billing',
    tone: 'success',
    tiles: [['posBills', ReceiptIndianRupee]],
  },
];

/** A group's width follows its tile count, so that two small groups share a line. */
const TILE_WIDTH_PERCENT = 25;

function TileGroupCard({ name, tone, tiles }: TileGroup): ReactElement {
  const { t } = useTranslation(['home', 'search']);
  const navigation = useAppNavigation();
  return (
    <Card
      hasPadding={false}
      style={{
        flexGrow: tiles.length,
        flexBasis: `${tiles.length * TILE_WIDTH_PERCENT}%`,
      }}
    >
      <AppText role="heading" variant="heading" style={styles.title}>
        {t(`groups.${name}`)}
      </AppText>
      <View style={styles.tiles}>
        {tiles.map(([id, icon]) => (
          <Touchable
            key={id}
            onPress={() => openSearchHit(navigation, { kind: 'report', id })}
            style={styles.tile}
          >
            <IconTile icon={icon} tone={tone} size={44} />
            <AppText variant="caption" align="center">
              {t(`search:reports.${id}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

export function ReportTiles(): ReactElement {
  return (
    <View style={styles.groups}>
      {TILE_GROUPS.map(group => (
        <TileGroupCard key={group.name} {...group} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  title: { paddingHorizontal: spacing.large, paddingTop: spacing.medium },
  tiles: { flexDirection: 'row', paddingHorizontal: spacing.tiny },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.medium,
  },
});
