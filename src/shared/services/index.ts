import type { ComponentType } from 'react';
import type * as device from './device';
import type { MapViewProps } from './mapView';
import type { Backend, PushChannel, SignIn } from './remote';

/** Everything that the app needs from a phone or a server. An entry point builds it. */
export interface Services {
  clock: device.Clock;
  /** True while the app is on screen. */
  foreground: device.Signal<boolean>;
  online: device.Signal<boolean>;
  location: device.LocationService;
  permissions: device.Permissions;
  speech: device.Speech;
  tones: device.Tones;
  storage: device.Storage;
  secrets: device.Secrets;
  background: device.BackgroundService;
  bubble: device.Bubble;
  keepAwake: device.KeepAwake;
  incomingLinks: device.IncomingLinks;
  redirects: device.Redirects;
  sharing: device.Sharing;
  photos: device.Photos;
  signIn: SignIn;
  backend: Backend;
  push?: PushChannel;
  MapView: ComponentType<MapViewProps>;
}

let provided: Services | undefined;

export function provideServices(all: Services): void {
  provided = all;
}

export function services(): Services {
  if (!provided) throw new Error('startApp() must run before anything else');
  return provided;
}
