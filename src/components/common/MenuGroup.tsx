import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

interface MenuGroupProps {
  title?: string;
  children: ReactNode;
}

/** A captioned card with a divider between its rows. */
export function MenuGroup({ title, children }: MenuGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? <SectionTitle title={title} /> : null}
      <Card hasPadding={false}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
});
