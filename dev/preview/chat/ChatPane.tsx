import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import type { AppProps } from '../../../src/AppProviders';
import { useRefreshingQueryClient } from '../../../src/hooks/useRefreshingQueryClient';
import {
  enableBot,
  getBotConfig,
  updateBotConfig,
} from '../../../src/services/bot/botConfig';
import {
  type CompanyContext,
  getCompanyContext,
} from '../../../src/services/companyContext';
import { listQueuedShares } from '../../../src/services/shareQueue/shareQueue';
import { refreshDeviceStatus } from '../../../src/store/slices/botSlice';
import type { BrowserDependencies } from '../browserDependencies';
import { openBubbleScreen } from '../bubbleWindow';
import { ChatHistory } from './ChatHistory';
import { type ChatSender, listChatSenders } from './chatSenders';
import { type ChatLine, sendChatMessage } from './simulatedChat';

const EXAMPLE_OWNER_NUMBER = '+915559900001';

interface ChatPaneProps {
  app: AppProps;
  dependencies: BrowserDependencies;
}

function formatSender({ kind, name }: ChatSender): string {
  return `${kind}: ${name}`;
}

function CompanyChat({
  app,
  dependencies,
  company,
}: ChatPaneProps & { company: CompanyContext }): ReactElement | null {
  const { account } = company;
  const [senderLabel, setSenderLabel] = useState('');
  const [lines, setLines] = useState<ChatLine[]>([]);
  const { data } = useQuery(
    {
      queryKey: ['chat'],
      queryFn: async () => ({
        config: await getBotConfig(account),
        senders: await listChatSenders(company),
        shares: await listQueuedShares(account),
      }),
    },
    useRefreshingQueryClient(app.runtime),
  );
  if (!data) {
    return null;
  }
  const { config, senders, shares } = data;
  const sender =
    senders.find(other => formatSender(other) === senderLabel) ??
    senders.find(other => other.kind === 'Party') ??
    senders[0];
  const { chatId } = sender;
  const { status } = dependencies.permissions;

  async function setUpBot(): Promise<void> {
    status.hasNotificationAccess = true;
    await enableBot(account, company.companyId);
    await app.store.dispatch(refreshDeviceStatus());
  }

  async function submitMessage(form: FormData): Promise<void> {
    const text = String(form.get('text'));
    const responseLines = await sendChatMessage(
      dependencies,
      account,
      sender,
      text,
    );
    setLines(earlierLines => [
      ...earlierLines,
      { chatId, kind: 'message', text },
      ...responseLines,
    ]);
  }

  return (
    <>
      <select
        aria-label="Sender"
        value={formatSender(sender)}
        onChange={event => setSenderLabel(event.target.value)}
      >
        {senders.map((option, index) => (
          <option key={index}>{formatSender(option)}</option>
        ))}
      </select>
      <ChatHistory
        account={account}
        lines={lines.filter(line => line.chatId === chatId)}
        queuedShares={shares.filter(share => share.chatId === chatId)}
      />
      <form action={submitMessage}>
        <input
          required
          name="text"
          autoComplete="off"
          aria-label="Chat message"
          placeholder="statement, bill, help…"
        />
        <button>Send to the bot</button>
      </form>
      {!(config.isEnabled && status.hasNotificationAccess) && (
        <button onClick={setUpBot}>Turn on the bot</button>
      )}
      {config.ownerNumbers.length === 0 && (
        <button
          onClick={() =>
            updateBotConfig(account, { ownerNumbers: [EXAMPLE_OWNER_NUMBER] })
          }
        >
          Add an owner
        </button>
      )}
      <button
        onClick={() =>
          openBubbleScreen(app, { chatTitle: sender.name, app: 'whatsapp' })
        }
      >
        Tap the bubble
      </button>
    </>
  );
}

/** A WhatsApp chat as the other person sees it, answered by the app's own bot. */
export function ChatPane(props: ChatPaneProps): ReactElement {
  const { runtime, store } = props.app;
  const {
    session: { accountId },
    company: { activeCompany },
  } = useSyncExternalStore(store.subscribe, store.getState);
  return (
    <section className="chat">
      <h2>WhatsApp chat</h2>
      {accountId && activeCompany ? (
        <CompanyChat
          key={`${accountId}/${activeCompany.workbookId}`}
          {...props}
          company={getCompanyContext(
            runtime.getAccount(accountId),
            activeCompany,
          )}
        />
      ) : (
        <p>
          Open the demo or a company to message the bot as one of its parties.
        </p>
      )}
    </section>
  );
}
