import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type BillDetails,
  BLANK_BILL_DETAILS,
} from '../../accounting/pos/billDetails';
import { createBillEditor } from '../../services/pos/billEditor';
import type { BillFormSource } from '../../services/pos/billForm';
import { createBillSchema } from '../../services/pos/billSchema';
import { showErrorToast } from '../toasts';
import type { Action } from '../useAction';
import { useCompany } from '../useCompany';
import { useBillAction } from './useBillAction';
import { type BillLinesState, useBillLines } from './useBillLines';
import { useDraftAutosave } from './useDraftAutosave';

interface BillFormState {
  form: UseFormReturn<BillDetails>;
  lines: BillLinesState;
  save: Action<[]>;
  /** Null until `save` has succeeded. */
  savedBillId: number | null;
  discardDraft(): Promise<void>;
}

export function useBillForm({
  bill,
  initialDetails,
}: BillFormSource): BillFormState {
  const { t, i18n } = useTranslation('pos');
  const company = useCompany();
  const [editor] = useState(() => createBillEditor(company, bill));
  const [savedBillId, setSavedBillId] = useState<number | null>(null);
  const schema = useMemo(() => createBillSchema(i18n), [i18n]);
  const form = useForm<BillDetails>({
    defaultValues: initialDetails,
    resolver: yupResolver(schema),
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const lines = useBillLines(form);
  useDraftAutosave(editor, form.subscribe);

  async function saveBill(details: BillDetails): Promise<void> {
    setSavedBillId(await editor.saveBill(details));
  }

  /** The library would focus the first registered field, but lines register last and appear first. */
  function showErrors(errors: FieldErrors<BillDetails>): void {
    if (errors.lines) {
      lines.focusInvalidLine();
    } else {
      form.setFocus(errors.walkInName ? 'walkInName' : 'walkInMobileNumber');
    }
    showErrorToast(
      (errors.lines?.root ?? errors.lines)?.message ?? t('form.errors.invalid'),
    );
  }

  function discardDraft(): Promise<void> {
    // The reset replaces a pending autosave, which would store the draft again.
    form.reset(BLANK_BILL_DETAILS);
    return editor.saveDraft(BLANK_BILL_DETAILS);
  }

  const submit = form.handleSubmit(saveBill, showErrors);
  const save = useBillAction(() => submit());
  return { form, lines, save, savedBillId, discardDraft };
}
