import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ReportRowProps {
  title: string;
  subtitle?: string;
  /** Never cut or wrapped. */
  amount?: string;
  amountCaption?: string;
  amountColor?: ColorName;
  /** The indentation level of the title. */
  depth?: number;
  isEmphasized?: boolean;
  onPress?(): void;
  /** A further line across the whole row. */
  children?: ReactNode;
}

export function ReportRow({
  title,
  subtitle,
  amount,
  amountCaption,
  amountColor,
  depth = 0,
  isEmphasized = false,
  onPress,
  children,
}: ReportRowProps): ReactElement {
  const content = (
    <>
      <View style={{ paddingLeft: depth * spacing.medium }}>
        <View style={styles.columns}>
          <AppText
            variant={isEmphasized ? 'strong' : 'body'}
            numberOfLines={2}
            style={styles.leftColumn}
          >
            {title}
          </AppText>
          {amount ? (
            <AppText
              variant={isEmphasized ? 'smallFigure' : 'amount'}
              color={amountColor}
            >
              {amount}
            </AppText>
          ) : null}
        </View>
        <View style={styles.columns}>
          {subtitle ? (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={2}
              style={styles.leftColumn}
            >
              {subtitle}
            </AppText>
          ) : null}
          {amountCaption ? (
            <AppText variant="caption" color="secondaryText">
              {amountCaption}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  columns: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.small,
  },
  leftColumn: { flex: 1 },
});
