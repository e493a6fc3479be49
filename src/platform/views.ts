import type { EpochDay } from '@lekhapal/workbook';
import type { ComponentType } from 'react';

export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
}

export interface DatePickerProps {
  date: EpochDay;
  onSelect(date: EpochDay): void;
  onDismiss(): void;
}

export interface BarGroup {
  label: string;
  /** A negative value draws no bar. */
  bars: { value: number; color: string }[];
}

export interface BarChartProps {
  /** The labels of up to eight groups fit on a 360 dp screen. */
  groups: BarGroup[];
  /** Includes the value labels. */
  width: number;
  /** Excludes the group labels below the bars. */
  height: number;
  labelColor: string;
  gridColor: string;
  formatValue(value: number): string;
  onPressBar(groupIndex: number, barIndex: number): void;
}

/** The views that need native code. */
export interface NativeViews {
  /** A zoomable page that fills its parent, runs no script and loads nothing. */
  HtmlView: ComponentType<HtmlViewProps>;
  /** A dialog that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  BarChart: ComponentType<BarChartProps>;
}
