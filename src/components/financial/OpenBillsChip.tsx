import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../accounting/periods';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { Chip } from '../common/Chip';

interface OpenBillsChipProps {
  ledgerId: string;
  period: Period;
}

/** Opens the party's bills as of the end of `period`, or today if that is earlier. */
export function OpenBillsChip({
  ledgerId,
  period,
}: OpenBillsChipProps): ReactElement {
  const { t } = useTranslation('financial');
  const navigation = useAppNavigation();
  const asOfDate = Math.min(period.to, useRuntime().getToday());
  return (
    <Chip
      label={t('statement.openBills')}
      onPress={() =>
        navigation.push('PartyOutstanding', { ledgerId, asOfDate })
      }
    />
  );
}
