import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PrintConfig } from '../../documents/printConfig';
import { createPrintConfigSchema } from '../../services/documents/printConfigSchema';
import { savePrintConfig } from '../../services/documents/storedPrintConfig';
import { showErrorToast, showSuccessToast } from '../toasts';
import { type Action, useAction } from '../useAction';
import { useCompany } from '../useCompany';

const PREVIEW_DEBOUNCE_MS = 300;

interface PrintConfigFormState {
  control: Control<PrintConfig>;
  /** The unsaved values, debounced so that typing does not render an invoice for each key. */
  previewConfig: PrintConfig;
  isDirty: boolean;
  save: Action<[]>;
}

export function usePrintConfigForm(
  storedConfig: PrintConfig,
): PrintConfigFormState {
  const { t } = useTranslation('documents');
  const company = useCompany();
  const schema = useMemo(() => createPrintConfigSchema(t), [t]);
  const { control, formState, handleSubmit, reset } = useForm<PrintConfig>({
    defaultValues: storedConfig,
    resolver: yupResolver(schema),
    mode: 'onTouched',
  });
  const values = useWatch({ control });
  const [previewConfig, setPreviewConfig] = useState(storedConfig);

  useEffect(() => {
    const timer = setTimeout(
      () => setPreviewConfig(schema.cast(values)),
      PREVIEW_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [schema, values]);

  async function saveConfig(config: PrintConfig): Promise<void> {
    await savePrintConfig(company, config);
    reset(config);
    showSuccessToast(t('printConfig.saved'));
  }

  const submit = handleSubmit(saveConfig, () =>
    showErrorToast(t('printConfig.errors.invalid')),
  );
  const save = useAction(() => submit());
  return { control, previewConfig, isDirty: formState.isDirty, save };
}
