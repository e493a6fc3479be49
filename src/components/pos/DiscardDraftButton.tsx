import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../common/IconButton';
import { BillConfirmDialog } from './BillConfirmDialog';

export function DiscardDraftButton({
  onDiscard,
}: {
  onDiscard(): Promise<void>;
}): ReactElement {
  const { t } = useTranslation('pos');
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardAndClose(): Promise<void> {
    await onDiscard();
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="secondaryText"
        label={t('confirm.discard.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BillConfirmDialog
          action="discard"
          onConfirm={discardAndClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
