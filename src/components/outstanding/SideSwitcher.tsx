import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  OUTSTANDING_SIDES,
  type OutstandingSide,
} from '../../accounting/ageing';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { iconSizes, MIN_TOUCH_SIZE, spacing, useColors } from '../../theme';
import { AppText } from '../common/AppText';
import { OptionSheet } from '../common/OptionSheet';
import { Touchable } from '../common/Touchable';

const SIDE_ICONS = { receivable: ArrowDownLeft, payable: ArrowUpRight };

interface SideSwitcherProps {
  side: OutstandingSide;
  onChange(side: OutstandingSide): void;
}

/** The title of the Outstanding screen, which switches between receivables and payables. */
export function SideSwitcher({
  side,
  onChange,
}: SideSwitcherProps): ReactElement {
  const { t } = useTranslation('outstanding');
  const colors = useColors();
  const company = useCompanyOverview();
  const [isOpen, setIsOpen] = useState(false);

  function selectSide(selectedSide: OutstandingSide): void {
    setIsOpen(false);
    onChange(selectedSide);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('title')}: ${t(`sides.${side}`)}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.title}>
          <AppText variant="title">{t(`sides.${side}`)}</AppText>
          <ChevronDown size={iconSizes.medium} color={colors.primary} />
        </View>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {company.name}
        </AppText>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('title')}
          options={OUTSTANDING_SIDES.map(value => ({
            value,
            label: t(`sides.${value}`),
            description: t(`sideHints.${value}`),
            icon: SIDE_ICONS[value],
          }))}
          selectedValue={side}
          onSelect={selectSide}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
