import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/sessionThunks';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Divider } from '../common/Divider';
import { MenuLink } from '../common/MenuLink';

/** Asks whether to keep the account's data on the phone, and confirms a deletion. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [step, setStep] = useState<'choice' | 'confirmation' | null>(null);
  const keepData = useAction(() => dispatch(signOut(account, 'keep')));
  const deleteData = useAction(async () => {
    await dispatch(signOut(account, 'delete'));
    showSuccessToast(t('signOut.deleted'));
  });

  return (
    <>
      <Button
        variant="danger"
        icon={LogOut}
        label={t('signOut.title')}
        onPress={() => setStep('choice')}
      />
      {step === 'choice' && (
        <BottomSheet
          title={t('signOut.question')}
          isScrollable={false}
          onClose={() => setStep(null)}
        >
          <MenuLink
            icon={HardDrive}
            label={t('signOut.keep')}
            description={t('signOut.keepHint')}
            onPress={keepData.run}
          />
          <Divider />
          <MenuLink
            icon={Trash}
            tone="danger"
            label={t('signOut.delete')}
            description={t('signOut.deleteHint')}
            onPress={() => setStep('confirmation')}
          />
        </BottomSheet>
      )}
      {step === 'confirmation' && (
        <ConfirmDialog
          title={t('signOut.confirmTitle')}
          message={t('signOut.confirmMessage')}
          confirmLabel={t('signOut.confirm')}
          onConfirm={deleteData.run}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
