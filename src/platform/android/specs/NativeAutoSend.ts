import { type TurboModule, TurboModuleRegistry } from 'react-native';
import type { AutoSendResult, DiagnosticEntry } from '../../autoSend';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): Promise<void>;
  isDeviceUnlocked(): Promise<boolean>;
  waitForResult(): Promise<AutoSendResult>;
  getDiagnostics(): Promise<DiagnosticEntry[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LekhapalAutoSend');
