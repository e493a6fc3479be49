import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatShortMonth } from '../../accounting/dates';
import { formatAbbreviatedRupees } from '../../accounting/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useRuntime';
import type { TrendMonth } from '../../services/home/homeFigures';
import { spacing, useColors } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

const CHART_HEIGHT = 140;
const SALES_BAR_INDEX = 0;

function TrendChart({ months }: { months: TrendMonth[] }): ReactElement {
  const { t } = useTranslation('home');
  const colors = useColors();
  const navigation = useAppNavigation();
  const { BarChart } = useDependencies().views;
  const [width, setWidth] = useState(0);
  const groups = months.map(month => ({
    label: formatShortMonth(month.period.from),
    bars: [
      { value: Math.max(month.salesAmount, 0), color: colors.primary },
      { value: month.receiptAmount, color: colors.success },
    ],
  }));
  const descriptions = months.map(month =>
    t('trend.monthDescription', {
      month: formatShortMonth(month.period.from),
      sales: formatAbbreviatedRupees(month.salesAmount),
      receipts: formatAbbreviatedRupees(month.receiptAmount),
    }),
  );

  function openBar(monthIndex: number, barIndex: number): void {
    const { period } = months[monthIndex];
    if (barIndex === SALES_BAR_INDEX) {
      navigation.push('Register', { kind: 'sales', period });
    } else {
      navigation.push('DayBook', { voucherType: 'receipt', period });
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.join(' ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          groups={groups}
          width={width}
          height={CHART_HEIGHT}
          labelColor={colors.secondaryText}
          gridColor={colors.border}
          formatValue={formatAbbreviatedRupees}
          onPressBar={openBar}
        />
      )}
    </View>
  );
}

export function TrendCard({ months }: { months: TrendMonth[] }): ReactElement {
  const { t } = useTranslation('home');
  const isEmpty = months.every(
    month => month.salesAmount <= 0 && month.receiptAmount === 0,
  );
  return (
    <Card title={t('trend.title')}>
      {isEmpty ? (
        <AppText color="secondaryText">{t('trend.empty')}</AppText>
      ) : (
        <>
          <View style={styles.legend}>
            <Badge tone="primary" label={t('trend.sales')} />
            <Badge tone="success" label={t('trend.receipts')} />
          </View>
          <TrendChart months={months} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.small },
});
