import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): Promise<void>;
  startManualMode(): Promise<void>;
  stopManualMode(): Promise<void>;
  isManualModeRunning(): Promise<boolean>;
  closeScreen(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LekhapalBubble');
