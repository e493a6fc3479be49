import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrintConfig } from '../../documents/printConfig';
import { usePrintConfigForm } from '../../hooks/documents/usePrintConfigForm';
import { Button } from '../common/Button';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { ExampleInvoicePreview } from './ExampleInvoicePreview';
import { PaymentDetailsCard } from './PaymentDetailsCard';
import { PrintBlockSwitches } from './PrintBlockSwitches';
import { TitleAndCopiesCard } from './TitleAndCopiesCard';

export function PrintConfigForm({
  storedConfig,
}: {
  storedConfig: PrintConfig;
}): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { control, previewConfig, isDirty, save } =
    usePrintConfigForm(storedConfig);
  return (
    <Screen
      title={t('printConfig.title')}
      footer={
        <Button
          label={t('common:save')}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <ExampleInvoicePreview config={previewConfig} />
      <ScrollContent>
        <TitleAndCopiesCard control={control} />
        <PrintBlockSwitches control={control} group="header" />
        <PrintBlockSwitches control={control} group="columns" />
        <PrintBlockSwitches control={control} group="footer" />
        <PrintBlockSwitches control={control} group="other" />
        <PaymentDetailsCard control={control} config={previewConfig} />
      </ScrollContent>
      <DiscardChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
