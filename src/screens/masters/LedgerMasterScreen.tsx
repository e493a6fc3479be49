import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { PartyBanner } from '../../components/contacts/PartyBanner';
import { LedgerDetailsView } from '../../components/masters/LedgerDetailsView';
import { MissingMaster } from '../../components/masters/MissingMaster';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { useCompanyQuery } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { getLedgerDetails } from '../../services/masters/ledgerMasters';

export function LedgerMasterScreen({
  route,
}: ScreenProps<'LedgerMaster'>): ReactElement {
  const { ledgerId } = route.params;
  const { t } = useTranslation('masters');
  const companyName = useCompanyOverview().name;
  const query = useCompanyQuery(['ledgerDetails', ledgerId], company =>
    getLedgerDetails(company, ledgerId),
  );
  return (
    <Screen title={t('ledgerTitle')} subtitle={companyName}>
      <PartyBanner ledgerId={ledgerId} />
      <QueryView query={query}>
        {ledger =>
          ledger ? (
            <LedgerDetailsView ledger={ledger} />
          ) : (
            <MissingMaster kind="ledger" />
          )
        }
      </QueryView>
    </Screen>
  );
}
