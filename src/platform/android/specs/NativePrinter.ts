import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  printHtml(jobName: string, html: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LekhapalPrinter');
