import 'expo';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { Alert, AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { createAuth } from '../../src/platform/auth';
import { createDevice } from '../../src/platform/device';
import { createBackend } from '../../src/platform/firebase/backend';
import { createSignIn } from '../../src/platform/firebase/signIn';
import type { LocationService } from '../../src/shared/services/device';
import { startApp } from '../../src/store/start';
import { testProviderTokens, type LoginChooser } from '../accounts/tokens';
import { clock } from '../simulator/clock';
import { location as simulated, runSimulator } from '../simulator/drive';
import { push } from '../simulator/push';
import { addSimulatorMenu } from './menu';

/** `npm run dev`, which passes calls on to the emulators. */
const PREVIEW_URL = 'http://localhost:5173';

const device = createDevice();
const app = initializeApp({ apiKey: 'emulator', projectId: 'demo-vung-lai' });
const auth = createAuth(app, device.secrets);
connectAuthEmulator(auth, PREVIEW_URL, { disableWarnings: true });

const chooseLogin: LoginChooser = logins =>
  new Promise(resolve =>
    Alert.alert('Test login', undefined, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
      ...logins.map(login => ({
        text: login.name,
        onPress: () => resolve(login),
      })),
    ]),
  );

/** The real watch runs too, unheard, because it is what keeps the app alive in the background on iOS. */
const location: LocationService = {
  watch(onFix, onFailure) {
    const stops = [
      simulated.watch(onFix, onFailure),
      device.location.watch(() => {}, onFailure),
    ];
    return () => stops.forEach(stop => stop());
  },
};

void startApp({
  ...device,
  clock,
  location,
  push,
  backend: createBackend(app, `${PREVIEW_URL}/callables`),
  signIn: createSignIn(auth, testProviderTokens(chooseLogin)),
});
void runSimulator();
addSimulatorMenu();

AppRegistry.registerComponent(name, () => App);
