import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBillAmounts } from '../../hooks/pos/useBillAmounts';
import { useBillForm } from '../../hooks/pos/useBillForm';
import { showSuccessToast } from '../../hooks/toasts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { BillFormSource } from '../../services/pos/billForm';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { CustomerCard } from './CustomerCard';
import { DiscardDraftButton } from './DiscardDraftButton';
import { LinesCard } from './LinesCard';
import { PaymentCard } from './PaymentCard';
import { SaveBar } from './SaveBar';

/** A new bill is kept as a draft. A saved bill changes only on Save. */
export function BillForm({ source }: { source: BillFormSource }): ReactElement {
  const { t } = useTranslation('pos');
  const navigation = useAppNavigation();
  // Read once: `source` reloads, and saving a draft gives it a number.
  const [editedNumber] = useState(source.bill?.number ?? '');
  const isEditing = editedNumber !== '';
  const { form, lines, save, savedBillId, discardDraft } = useBillForm(source);
  const { lineAmounts, totals } = useBillAmounts(form.control, source.seller);
  const chargesGst = Boolean(source.seller.gstin);

  // An effect runs after the render that releases `DiscardChangesGuard`.
  useEffect(() => {
    if (savedBillId === null) {
      return;
    }
    if (isEditing) {
      showSuccessToast(t('form.saved'));
      navigation.goBack();
    } else {
      navigation.replace('PosBill', { billId: savedBillId });
    }
  }, [navigation, savedBillId, isEditing, t]);

  return (
    <Screen
      title={isEditing ? t('form.editTitle') : t('newBill')}
      subtitle={editedNumber || source.seller.name}
      actions={!isEditing && <DiscardDraftButton onDiscard={discardDraft} />}
      footer={
        <SaveBar
          lineCount={lineAmounts.length}
          totalAmount={totals.totalAmount}
          save={save}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          <LinesCard
            lines={lines}
            lineAmounts={lineAmounts}
            chargesGst={chargesGst}
          />
          <CustomerCard posCompany={source.posCompany} />
          <PaymentCard totals={totals} chargesGst={chargesGst} />
        </ScrollContent>
      </FormProvider>
      <DiscardChangesGuard
        hasChanges={isEditing && form.formState.isDirty && savedBillId === null}
      />
    </Screen>
  );
}
