import { createContext, runInContext } from 'node:vm';
import { createPhone } from '../phone';
import { EMITTER } from '../phone/parts';
import { LACKING } from './hermes';

const SCREEN = { width: 400, height: 800, scale: 2, fontScale: 1 };
const constants = values => ({ ...EMITTER, getConstants: () => values });

/** The modules that React Native itself needs in order to start. */
const coreModules = (errors: string[]) => ({
  DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
  ExceptionsManager: { reportException: ({ message }) => errors.push(message) },
  NativeMicrotasksCxx: { queueMicrotask: task => Promise.resolve().then(task) },
  NativeReactNativeFeatureFlagsCxx: {},
  PlatformConstants: constants({ Version: 36, osVersion: '26.0' }),
  SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
});

/** Runs a release bundle with only the globals that a phone gives it. No screen is mounted. */
export function launch(os: string, bundle: string, prepare: (phone) => void) {
  const errors: string[] = [];
  const callable = {};
  const phone = createPhone(os, (name, body) =>
    callable.RCTDeviceEventEmitter().emit(name, body),
  );
  prepare(phone);

  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, get) => (callable[name] = get),
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: (message, level) => level >= 2 && errors.push(message),
    nativeModuleProxy: { ...coreModules(errors), ...phone.native },
    __nativeComponentRegistry__hasComponent: () => true,
    expo: phone.expo,
    ...{ setTimeout, clearTimeout, setInterval, clearInterval, Date },
    ...{ TextEncoder, atob, btoa },
  });
  runInContext(
    LACKING.map(name => `delete globalThis.${name};`).join(''),
    context,
  );
  runInContext(bundle, context);
  return { phone, errors, screens: callable.AppRegistry().getAppKeys() };
}
