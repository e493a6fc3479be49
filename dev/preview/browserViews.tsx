import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { formatIsoDate, parseIsoDate } from '../../src/accounting/dates';
import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Button } from '../../src/components/common/Button';
import type {
  BarChartProps,
  DatePickerProps,
  HtmlViewProps,
  NativeViews,
} from '../../src/platform/views';

/** The viewport width that the documents declare, in CSS pixels. */
const PAGE_WIDTH = 820;

/** Scales the page to the available width, as a WebView does. */
function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  const [layout, setLayout] = useState({ width: PAGE_WIDTH, height: 0 });
  const scale = Math.max(layout.width, 1) / PAGE_WIDTH;
  const frameStyle = {
    position: 'absolute',
    border: 0,
    width: PAGE_WIDTH,
    height: layout.height / scale,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
    background: 'white',
  } as const;
  return (
    <View
      style={styles.page}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      <iframe
        title={accessibilityLabel}
        sandbox="allow-same-origin"
        srcDoc={html}
        style={frameStyle}
      />
    </View>
  );
}

function DatePicker({
  date,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [isoDate, setIsoDate] = useState(formatIsoDate(date));
  return (
    <BottomSheet title="Select date" onClose={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        max="9999-12-31"
        value={isoDate}
        onChange={event => setIsoDate(event.target.value)}
      />
      <Button
        label="OK"
        isDisabled={isoDate === ''}
        onPress={() => onSelect(parseIsoDate(isoDate))}
      />
    </BottomSheet>
  );
}

function BarChart({
  groups,
  width,
  height,
  labelColor,
  gridColor,
  formatValue,
  onPressBar,
}: BarChartProps): ReactElement {
  const maxValue = Math.max(
    1,
    ...groups.flatMap(group => group.bars.map(bar => bar.value)),
  );
  const labelStyle = [styles.label, { color: labelColor }];
  return (
    <View style={[styles.chart, { width }]}>
      <View style={[styles.axis, { height }]}>
        {[maxValue, maxValue / 2, 0].map(value => (
          <Text key={value} style={labelStyle}>
            {formatValue(value)}
          </Text>
        ))}
      </View>
      {groups.map((group, groupIndex) => (
        <View key={group.label} style={styles.group}>
          <View style={[styles.bars, { height, borderColor: gridColor }]}>
            {group.bars.map((bar, barIndex) => (
              <Pressable
                key={bar.color}
                onPress={() => onPressBar(groupIndex, barIndex)}
                style={[
                  styles.bar,
                  {
                    height: (height * bar.value) / maxValue,
                    backgroundColor: bar.color,
                  },
                ]}
              />
            ))}
          </View>
          <Text style={labelStyle}>{group.label}</Text>
        </View>
      ))}
    </View>
  );
}

export const browserViews: NativeViews = { HtmlView, DatePicker, BarChart };

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  chart: { flexDirection: 'row' },
  axis: {
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    paddingRight: 4,
  },
  group: { flex: 1, gap: 4 },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 1,
  },
  bar: { width: 13, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  label: { fontSize: 11, textAlign: 'center' },
});
