import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Removes and returns the text that the share extension left. */
  take(): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('ShareInboxIOS');
