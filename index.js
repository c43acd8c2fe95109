// First, so that the `fetch` and `URL` which Expo installs never change under a library.
import 'expo';
import { initializeApp } from 'firebase/app';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createAuth } from './src/platform/auth';
import { createDevice } from './src/platform/device';
import { createBackend } from './src/platform/firebase/backend';
import { createSignIn } from './src/platform/firebase/signIn';
import { key } from './src/platform/keys';
import { providerTokens } from './src/platform/providerTokens';
import { startApp } from './src/store/start';

const device = createDevice();
const app = initializeApp({
  apiKey: key('FIREBASE_API_KEY'),
  projectId: key('FIREBASE_PROJECT_ID'),
});

void startApp({
  ...device,
  backend: createBackend(app, key('FUNCTIONS_URL')),
  signIn: createSignIn(createAuth(app, device.secrets), providerTokens),
});

AppRegistry.registerComponent(name, () => App);
