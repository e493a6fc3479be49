import Building from 'lucide-react-native/icons/building';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BubbleSheet } from '../../components/bubble/BubbleSheet';
import { BottomSheet } from '../../components/common/BottomSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { useAccountQuery } from '../../hooks/useQueries';
import { useDependencies } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { BubbleScreenProps } from '../../platform/bubble';
import { matchChat } from '../../services/bubble/chatParty';
import { restoreSession } from '../../store/sessionThunks';

function NoticeSheet({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('bot');
  const { bubble } = useDependencies();
  return (
    <BottomSheet title={t('bubble.title')} onClose={() => bubble.closeScreen()}>
      {children}
    </BottomSheet>
  );
}

function NoCompany(): ReactElement {
  const { t } = useTranslation('bot');
  return (
    <EmptyState
      icon={Building}
      title={t('bubble.noCompany')}
      hint={t('bubble.noCompanyHint')}
    />
  );
}

function AccountSheet({ chat }: { chat: BubbleScreenProps }): ReactElement {
  const query = useAccountQuery(['chatMatches', chat.chatTitle], account =>
    matchChat(account, chat.chatTitle),
  );
  return query.data?.length ? (
    <BubbleSheet matches={query.data} chat={chat} />
  ) : (
    <NoticeSheet>
      <QueryView query={query}>{() => <NoCompany />}</QueryView>
    </NoticeSheet>
  );
}

/** A sheet over WhatsApp. A tap on the bubble can start the process, so it restores the session itself. */
export function BubbleScreen(chat: BubbleScreenProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { isRestoring, accountId } = useAppSelector(state => state.session);
  const hasCompany = useAppSelector(
    state => state.company.activeCompany !== null,
  );
  useEffect(() => {
    if (isRestoring) {
      dispatch(restoreSession());
    }
  }, [dispatch, isRestoring]);

  if (isRestoring) {
    return null;
  }
  return accountId === null || !hasCompany ? (
    <NoticeSheet>
      <NoCompany />
    </NoticeSheet>
  ) : (
    <AccountSheet key={accountId} chat={chat} />
  );
}
