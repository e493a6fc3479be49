import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../accounting/dates';
import type { VoucherDetail } from '../../accounting/voucherDetail';
import { useCompany } from '../../hooks/useCompany';
import {
  useVoucherRecipient,
  type VoucherRecipient,
} from '../../hooks/vouchers/useVoucherRecipient';
import { buildDocument } from '../../services/documents/buildDocument';
import { AppText } from '../common/AppText';
import { ChipRow } from '../common/ChipRow';
import { formatCaption } from '../common/formatCaption';
import { OptionChip } from '../common/OptionChip';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { DocumentPreview } from '../documents/DocumentPreview';
import { PrintAndShareButtons } from '../sharing/PrintAndShareButtons';
import { SendToPartyButton } from '../sharing/SendToPartyButton';
import { VoucherDetails } from './VoucherDetails';
import { VoucherHeaderActions } from './VoucherHeaderActions';

type VoucherTab = 'preview' | 'details';

const TABS: VoucherTab[] = ['preview', 'details'];

function RecipientPicker({
  recipient,
}: {
  recipient: VoucherRecipient;
}): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <ChipRow>
      <OptionChip
        icon={Users}
        title={t('voucher.copyFor')}
        options={[
          { value: null, label: t('voucher.wholeVoucher') },
          ...recipient.selectableParties.map(({ ledgerId, name }) => ({
            value: ledgerId,
            label: t('voucher.partyOnly', { name }),
          })),
        ]}
        value={recipient.ledgerId}
        onChange={recipient.selectLedger}
      />
    </ChipRow>
  );
}

function VoucherFooter({
  recipient,
}: {
  recipient: VoucherRecipient;
}): ReactElement {
  const { t } = useTranslation('documents');
  const company = useCompany();
  const { request } = recipient;
  return (
    <>
      <PrintAndShareButtons
        getDocument={() => buildDocument(company, request)}
        sendButton={
          request.kind === 'partyVouchers' ? (
            <SendToPartyButton request={request} />
          ) : null
        }
      />
      {request.kind === 'voucher' && recipient.selectableParties.length > 0 && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('voucher.chooseParty')}
        </AppText>
      )}
    </>
  );
}

interface VoucherViewProps {
  voucher: VoucherDetail;
  /** The ledger whose report opened the voucher. */
  ledgerId?: string;
}

export function VoucherView({
  voucher,
  ledgerId,
}: VoucherViewProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const [tab, setTab] = useState<VoucherTab>('preview');
  const recipient = useVoucherRecipient(voucher, ledgerId);
  const toolbar = (
    <>
      <SegmentedControl<VoucherTab>
        options={TABS.map(value => ({ value, label: t(`voucher.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {recipient.selectableParties.length > 0 && (
        <RecipientPicker recipient={recipient} />
      )}
    </>
  );
  return (
    <Screen
      title={voucher.typeName ?? t(`common:voucherTypes.${voucher.type}`)}
      subtitle={formatCaption([voucher.number, formatDate(voucher.date)])}
      actions={<VoucherHeaderActions voucherNumber={voucher.number} />}
      toolbar={toolbar}
      footer={<VoucherFooter recipient={recipient} />}
    >
      {tab === 'preview' ? (
        <DocumentPreview request={recipient.request} />
      ) : (
        <VoucherDetails voucher={voucher} />
      )}
    </Screen>
  );
}
