import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillableItem } from '../../services/pos/billLines';
import { MAX_LINE_COUNT } from '../../services/pos/billSchema';
import { Button } from '../common/Button';
import { ItemSheet } from './ItemSheet';

interface AddItemButtonProps {
  lineCount: number;
  onSelect(item: BillableItem): void;
}

export function AddItemButton({
  lineCount,
  onSelect,
}: AddItemButtonProps): ReactElement {
  const { t } = useTranslation('pos');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectItem(item: BillableItem): void {
    setIsSheetOpen(false);
    onSelect(item);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('form.addItem')}
        disabledReason={
          lineCount >= MAX_LINE_COUNT
            ? t('form.errors.tooManyLines', { maxCount: MAX_LINE_COUNT })
            : undefined
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ItemSheet
          onSelect={selectItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
