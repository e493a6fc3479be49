import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PartyGroup } from '../../database/books/groupQueries';
import type { OutstandingOptions } from '../../hooks/outstanding/useOutstandingReport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { OUTSTANDING_SORT_KEYS } from '../../services/outstanding/outstandingSort';
import { Chip } from '../common/Chip';
import { DateChip } from '../common/DateChip';
import { OptionChip } from '../common/OptionChip';

interface OutstandingFiltersProps {
  options: OutstandingOptions;
  groups: readonly PartyGroup[];
  onChange(changes: Partial<OutstandingOptions>): void;
}

export function OutstandingFilters({
  options,
  groups,
  onChange,
}: OutstandingFiltersProps): ReactElement {
  const { t } = useTranslation('outstanding');
  const navigation = useAppNavigation();
  return (
    <>
      <DateChip
        label={t('filters.asOf')}
        date={options.asOfDate}
        onChange={asOfDate => onChange({ asOfDate })}
      />
      <Chip
        label={t('filters.overdue')}
        isSelected={options.overdueOnly}
        onPress={() => onChange({ overdueOnly: !options.overdueOnly })}
      />
      <OptionChip
        title={t('sort.title')}
        icon={ArrowUpDown}
        options={OUTSTANDING_SORT_KEYS.map(value => ({
          value,
          label: t(`sort.${value}`),
        }))}
        value={options.sortKey}
        onChange={sortKey => onChange({ sortKey })}
      />
      <OptionChip
        title={t('filters.group')}
        options={[
          { value: undefined, label: t('filters.allGroups') },
          ...groups.map(group => ({ value: group.groupId, label: group.name })),
        ]}
        value={options.groupId}
        onChange={groupId => onChange({ groupId })}
      />
      <Chip
        icon={CalendarClock}
        label={t('filters.slabs')}
        onPress={() => navigation.push('AgeingSlabs')}
      />
    </>
  );
}
