import { Platform } from 'react-native';
import type { Services } from '../shared/services';
import { createBackground } from './background';
import { bubble } from './bubble';
import { clock } from './clock';
import { incomingLinks } from './incomingLinks';
import { createKeepAwake } from './keepAwake';
import { location } from './location';
import { GoogleMap } from './map/GoogleMap';
import { androidPermissions } from './permissions/android';
import { iosPermissions } from './permissions/ios';
import { photos } from './photos';
import { redirects } from './redirects';
import { createSecrets } from './secrets';
import { sharing } from './sharing';
import { foreground, online } from './signals';
import { speech } from './speech';
import { storage } from './storage';
import { tones } from './tones';

/** All that the phone itself provides. An entry point calls it once, and adds the server's part. */
export const createDevice = (): Omit<Services, 'signIn' | 'backend'> => ({
  clock,
  foreground,
  online,
  location,
  permissions: Platform.OS === 'ios' ? iosPermissions : androidPermissions,
  speech,
  tones,
  storage,
  secrets: createSecrets(),
  background: createBackground(),
  bubble,
  keepAwake: createKeepAwake(),
  incomingLinks,
  redirects,
  sharing,
  photos,
  MapView: GoogleMap,
});
