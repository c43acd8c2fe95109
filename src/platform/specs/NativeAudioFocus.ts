import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Turns other apps' sound down. False during a phone call. */
  acquire(): Promise<boolean>;
  /** Gives it back after the delay, unless it is acquired again first. */
  releaseAfter(delayMs: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioFocus');
