import BookOpenText from 'lucide-react-native/icons/book-open-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBalance } from '../../accounting/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LedgerDetails } from '../../services/masters/ledgerMasters';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { ScrollContent } from '../common/ScrollContent';
import { MasterCard } from './MasterCard';
import { MobileNumberMenu } from './MobileNumberMenu';

export function LedgerDetailsView({
  ledger,
}: {
  ledger: LedgerDetails;
}): ReactElement {
  const { t } = useTranslation(['masters', 'outstanding', 'common']);
  const navigation = useAppNavigation();
  const { ledgerId, creditDays } = ledger;
  return (
    <ScrollContent>
      <MobileNumberMenu contact={ledger} />
      <MasterCard
        title={ledger.name}
        fields={[
          [t('fields.group'), ledger.groupName],
          [t('fields.balanceToday'), formatBalance(ledger.closingBalance)],
          [
            t('common:columns.openingBalance'),
            formatBalance(ledger.openingBalance),
          ],
          [
            t('fields.creditDays'),
            creditDays ? t('outstanding:age', { count: creditDays }) : null,
          ],
          [t('fields.gstin'), ledger.gstin],
          [t('fields.pan'), ledger.pan],
          [t('fields.state'), ledger.state],
          [t('fields.address'), ledger.address],
        ]}
      />
      <MenuGroup>
        <MenuLink
          icon={BookOpenText}
          label={t('links.statement')}
          onPress={() => navigation.push('LedgerStatement', { ledgerId })}
        />
        {ledger.isParty && (
          <MenuLink
            icon={HandCoins}
            label={t('outstanding:title')}
            onPress={() => navigation.push('PartyOutstanding', { ledgerId })}
          />
        )}
      </MenuGroup>
    </ScrollContent>
  );
}
