import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewChat } from '../../components/bot/PreviewChat';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PartyPickerSheet } from '../../components/contacts/PartyPickerSheet';
import { useCompanyQuery } from '../../hooks/useQueries';
import {
  getKeywordName,
  type Keyword,
  OWNER_KEYWORDS,
  PARTY_KEYWORDS,
} from '../../services/bot/keywords';
import { getNewestCompany } from '../../services/companies/firms';
import type { LedgerContact } from '../../services/contacts/ledgerContact';

const SENDER_KINDS = ['party', 'owner'] as const;
type SenderKind = (typeof SENDER_KINDS)[number];

const KEYWORDS_BY_SENDER: Record<SenderKind, Keyword[]> = {
  party: [...PARTY_KEYWORDS, 'help'],
  owner: [...OWNER_KEYWORDS, 'help'],
};

export function BotPreviewScreen(): ReactElement {
  const { t } = useTranslation('bot');
  const [senderKind, setSenderKind] = useState<SenderKind>('party');
  const [keyword, setKeyword] = useState<Keyword>('statement');
  const [party, setParty] = useState<LedgerContact | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const { data: newestCompany } = useCompanyQuery(
    ['botCompany'],
    ({ account, companyId }) => getNewestCompany(account, companyId),
  );
  const openPicker = (): void => setIsPicking(true);

  function selectSenderKind(kind: SenderKind): void {
    setSenderKind(kind);
    setKeyword(KEYWORDS_BY_SENDER[kind][0]);
  }

  function selectParty(selectedParty: LedgerContact): void {
    setParty(selectedParty);
    setIsPicking(false);
  }

  const toolbar = (
    <>
      <SegmentedControl
        options={SENDER_KINDS.map(value => ({
          value,
          label: t(`preview.senders.${value}`),
        }))}
        value={senderKind}
        onChange={selectSenderKind}
      />
      {senderKind === 'party' && party && (
        <ChipRow>
          <Chip
            opensPicker
            tone="primary"
            icon={User}
            label={party.name}
            onPress={openPicker}
          />
        </ChipRow>
      )}
      <ChipRow key={senderKind}>
        {KEYWORDS_BY_SENDER[senderKind].map(value => (
          <Chip
            key={value}
            label={getKeywordName(value)}
            isSelected={value === keyword}
            onPress={() => setKeyword(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen title={t('preview.title')} toolbar={toolbar}>
      {senderKind === 'party' && party === null ? (
        <EmptyState
          icon={MessageCircle}
          title={t('preview.description')}
          hint={t('preview.note')}
          action={{ label: t('chooseParty'), onPress: openPicker }}
        />
      ) : (
        <PreviewChat
          party={senderKind === 'party' ? party : null}
          keyword={keyword}
        />
      )}
      {isPicking && newestCompany && (
        <PartyPickerSheet
          company={newestCompany}
          onSelect={selectParty}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
