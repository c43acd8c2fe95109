import type { StoreApi } from 'zustand';
import type { Services } from '../../src/shared/services';
import type { Signal } from '../../src/shared/services/device';
import { SPOTS } from '../sample/drives';
import { clock } from '../simulator/clock';
import { location } from '../simulator/drive';
import { createEmitter } from '../simulator/emitter';
import { push } from '../simulator/push';
import { permissions } from './device/permissions';
import { photos } from './device/photos';
import { ask } from './device/prompt';
import { backend, signIn } from './device/remote';
import { speech, tones } from './device/sound';
import { useDevice, useDisplay } from './device/state';
import { secrets, storage } from './device/storage';
import { MapView } from './map/MapView';

const signalOf = <State>(
  store: StoreApi<State>,
  pick: (state: State) => boolean,
): Signal<boolean> => ({
  get: () => pick(store.getState()),
  subscribe: listener =>
    store.subscribe(
      (now, before) => pick(now) !== pick(before) && listener(pick(now)),
    ),
});

const shared = createEmitter<string>();

export function shareIntoApp(text: string): void {
  useDisplay.setState({ foreground: true });
  shared.emit(text);
}

/** A browser cannot read another site's redirects, so this is the one short link that resolves. */
export const SAMPLE_SHORT_LINK = 'https://maps.app.goo.gl/ChoBenThanh';

async function nextRedirect(url: string): Promise<string | null> {
  if (!useDevice.getState().online) throw new Error('The phone is offline.');
  const { lat, lon } = SPOTS.benThanhMarket;
  return url === SAMPLE_SHORT_LINK
    ? `https://www.google.com/maps/place/Chợ+Bến+Thành/data=!3d${lat}!4d${lon}`
    : null;
}

export const browserServices: Services = {
  clock,
  location,
  push,
  permissions,
  speech,
  tones,
  storage,
  secrets,
  photos,
  signIn,
  backend,
  MapView,
  foreground: signalOf(useDisplay, display => display.foreground),
  online: signalOf(useDevice, device => device.online),
  background: {
    start: async (notice, onStopPressed) =>
      useDisplay.setState({ service: { notice, onStopPressed } }),
    update: async notice =>
      useDisplay.setState(({ service }) => ({
        service: service && { ...service, notice },
      })),
    stop: async () => useDisplay.setState({ service: null }),
    notify: async notification => useDisplay.setState({ notification }),
  },
  bubble: {
    show: bubble => useDisplay.setState({ bubble }),
    hide: () => useDisplay.setState({ bubble: null }),
  },
  keepAwake: { set: awake => useDisplay.setState({ awake }) },
  incomingLinks: { subscribe: shared.subscribe },
  redirects: { next: nextRedirect },
  sharing: { share: text => ask(`Share: ${text}`, { Done: undefined }) },
};
