import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getNumbers(contactUri: string): Promise<string[]>;
  findNamesByNumber(mobileNumber: string): Promise<string[]>;
  findNumbersByName(name: string): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LekhapalContacts');
