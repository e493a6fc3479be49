import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { iconSizes, spacing, useColors } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { MenuRowContent } from './MenuRowContent';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  /** The caller closes the sheet. */
  onSelect(value: Value): void;
  onClose(): void;
  /** Shows a search field. The caller filters `options`. */
  search?: {
    value: string;
    onChangeText(text: string): void;
    placeholder?: string;
    autoFocus?: boolean;
  };
  /** Replaces "No matches", for example while the options load. */
  emptyState?: ReactElement;
  onEndReached?(): void;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  search,
  emptyState = <NoMatches />,
  onEndReached,
}: OptionSheetProps<Value>): ReactElement {
  const colors = useColors();

  function renderOption({
    value,
    ...content
  }: SheetOption<Value>): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        aria-label={content.label}
        aria-selected={isSelected}
        onPress={() => onSelect(value)}
      >
        <MenuRowContent {...content}>
          {isSelected && (
            <Check size={iconSizes.medium} color={colors.primary} />
          )}
        </MenuRowContent>
      </Touchable>
    );
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      isFullHeight={search !== undefined}
    >
      {search && (
        <View style={styles.search}>
          <SearchField {...search} />
        </View>
      )}
      <FlatList
        data={options}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.large, paddingBottom: spacing.small },
});
