import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAccountQuery } from '../../hooks/useQueries';
import { getBotConfig, listServedFirms } from '../../services/bot/botConfig';
import type { BotLogEntry } from '../../services/bot/botLog';
import type { LinkTarget } from '../../services/bot/senderLink';
import {
  type CompanyContext,
  getCompanyContext,
} from '../../services/companyContext';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { MenuLink } from '../common/MenuLink';
import { QueryView } from '../common/QueryView';
import { PartyPickerSheet } from '../contacts/PartyPickerSheet';
import { LinkConfirmationSheet } from './LinkConfirmationSheet';
import { SheetRows } from './SheetRows';

interface LinkSenderSheetsProps {
  entry: BotLogEntry;
  onClose(): void;
}

/** Asks who an unknown sender is, in three steps: company or owner, party, confirmation. */
export function LinkSenderSheets({
  entry,
  onClose,
}: LinkSenderSheetsProps): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const [company, setCompany] = useState<CompanyContext | null>(null);
  const [target, setTarget] = useState<LinkTarget | null>(null);
  const query = useAccountQuery(['linkChoices'], async () => {
    const config = await getBotConfig(account);
    return {
      ownerNumbers: config.ownerNumbers,
      firms: await listServedFirms(account, config),
    };
  });

  if (target && query.data) {
    return (
      <LinkConfirmationSheet
        entry={entry}
        target={target}
        ownerNumbers={query.data.ownerNumbers}
        onClose={onClose}
      />
    );
  }
  if (company) {
    return (
      <PartyPickerSheet
        company={company}
        onSelect={party => setTarget({ kind: 'party', company, party })}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={t('link.question', { name: entry.senderName })}
      onClose={onClose}
    >
      <QueryView query={query}>
        {({ firms, ownerNumbers }) =>
          firms.length === 0 ? (
            <Banner tone="warning" message={t('log.reasons.noCompany')} />
          ) : (
            <SheetRows>
              {firms.map(({ companyId, name, workbooks }) => (
                <MenuLink
                  key={companyId}
                  icon={Users}
                  label={t('link.partyOf', { name })}
                  onPress={() =>
                    setCompany(getCompanyContext(account, workbooks[0]))
                  }
                />
              ))}
              {entry.mobileNumber === null && ownerNumbers.length > 0 && (
                <MenuLink
                  icon={ShieldCheck}
                  label={t('owners.one')}
                  onPress={() => setTarget({ kind: 'owner' })}
                />
              )}
            </SheetRows>
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
