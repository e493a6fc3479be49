import Hash from 'lucide-react-native/icons/hash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/useQueries';
import { getBillPrefix } from '../../services/pos/billPrefix';
import { Chip } from '../common/Chip';
import { PrefixSheet } from './PrefixSheet';

/** Shows the prefix of new bill numbers, and opens its editor. */
export function PrefixChip(): ReactElement | null {
  const { t } = useTranslation('pos');
  const { data: prefix } = useAccountQuery(['posPrefix'], getBillPrefix);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (prefix === undefined) {
    return null;
  }
  return (
    <>
      <Chip
        opensPicker
        icon={Hash}
        label={prefix}
        accessibilityLabel={`${t('prefix.title')}: ${prefix}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PrefixSheet prefix={prefix} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
