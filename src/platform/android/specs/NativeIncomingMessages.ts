import { type TurboModule, TurboModuleRegistry } from 'react-native';
import type { IncomingMessage, ListenerStatus } from '../../incomingMessages';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): Promise<void>;
  getQueuedMessages(): Promise<IncomingMessage[]>;
  removeMessage(messageId: string): Promise<void>;
  sendReply(messageId: string, text: string): Promise<void>;
  getListenerStatus(): Promise<ListenerStatus>;
  rebindListener(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'LekhapalIncomingMessages',
);
