import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** A virtualised column of cards, for the log and the share queue. */
export function CardList<Row extends { entryId: number }>(
  props: FlatListProps<Row>,
): ReactElement {
  return (
    <FlatList
      keyExtractor={row => String(row.entryId)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.medium, padding: spacing.medium },
});
