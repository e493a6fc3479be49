import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { createStyleHook, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { HiddenWhileTyping } from './HiddenWhileTyping';
import { SyncRefreshControl } from './SyncRefreshControl';

interface ReportListProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  getRowKey(row: Row, index: number): string;
  /** The headings of the left and the right column. */
  headings?: [string, string];
  /** Stays above the rows: other column headings, or an opening balance. */
  header?: ReactNode;
  /** Stays below the rows. */
  totals?: ReactNode;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** A virtualised report in one card that fills the screen. A pull syncs the company. */
export function ReportList<Row>({
  rows,
  renderRow,
  getRowKey,
  headings,
  header,
  totals,
  emptyState,
  onEndReached,
}: ReportListProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <Card hasPadding={false} style={styles.card}>
      {headings && (
        <View style={styles.headings}>
          {headings.map(heading => (
            <AppText key={heading} variant="strongCaption" color="neutral">
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {header}
      <Divider />
      <FlatList
        testID="ReportList"
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={getRowKey}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        refreshControl={<SyncRefreshControl />}
        onEndReached={onEndReached}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.rows}
      />
      {totals ? (
        <HiddenWhileTyping style={styles.totals}>{totals}</HiddenWhileTyping>
      ) : null}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { flex: 1, margin: spacing.small },
  headings: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    backgroundColor: colors.field,
  },
  rows: { flexGrow: 1 },
  totals: {
    gap: 2,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryTint,
  },
}));
