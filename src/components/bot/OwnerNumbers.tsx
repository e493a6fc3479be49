import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { setMembership, updateBotConfig } from '../../services/bot/botConfig';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { IconButton } from '../common/IconButton';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { MenuRowContent } from '../common/MenuRowContent';
import { MobileNumberFormSheet } from '../contacts/MobileNumberFormSheet';

export function OwnerNumbers({
  ownerNumbers,
}: {
  ownerNumbers: string[];
}): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const [isAdding, setIsAdding] = useState(false);

  function setIsOwner(mobileNumber: string, isOwner: boolean): Promise<void> {
    return updateBotConfig(account, config => ({
      ownerNumbers: setMembership(config.ownerNumbers, mobileNumber, isOwner),
    }));
  }

  async function addNumber(mobileNumber: string): Promise<void> {
    await setIsOwner(mobileNumber, true);
    setIsAdding(false);
  }

  const remove = useAction((mobileNumber: string) =>
    setIsOwner(mobileNumber, false),
  );

  return (
    <>
      <MenuGroup title={t('owners.title')}>
        {ownerNumbers.map(mobileNumber => (
          <MenuRowContent
            key={mobileNumber}
            icon={ShieldCheck}
            tone="success"
            label={formatMobileNumber(mobileNumber)}
          >
            <IconButton
              icon={X}
              color="secondaryText"
              label={t('remove', { name: formatMobileNumber(mobileNumber) })}
              onPress={() => remove.run(mobileNumber)}
            />
          </MenuRowContent>
        ))}
        <MenuLink
          icon={Plus}
          label={t('owners.add')}
          description={t('owners.description')}
          onPress={() => setIsAdding(true)}
        />
      </MenuGroup>
      {isAdding && (
        <MobileNumberFormSheet
          title={t('owners.add')}
          hint={t('owners.hint')}
          onSubmit={addNumber}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
