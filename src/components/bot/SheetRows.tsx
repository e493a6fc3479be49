import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Extends menu rows, which have their own padding, to the edges of a bottom sheet. */
export function SheetRows({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.large },
});
