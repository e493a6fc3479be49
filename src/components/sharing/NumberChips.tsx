import type { ReactElement } from 'react';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface NumberChipsProps {
  mobileNumbers: string[];
  value: string;
  onChange(mobileNumber: string): void;
}

export function NumberChips({
  mobileNumbers,
  value,
  onChange,
}: NumberChipsProps): ReactElement {
  return (
    <ChipRow>
      {mobileNumbers.map(mobileNumber => (
        <Chip
          key={mobileNumber}
          label={formatMobileNumber(mobileNumber)}
          isSelected={mobileNumber === value}
          onPress={() => onChange(mobileNumber)}
        />
      ))}
    </ChipRow>
  );
}
