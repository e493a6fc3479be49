import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Period } from '../../accounting/periods';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DateChip } from './DateChip';

interface CustomPeriodSheetProps {
  initialPeriod: Period;
  onSelect(period: Period): void;
  onClose(): void;
}

export function CustomPeriodSheet({
  initialPeriod,
  onSelect,
  onClose,
}: CustomPeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState(initialPeriod.from);
  const [to, setTo] = useState(initialPeriod.to);
  return (
    <BottomSheet title={t('period.customTitle')} onClose={onClose}>
      <View>
        <DateChip label={t('period.from')} date={from} onChange={setFrom} />
        <DateChip label={t('period.to')} date={to} onChange={setTo} />
      </View>
      <Button
        label={t('apply')}
        disabledReason={from > to ? t('period.reversedDates') : undefined}
        onPress={() => onSelect({ from, to })}
      />
    </BottomSheet>
  );
}
