import type { CachedFile } from '../../src/platform/documentOutput';
import type {
  ChatTarget,
  Messaging,
  MessagingApp,
} from '../../src/platform/messaging';

export interface OpenedChat {
  target: ChatTarget;
  message: string;
  file?: CachedFile;
}

export interface FakeMessaging extends Messaging {
  openedChats: OpenedChat[];
}

export function createFakeMessaging(
  installedApps: MessagingApp[] = ['whatsapp'],
): FakeMessaging {
  const openedChats: OpenedChat[] = [];
  return {
    openedChats,
    getInstalledApps: async () => installedApps,
    async shareFileToChat(target, file, message) {
      openedChats.push({ target, file, message });
    },
    async openChat(target, message) {
      openedChats.push({ target, message });
    },
  };
}
