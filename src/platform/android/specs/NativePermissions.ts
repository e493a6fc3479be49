import { type TurboModule, TurboModuleRegistry } from 'react-native';
import type { PermissionStatus } from '../../permissions';

export interface Spec extends TurboModule {
  getStatus(): Promise<PermissionStatus>;
  openSettings(page: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LekhapalPermissions');
