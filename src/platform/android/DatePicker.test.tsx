import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { parseIsoDate } from '../../accounting/dates';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(onSelect = jest.fn()) {
  const date = parseIsoDate('2026-04-01');
  return <DatePicker date={date} onSelect={onSelect} onDismiss={jest.fn()} />;
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('opens the dialog at local midnight of the date', () => {
  render(createPicker());

  expect(getDialogOptions().value).toEqual(new Date(2026, 3, 1));
});

it('reports the local calendar date of the selection', () => {
  const onSelect = jest.fn();
  render(createPicker(onSelect));

  getDialogOptions().onValueChange({}, new Date(2026, 2, 31, 23, 59));

  expect(onSelect).toHaveBeenCalledWith(parseIsoDate('2026-03-31'));
});

it('does not reset the dialog when its parent renders again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
