import { fireEvent, render, screen } from '@testing-library/react-native';
import { TouchableOpacity } from 'react-native';
import { BarChart } from './BarChart';

function buildGroup(label, values) {
  return { label, bars: values.map(value => ({ value, color: 'blue' })) };
}

function renderChart(onPressBar = jest.fn()) {
  render(
    <BarChart
      groups={[
        buildGroup('Apr', [40_000_000_000, 100_000]),
        buildGroup('May', [250_000, 0]),
      ]}
      width={300}
      height={160}
      labelColor="black"
      gridColor="grey"
      formatValue={paise => `${Math.round(paise / 1e9)} Cr`}
      onPressBar={onPressBar}
    />,
  );
}

// The library starts animation timers even for a chart that is not animated.
beforeEach(() => jest.useFakeTimers());

it('labels each group once and formats the value axis', () => {
  renderChart();

  const labels = screen.getAllByText(/\S/).map(text => text.props.children);
  expect(labels.sort()).toEqual([
    '0 Cr',
    '10 Cr',
    '20 Cr',
    '30 Cr',
    '40 Cr',
    'Apr',
    'May',
  ]);
});

it('reports the group and bar indexes of a pressed bar', () => {
  const onPressBar = jest.fn();
  renderChart(onPressBar);

  fireEvent.press(screen.UNSAFE_getAllByType(TouchableOpacity)[2]);

  expect(onPressBar.mock.calls).toEqual([[1, 0]]);
});
