import type { FirebaseApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import type { Secrets } from '../shared/services/device';

// The React Native build has it, but the package's types describe the browser's.
declare module 'firebase/auth' {
  function getReactNativePersistence(store: Secrets): Persistence;
}

/** Firebase Auth with its ID token and refresh token in the keychain. */
export const createAuth = (app: FirebaseApp, secrets: Secrets): Auth =>
  initializeAuth(app, { persistence: getReactNativePersistence(secrets) });
