import Building from 'lucide-react-native/icons/building';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../hooks/useRuntime';
import type { BubbleScreenProps } from '../../platform/bubble';
import {
  type ChatMatch,
  isMatchedByName,
} from '../../services/bubble/chatParty';
import type { LedgerContact } from '../../services/contacts/ledgerContact';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChipRow } from '../common/ChipRow';
import { OptionChip } from '../common/OptionChip';
import { PartyPickerSheet } from '../contacts/PartyPickerSheet';
import { PartyActions } from './PartyActions';

interface BubbleSheetProps {
  /** At least one. */
  matches: ChatMatch[];
  chat: BubbleScreenProps;
}

/** Starts with the detected party, or with the picker if there is none. */
export function BubbleSheet({ matches, chat }: BubbleSheetProps): ReactElement {
  const { t } = useTranslation('bot');
  const { bubble } = useDependencies();
  const [match, setMatch] = useState(
    matches.find(({ party }) => party !== null) ?? matches[0],
  );
  const [isPicking, setIsPicking] = useState(match.party === null);
  const { company, party } = match;
  // A chat with a ledger's name stays that party's, also after another party's PDF is sent from it.
  const recordedChat = isMatchedByName(matches, chat.chatTitle)
    ? { app: chat.app }
    : chat;

  function selectParty(selectedParty: LedgerContact): void {
    setMatch({ ...match, party: selectedParty });
    setIsPicking(false);
  }

  if (isPicking) {
    return (
      <PartyPickerSheet
        company={company}
        onSelect={selectParty}
        onClose={() => setIsPicking(false)}
      />
    );
  }
  return (
    <BottomSheet title={t('bubble.title')} onClose={() => bubble.closeScreen()}>
      {matches.length > 1 && (
        <ChipRow>
          <OptionChip
            icon={Building}
            title={t('bubble.company')}
            options={matches.map(({ firmName }, index) => ({
              value: index,
              label: firmName,
            }))}
            value={matches.findIndex(
              other => other.company.companyId === company.companyId,
            )}
            onChange={index => setMatch(matches[index])}
          />
        </ChipRow>
      )}
      {party ? (
        <PartyActions
          key={`${company.companyId}/${party.ledgerId}`}
          company={company}
          party={party}
          chat={recordedChat}
        />
      ) : (
        <AppText color="secondaryText">{t('bubble.noParty')}</AppText>
      )}
      <Button
        variant="secondary"
        icon={Users}
        label={t(party ? 'bubble.changeParty' : 'chooseParty')}
        onPress={() => setIsPicking(true)}
      />
    </BottomSheet>
  );
}
