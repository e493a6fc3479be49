import { type TurboModule, TurboModuleRegistry } from 'react-native';
import type { MessagingApp } from '../../messaging';

/** Declared here because codegen cannot resolve an imported parameter type. */
interface NativeChatTarget {
  app: string;
  mobileNumber: string;
  autoSendTitles: string[] | null;
}

interface NativeFile {
  path: string;
  mimeType: string;
}

export interface Spec extends TurboModule {
  getInstalledApps(): Promise<MessagingApp[]>;
  shareFileToChat(
    target: NativeChatTarget,
    file: NativeFile,
    message: string,
  ): Promise<void>;
  openChat(target: NativeChatTarget, message: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LekhapalMessaging');
