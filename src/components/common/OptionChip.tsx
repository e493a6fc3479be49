import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { Chip } from './Chip';
import { OptionSheet, type SheetOption } from './OptionSheet';

interface OptionChipProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  icon?: LucideIcon;
}

/** A chip that shows the selected option and opens a sheet of all `options`. */
export function OptionChip<Value>({
  title,
  options,
  value,
  onChange,
  icon,
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        opensPicker
        icon={icon}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
