import type {
  IncomingMessage,
  IncomingMessages,
  ListenerStatus,
} from '../../src/platform/incomingMessages';

type ReceivedMessage = Pick<IncomingMessage, 'chatId' | 'text' | 'timestamp'> &
  Partial<Pick<IncomingMessage, 'app' | 'senderName' | 'senderUri'>>;

export interface SentReply {
  message: IncomingMessage;
  text: string;
}

export interface FakeIncomingMessages extends IncomingMessages {
  isEnabled: boolean;
  /** False makes `sendReply` reject. */
  isReplyAvailable: boolean;
  listenerStatus: ListenerStatus;
  sentReplies: SentReply[];
  /** Queues a message unless it is a repost or the queue is disabled. Does not run the message task. */
  receiveMessage(message: ReceivedMessage): void;
}

function completeMessage(message: ReceivedMessage): IncomingMessage {
  const { chatId, text, timestamp, app = 'whatsapp' } = message;
  return {
    id: JSON.stringify([app, chatId, timestamp, text]),
    app,
    chatId,
    timestamp,
    text,
    senderName: message.senderName ?? 'Sender',
    senderUri: message.senderUri ?? null,
  };
}

export function createFakeIncomingMessages(): FakeIncomingMessages {
  const seenMessages = new Map<string, IncomingMessage>();
  const queuedMessages = new Map<string, IncomingMessage>();

  const fake: FakeIncomingMessages = {
    isEnabled: false,
    isReplyAvailable: true,
    listenerStatus: { isConnected: true, lastMessageTimestamp: null },
    sentReplies: [],
    receiveMessage(receivedMessage) {
      const message = completeMessage(receivedMessage);
      if (fake.isEnabled && !seenMessages.has(message.id)) {
        seenMessages.set(message.id, message);
        queuedMessages.set(message.id, message);
        fake.listenerStatus.lastMessageTimestamp = message.timestamp;
      }
    },
    async setEnabled(isEnabled) {
      fake.isEnabled = isEnabled;
      if (!isEnabled) {
        queuedMessages.clear();
      }
    },
    getQueuedMessages: async () => [...queuedMessages.values()],
    async removeMessage(messageId) {
      queuedMessages.delete(messageId);
    },
    async sendReply(messageId, text) {
      const message = seenMessages.get(messageId);
      if (!message || !fake.isReplyAvailable) {
        throw new Error('No reply action is available for messageId');
      }
      fake.sentReplies.push({ message, text });
    },
    getListenerStatus: async () => ({ ...fake.listenerStatus }),
    async rebindListener() {
      fake.listenerStatus.isConnected = true;
    },
  };
  return fake;
}
