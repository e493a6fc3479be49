import type { EpochDay } from '@lekhapal/workbook';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { formatDate } from '../../accounting/dates';
import { useDependencies } from '../../hooks/useRuntime';
import { Chip } from './Chip';

interface DateChipProps {
  label: string;
  date: EpochDay;
  onChange(date: EpochDay): void;
}

/** A chip that opens the system's date picker. */
export function DateChip({
  label,
  date,
  onChange,
}: DateChipProps): ReactElement {
  const { DatePicker } = useDependencies().views;
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(selectedDate: EpochDay): void {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <Chip
        opensPicker
        tone="primary"
        icon={Calendar}
        label={`${label}: ${formatDate(date)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          date={date}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
