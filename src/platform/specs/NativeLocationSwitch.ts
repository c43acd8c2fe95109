import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Whether location is switched on for the whole phone. */
  isOn(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LocationSwitch');
