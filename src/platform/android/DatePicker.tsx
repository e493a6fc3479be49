import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { getLocalDate, getLocalMidnight } from '../../accounting/dates';
import type { DatePickerProps } from '../views';

/** The library's component would reset the open dialog whenever a callback's identity changes. */
export function DatePicker({
  date,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(getLocalMidnight(date)),
      onValueChange: (_event, value) =>
        handleSelect(getLocalDate(value.getTime())),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [date]);

  return null;
}
