import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharingAction } from '../../hooks/sharing/useSharingAction';
import { useCompany } from '../../hooks/useCompany';
import {
  getLedgerContact,
  type LedgerContact,
} from '../../services/contacts/ledgerContact';
import { buildDocument } from '../../services/documents/buildDocument';
import { requireFound } from '../../services/documents/documentError';
import type { PartyDocumentRequest } from '../../services/documents/documentRequest';
import type { PreparedDocument } from '../../services/documents/preparedDocument';
import { Button } from '../common/Button';
import { MobileNumberSheet } from '../contacts/MobileNumberSheet';
import { SendSheet } from './SendSheet';

interface PendingSend {
  contact: LedgerContact;
  document: PreparedDocument;
}

interface PartySheetsProps extends PendingSend {
  onClose(): void;
}

/** Asks for the mobile number first if the party has none. */
function PartySheets({
  contact,
  document,
  onClose,
}: PartySheetsProps): ReactElement {
  const [mobileNumbers, setMobileNumbers] = useState(contact.mobileNumbers);
  return mobileNumbers.length === 0 ? (
    <MobileNumberSheet
      contact={contact}
      onSaved={mobileNumber => setMobileNumbers([mobileNumber])}
      onClose={onClose}
    />
  ) : (
    <SendSheet
      name={contact.name}
      mobileNumbers={mobileNumbers}
      document={document}
      onClose={onClose}
    />
  );
}

export function SendToPartyButton({
  request,
}: {
  request: PartyDocumentRequest;
}): ReactElement {
  const { t, i18n } = useTranslation('documents');
  const company = useCompany();
  const [pendingSend, setPendingSend] = useState<PendingSend | null>(null);
  const prepare = useSharingAction(async () =>
    setPendingSend({
      contact: requireFound(
        i18n,
        await getLedgerContact(company, request.ledgerId),
      ),
      document: await buildDocument(company, request),
    }),
  );
  return (
    <>
      <Button
        icon={Send}
        label={t('actions.sendToParty')}
        isLoading={prepare.isRunning}
        disabledReason={prepare.disabledReason}
        onPress={prepare.run}
      />
      {pendingSend && (
        <PartySheets {...pendingSend} onClose={() => setPendingSend(null)} />
      )}
    </>
  );
}
