import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Signal } from '../shared/services/device';

function signal(
  initial: boolean,
  follow: (set: (value: boolean) => void) => void,
): Signal<boolean> {
  const store = createStore(() => initial);
  follow(store.setState);
  return { get: store.getState, subscribe: store.subscribe };
}

/** iOS calls the app `inactive` under a prompt or the control centre, where it is still on screen. */
export const foreground = signal(AppState.currentState !== 'background', set =>
  AppState.addEventListener('change', state => set(state !== 'background')),
);

export const online = signal(true, set => {
  // Left on, the library polls a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => set(isConnected !== false));
});
