import { activate, deactivate } from '@thehale/react-native-keep-awake';
import type { KeepAwake } from '../shared/services/device';
import { foreground } from './signals';

export function createKeepAwake(): KeepAwake {
  let wanted = false;
  // Android keeps the flag on a window, and a drive can outlive its window.
  foreground.subscribe(visible => visible && wanted && activate());
  return {
    set(awake) {
      wanted = awake;
      if (awake) activate();
      else deactivate();
    },
  };
}
