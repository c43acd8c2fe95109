import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Whether the app may draw over others. */
  isAllowed(): boolean;
  show(speed: string, limit: string, speeding: boolean, alert: string): void;
  hide(): void;
}

export default TurboModuleRegistry.get<Spec>('BubbleAndroid');
