import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatPeriod,
  getPresetPeriod,
  type Period,
  PERIOD_PRESETS,
} from '../../accounting/periods';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { useRuntime } from '../../hooks/useRuntime';
import { Chip } from './Chip';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { OptionSheet } from './OptionSheet';

interface PresetSheetProps {
  period: Period;
  onSelect(period: Period): void;
  onSelectCustom(): void;
  onClose(): void;
}

function PresetSheet({
  period,
  onSelect,
  onSelectCustom,
  onClose,
}: PresetSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useRuntime().getToday();
  const { fyStart } = useCompanyOverview();
  const presets = PERIOD_PRESETS.map(preset => {
    const value = getPresetPeriod(preset, today, fyStart);
    return {
      value,
      label: t(`period.${preset}`),
      description: formatPeriod(value),
    };
  });
  const selectedPreset = presets.find(
    ({ value }) => value.from === period.from && value.to === period.to,
  );
  return (
    <OptionSheet<Period | 'custom'>
      title={t('period.title')}
      options={[...presets, { value: 'custom', label: t('period.custom') }]}
      selectedValue={selectedPreset?.value ?? 'custom'}
      onSelect={value =>
        value === 'custom' ? onSelectCustom() : onSelect(value)
      }
      onClose={onClose}
    />
  );
}

interface PeriodControlProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodControl({
  period,
  onChange,
}: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const label = formatPeriod(period);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectPeriod(selectedPeriod: Period): void {
    closeSheet();
    onChange(selectedPeriod);
  }

  return (
    <>
      <Chip
        opensPicker
        tone="primary"
        icon={Calendar}
        label={label}
        accessibilityLabel={`${t('period.title')}: ${label}`}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <PresetSheet
          period={period}
          onSelect={selectPeriod}
          onSelectCustom={() => setOpenSheet('custom')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && (
        <CustomPeriodSheet
          initialPeriod={period}
          onSelect={selectPeriod}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
