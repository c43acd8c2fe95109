import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
} from 'firebase/auth';
import { ApiError } from '../../../src/core/api/errors';
import { createBackend } from '../../../src/platform/firebase/backend';
import { createSignIn } from '../../../src/platform/firebase/signIn';
import type { Backend } from '../../../src/shared/services/remote';
import type { TestLogin } from '../../accounts/logins';
import { testProviderTokens, type LoginChooser } from '../../accounts/tokens';
import { takingRealTime } from '../../simulator/pace';
import { config } from '../config';
import { ask } from './prompt';
import { useDevice } from './state';

// The app's real clients. The preview's server passes their calls on to the emulators.
const app = initializeApp({ projectId: config.projectId, apiKey: 'emulator' });
const auth = initializeAuth(app, { persistence: browserLocalPersistence });
connectAuthEmulator(auth, location.origin, { disableWarnings: true });
const emulated = createBackend(app, `${location.origin}/callables`);

export const backend: Backend = {
  call: (name, request) =>
    useDevice.getState().online
      ? takingRealTime(emulated.call(name, request))
      : Promise.reject(new ApiError('offline')),
};

const chooseLogin: LoginChooser = async logins => {
  const answer = await ask<TestLogin | 'refuse' | null>('Choose a test login', {
    ...Object.fromEntries(logins.map(login => [login.name, login])),
    Refuse: 'refuse',
    Cancel: null,
  });
  if (answer === 'refuse' || (answer && !useDevice.getState().online)) {
    throw new Error('The provider refused, or could not be reached.');
  }
  return answer;
};

export const signIn = createSignIn(auth, testProviderTokens(chooseLogin));
