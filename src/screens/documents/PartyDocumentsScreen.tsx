import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { DateChip } from '../../components/common/DateChip';
import { PeriodControl } from '../../components/common/PeriodControl';
import { Screen } from '../../components/common/Screen';
import { DocumentPreview } from '../../components/documents/DocumentPreview';
import { PrintAndShareButtons } from '../../components/sharing/PrintAndShareButtons';
import { SendToPartyButton } from '../../components/sharing/SendToPartyButton';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { buildDocument } from '../../services/documents/buildDocument';
import type { PartyReportRequest } from '../../services/documents/documentRequest';
import { requireParty } from '../../services/documents/partyDetails';

const KINDS: PartyReportRequest['kind'][] = [
  'statement',
  'partyOutstanding',
  'confirmation',
  'itemsBought',
  'receipts',
];

export function PartyDocumentsScreen({
  route,
}: ScreenProps<'PartyDocuments'>): ReactElement {
  const { t } = useTranslation('documents');
  const company = useCompany();
  const today = useRuntime().getToday();
  const initial = route.params.request;
  const { ledgerId } = initial;
  const party = useCompanyQuery(['partyDetails', ledgerId], () =>
    requireParty(company, ledgerId),
  );
  const [kind, setKind] = useState(initial.kind);
  const [period, setPeriod] = useReportPeriod(
    'period' in initial ? initial.period : undefined,
  );
  const [asOfDate, setAsOfDate] = useState(
    'asOfDate' in initial ? initial.asOfDate : today,
  );
  const request: PartyReportRequest =
    kind === 'partyOutstanding'
      ? { kind, ledgerId, asOfDate }
      : { kind, ledgerId, period };

  const toolbar = (
    <>
      <ChipRow>
        {KINDS.map(value => (
          <Chip
            key={value}
            label={t(`titles.${value}`)}
            isSelected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {kind === 'partyOutstanding' ? (
          <DateChip
            label={t('preview.asOf')}
            date={asOfDate}
            onChange={setAsOfDate}
          />
        ) : (
          <PeriodControl period={period} onChange={setPeriod} />
        )}
      </ChipRow>
    </>
  );
  return (
    <Screen
      title={t('actions.documents')}
      subtitle={party.data?.name}
      toolbar={toolbar}
      footer={
        <PrintAndShareButtons
          getDocument={() => buildDocument(company, request)}
          sendButton={<SendToPartyButton request={request} />}
        />
      }
    >
      <DocumentPreview request={request} />
    </Screen>
  );
}
