import { createFakeAutoSend, type FakeAutoSend } from './autoSend';
import { createFakeBubble, type FakeBubble } from './bubble';
import { createFakeContacts, type FakeContacts } from './contacts';
import {
  createFakeIncomingMessages,
  type FakeIncomingMessages,
} from './incomingMessages';
import { createFakePermissions, type FakePermissions } from './permissions';

export interface FakeBotDependencies {
  incomingMessages: FakeIncomingMessages;
  autoSend: FakeAutoSend;
  bubble: FakeBubble;
  contacts: FakeContacts;
  permissions: FakePermissions;
}

/** The browser preview uses these fakes too, so they import neither Jest nor Node. */
export function createFakeBotDependencies(): FakeBotDependencies {
  const permissions = createFakePermissions();
  return {
    incomingMessages: createFakeIncomingMessages(),
    autoSend: createFakeAutoSend(),
    bubble: createFakeBubble(permissions),
    contacts: createFakeContacts(permissions),
    permissions,
  };
}
