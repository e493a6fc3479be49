import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PartyReportRequest } from '../../services/documents/documentRequest';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SendToPartyButton } from './SendToPartyButton';

/** The footer of a party's report. */
export function PartyDocumentActions({
  request,
}: {
  request: PartyReportRequest;
}): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Files}
        label={t('actions.documents')}
        onPress={() => navigation.push('PartyDocuments', { request })}
      />
      <SendToPartyButton request={request} />
    </ButtonRow>
  );
}
