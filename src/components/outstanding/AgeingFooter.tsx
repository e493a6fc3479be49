import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { AgeingSlab, AgeingTotals } from '../../accounting/ageing';
import { formatBalance, formatRupees } from '../../accounting/money';
import { formatSlab } from '../../services/outstanding/outstandingText';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { LabelledValue } from '../common/LabelledValue';
import { Touchable } from '../common/Touchable';

export interface SlabSelection {
  selectedSlabIndex: number | null;
  onSelectSlab(slabIndex: number | null): void;
}

interface AgeingFooterProps extends SlabSelection {
  slabs: readonly AgeingSlab[];
  totals: AgeingTotals;
  /** Such as `12 bills`. */
  rowCountText: string;
}

/** The total of each non-empty slab, which selects that slab's bills, above the total of all. */
export function AgeingFooter({
  slabs,
  totals,
  rowCountText,
  selectedSlabIndex,
  onSelectSlab,
}: AgeingFooterProps): ReactElement {
  const { t, i18n } = useTranslation('outstanding');
  const styles = useStyles();
  return (
    <>
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.slabs}
      >
        {slabs.map((slab, index) => {
          const isSelected = index === selectedSlabIndex;
          if (totals.slabAmounts[index] === 0 && !isSelected) {
            return null;
          }
          return (
            <Touchable
              key={slab.minAge}
              aria-selected={isSelected}
              onPress={() => onSelectSlab(isSelected ? null : index)}
              style={[styles.slab, isSelected && styles.selected]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'inverseText' : 'secondaryText'}
              >
                {formatSlab(i18n, slab)}
              </AppText>
              <AppText
                variant="amount"
                color={isSelected ? 'inverseText' : 'text'}
              >
                {formatRupees(Math.abs(totals.slabAmounts[index]))}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <LabelledValue
        isEmphasized
        label={`${t('total')} · ${rowCountText}`}
        value={formatBalance(totals.amount)}
      />
      {totals.overdueAmount !== 0 && (
        <LabelledValue
          color="danger"
          label={t('overduePart')}
          value={formatBalance(totals.overdueAmount)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  slabs: { flexGrow: 1, gap: spacing.tiny, paddingBottom: spacing.small },
  slab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
}));
