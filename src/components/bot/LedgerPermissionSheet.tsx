import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAccountQuery } from '../../hooks/useQueries';
import {
  getFirmPermissions,
  setLedgerPermission,
} from '../../services/bot/ledgerPermissions';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { MenuSwitch } from '../common/MenuSwitch';
import { QueryView } from '../common/QueryView';
import { SheetRows } from './SheetRows';

interface LedgerPermissionSheetProps {
  companyId: string;
  mobileNumber: string;
  onClose(): void;
}

/** Each switch is saved at once. Open while it is mounted. */
export function LedgerPermissionSheet({
  companyId,
  mobileNumber,
  onClose,
}: LedgerPermissionSheetProps): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const sender = { companyId, mobileNumber };
  const query = useAccountQuery(['ledgerPermissions', sender], () =>
    getFirmPermissions(account, sender),
  );
  const save = useAction((ledgerId: string, isAllowed: boolean) =>
    setLedgerPermission(account, sender, ledgerId, isAllowed),
  );
  return (
    <BottomSheet title={t('ledgers.title')} onClose={onClose}>
      <AppText color="secondaryText">
        {t(query.data?.length === 0 ? 'ledgers.none' : 'ledgers.hint', {
          mobileNumber: formatMobileNumber(mobileNumber),
        })}
      </AppText>
      <SheetRows>
        <QueryView query={query}>
          {parties =>
            parties.map(({ ledgerId, name, isAllowed }) => (
              <MenuSwitch
                key={ledgerId}
                label={name}
                value={isAllowed}
                onChange={value => save.run(ledgerId, value)}
              />
            ))
          }
        </QueryView>
      </SheetRows>
    </BottomSheet>
  );
}
