import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomerName } from '../../accounting/pos/billDetails';
import type { PosBill } from '../../database/account/posBillQueries';
import { useSharingAction } from '../../hooks/sharing/useSharingAction';
import { useCompany } from '../../hooks/useCompany';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import type { PreparedDocument } from '../../services/documents/preparedDocument';
import { buildBillDocument } from '../../services/pos/billDocument';
import {
  getBillMobileNumbers,
  saveBillMobileNumber,
} from '../../services/pos/billRecipient';
import { Button } from '../common/Button';
import { MobileNumberFormSheet } from '../contacts/MobileNumberFormSheet';
import { SendSheet } from '../sharing/SendSheet';

interface PendingSend {
  storedNumbers: string[];
  document: PreparedDocument;
}

interface CustomerSheetsProps extends PendingSend {
  bill: PosBill;
  onClose(): void;
}

/** Asks for the mobile number first if the customer has none. */
function CustomerSheets({
  bill,
  storedNumbers,
  document,
  onClose,
}: CustomerSheetsProps): ReactElement {
  const { t } = useTranslation('pos');
  const company = useCompany();
  const [mobileNumbers, setMobileNumbers] = useState(storedNumbers);
  const name = getCustomerName(bill.details);

  async function saveNumber(mobileNumber: string): Promise<void> {
    await saveBillMobileNumber(company, bill, mobileNumber);
    setMobileNumbers([mobileNumber]);
  }

  return mobileNumbers.length === 0 ? (
    <MobileNumberFormSheet
      title={name || t('walkIn')}
      hint={t('bill.mobileHint')}
      onSubmit={saveNumber}
      onClose={onClose}
    />
  ) : (
    <SendSheet
      name={name || formatMobileNumber(mobileNumbers[0])}
      mobileNumbers={mobileNumbers}
      document={document}
      onClose={onClose}
    />
  );
}

export function SendBillButton({ bill }: { bill: PosBill }): ReactElement {
  const { t } = useTranslation('pos');
  const company = useCompany();
  const [pendingSend, setPendingSend] = useState<PendingSend | null>(null);
  const prepare = useSharingAction(async () =>
    setPendingSend({
      storedNumbers: await getBillMobileNumbers(company, bill),
      document: await buildBillDocument(company, bill.billId),
    }),
  );
  return (
    <>
      <Button
        icon={Send}
        label={t('bill.send')}
        isLoading={prepare.isRunning}
        disabledReason={prepare.disabledReason}
        onPress={prepare.run}
      />
      {pendingSend && (
        <CustomerSheets
          {...pendingSend}
          bill={bill}
          onClose={() => setPendingSend(null)}
        />
      )}
    </>
  );
}
