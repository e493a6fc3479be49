import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PosBill } from '../../database/account/posBillQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { cancelBill, deleteBill } from '../../services/pos/storedBills';
import { IconButton } from '../common/IconButton';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { BillConfirmDialog } from './BillConfirmDialog';

type MenuAction = 'printConfig' | 'edit' | 'cancel' | 'delete';

interface BillMenuProps {
  bill: PosBill;
  onDeleted?(): void;
}

export function BillMenu({ bill, onDeleted }: BillMenuProps): ReactElement {
  const { t } = useTranslation(['pos', 'documents']);
  const company = useCompany();
  const navigation = useAppNavigation();
  const [openModal, setOpenModal] = useState<
    'menu' | 'cancel' | 'delete' | null
  >(null);
  const closeModal = (): void => setOpenModal(null);

  const options: SheetOption<MenuAction>[] = [
    {
      value: 'printConfig',
      icon: SlidersHorizontal,
      label: t('documents:printConfig.title'),
    },
  ];
  if (bill.status === 'saved') {
    options.push(
      { value: 'edit', icon: Pencil, label: t('bill.edit') },
      {
        value: 'cancel',
        icon: Ban,
        label: t('confirm.cancel.label'),
      },
    );
  }
  if (bill.tallyVoucherId === null) {
    options.push({
      value: 'delete',
      icon: Trash,
      label: t('confirm.delete.label'),
    });
  }

  function selectAction(action: MenuAction): void {
    if (action === 'printConfig') {
      closeModal();
      navigation.push('PrintConfig');
    } else if (action === 'edit') {
      closeModal();
      navigation.navigate('PosBillForm', { billId: bill.billId });
    } else {
      setOpenModal(action);
    }
  }

  async function confirmDeletion(): Promise<void> {
    await deleteBill(company, bill.billId);
    onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('bill.more')}
        onPress={() => setOpenModal('menu')}
      />
      {openModal === 'menu' && (
        <OptionSheet
          title={bill.number}
          options={options}
          onSelect={selectAction}
          onClose={closeModal}
        />
      )}
      {openModal === 'cancel' && (
        <BillConfirmDialog
          action="cancel"
          onConfirm={() => cancelBill(company, bill.billId)}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <BillConfirmDialog
          action="delete"
          onConfirm={confirmDeletion}
          onClose={closeModal}
        />
      )}
    </>
  );
}
