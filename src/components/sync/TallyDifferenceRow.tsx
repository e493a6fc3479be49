import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../accounting/dates';
import { formatBalance } from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import type { TallyDifference } from '../../services/sync/tallyComparison';
import { AppText } from '../common/AppText';
import { LabelledValue } from '../common/LabelledValue';

function formatFigures(difference: TallyDifference): string[] {
  return difference.kind === 'ledger'
    ? [difference.balance, difference.tallyBalance].map(formatBalance)
    : [difference.quantity, difference.tallyQuantity].map(quantity =>
        formatQuantity(quantity, difference.unit),
      );
}

export function TallyDifferenceRow({
  difference,
}: {
  difference: TallyDifference;
}): ReactElement {
  const { t } = useTranslation('sync');
  const [figure, tallyFigure] = formatFigures(difference);
  return (
    <View>
      <AppText variant="strong">{difference.name}</AppText>
      <AppText variant="caption" color="secondaryText">
        {formatDate(difference.date)}
      </AppText>
      <LabelledValue label={t('comparison.here')} value={figure} />
      <LabelledValue label={t('comparison.tally')} value={tallyFigure} />
    </View>
  );
}
