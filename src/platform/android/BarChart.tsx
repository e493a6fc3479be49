import type { ReactElement } from 'react';
import {
  BarChart as GiftedBarChart,
  type barDataItem,
} from 'react-native-gifted-charts';
import type { BarChartProps } from '../views';

const Y_AXIS_LABEL_WIDTH = 52;
const LABEL_FONT_SIZE = 11;
const SECTION_COUNT = 4;
const BAR_GAP = 2;
/** The fraction of a group's width that separates it from the next group. */
const GROUP_GAP_RATIO = 0.3;

/** The library has no grouped bars: a group is consecutive bars with a wider gap after the last. */
function buildBars(
  { groups, onPressBar }: BarChartProps,
  barsWidth: number,
  groupGap: number,
): barDataItem[] {
  return groups.flatMap(({ label, bars }, groupIndex) =>
    bars.map(({ value, color }, barIndex) => ({
      value: Math.max(value, 0),
      frontColor: color,
      barWidth: (barsWidth - BAR_GAP * (bars.length - 1)) / bars.length,
      spacing: barIndex === bars.length - 1 ? groupGap : BAR_GAP,
      label: barIndex === 0 ? label : undefined,
      labelWidth: barsWidth,
      onPress: () => onPressBar(groupIndex, barIndex),
    })),
  );
}

export function BarChart(props: BarChartProps): ReactElement {
  const { groups, width, height, labelColor, gridColor, formatValue } = props;
  const plotWidth = width - Y_AXIS_LABEL_WIDTH;
  const groupWidth = plotWidth / Math.max(groups.length, 1);
  const groupGap = groupWidth * GROUP_GAP_RATIO;
  const bars = buildBars(props, groupWidth - groupGap, groupGap);
  const labelStyle = { color: labelColor, fontSize: LABEL_FONT_SIZE };

  return (
    <GiftedBarChart
      data={bars}
      width={plotWidth}
      height={height}
      initialSpacing={0}
      endSpacing={0}
      disableScroll
      barBorderTopLeftRadius={3}
      barBorderTopRightRadius={3}
      noOfSections={SECTION_COUNT}
      rulesType="solid"
      rulesColor={gridColor}
      xAxisColor={gridColor}
      xAxisLabelTextStyle={labelStyle}
      hideYAxisText={bars.every(bar => bar.value === 0)}
      yAxisThickness={0}
      yAxisLabelWidth={Y_AXIS_LABEL_WIDTH}
      yAxisTextStyle={labelStyle}
      formatYLabel={label => formatValue(Math.round(Number(label)))}
    />
  );
}
