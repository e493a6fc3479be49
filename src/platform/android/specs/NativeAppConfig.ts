import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The Gradle properties of this build. */
export interface AppConfig {
  licenceServerUrl: string;
  supportChatUrl: string;
  googleWebClientId: string;
}

export interface Spec extends TurboModule {
  getConfig(): AppConfig;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LekhapalAppConfig');
