import Copy from 'lucide-react-native/icons/copy';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useRuntime';
import { IconButton } from '../common/IconButton';

export function VoucherHeaderActions({
  voucherNumber,
}: {
  voucherNumber: string;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { clipboard } = useDependencies();
  const navigation = useAppNavigation();

  function copyNumber(): void {
    clipboard.copyText(voucherNumber);
    showSuccessToast(t('voucher.numberCopied'));
  }

  return (
    <>
      {voucherNumber !== '' && (
        <IconButton
          icon={Copy}
          label={t('voucher.copyNumber')}
          onPress={copyNumber}
        />
      )}
      <IconButton
        icon={SlidersHorizontal}
        label={t('printConfig.title')}
        onPress={() => navigation.push('PrintConfig')}
      />
    </>
  );
}
