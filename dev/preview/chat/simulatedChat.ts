import type { IncomingMessage } from '../../../src/platform/incomingMessages';
import type { AccountContext } from '../../../src/services/accountContext';
import { answerMessage } from '../../../src/services/bot/answerMessage';
import { getBotConfig } from '../../../src/services/bot/botConfig';
import { getBotLogPage } from '../../../src/services/bot/botLog';
import { deliverQueuedShares } from '../../../src/services/shareQueue/deliverShares';
import type { BrowserDependencies } from '../browserDependencies';
import type { ChatSender } from './chatSenders';

export interface ChatLine {
  chatId: string;
  kind: 'message' | 'reply' | 'note';
  text: string;
}

/** Returns the texts of the replies. The headless task never serves the demo, so there the bot is called directly. */
async function deliverMessage(
  { incomingMessages, backgroundTasks }: BrowserDependencies,
  account: AccountContext,
  message: IncomingMessage,
): Promise<string[]> {
  if (account.isDemo) {
    const replyTexts: string[] = [];
    const answers = await answerMessage(account, message, async text =>
      replyTexts.push(text),
    );
    if (answers.some(answer => answer.attachment)) {
      await deliverQueuedShares(account);
    }
    return replyTexts;
  }
  incomingMessages.receiveMessage(message);
  await backgroundTasks.runMessageTask();
  return incomingMessages.sentReplies.splice(0).map(reply => reply.text);
}

async function describeMissingReply(
  account: AccountContext,
  sinceTimestamp: number,
): Promise<string> {
  if (!(await getBotConfig(account)).isEnabled) {
    return 'No reply: the bot is off.';
  }
  const [entry] = (await getBotLogPage(account)).rows;
  return entry && entry.timestamp >= sinceTimestamp
    ? `No reply: logged as ${entry.result} (${entry.reason}).`
    : 'No reply: this is not a keyword. Try "help".';
}

/** Passes a message to the app's bot, and returns the lines that follow it in the chat. */
export async function sendChatMessage(
  dependencies: BrowserDependencies,
  account: AccountContext,
  { chatId, name }: ChatSender,
  text: string,
): Promise<ChatLine[]> {
  if (!dependencies.permissions.status.hasNotificationAccess) {
    return [
      {
        chatId,
        kind: 'note',
        text: 'No reply: the app has no notification access.',
      },
    ];
  }
  const timestamp = dependencies.clock.getTimestamp();
  const replyTexts = await deliverMessage(dependencies, account, {
    id: `${chatId}/${timestamp}`,
    app: 'whatsapp',
    chatId,
    timestamp,
    text,
    senderName: name,
    senderUri: null,
  });
  return replyTexts.length > 0
    ? replyTexts.map(replyText => ({ chatId, kind: 'reply', text: replyText }))
    : [
        {
          chatId,
          kind: 'note',
          text: await describeMissingReply(account, timestamp),
        },
      ];
}
