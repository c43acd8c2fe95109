import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A partial wake lock: the CPU keeps running with the screen off. Both methods are idempotent. */
export interface Spec extends TurboModule {
  acquire(): void;
  release(): void;
}

export default TurboModuleRegistry.get<Spec>('WakeLockAndroid');
