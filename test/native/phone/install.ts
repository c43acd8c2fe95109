import { createPhone } from '.';

declare global {
  /** A new phone for each test. */
  var phone: ReturnType<typeof createPhone>;
  /** Loads a module of src/platform on that phone. */
  var load: (name: string) => any;
  /** Lets this much time, and all that was waiting, pass. */
  var pass: (ms?: number) => Promise<void>;
  /** Discards all modules and timers, and replaces `phone` with one that has the same storage. */
  var restartProcess: () => void;
}

// React Native's preset replaces these two with stubs.
for (const name of ['AppState', 'Linking']) {
  const path = `react-native/Libraries/${name}/${name}`;
  jest.doMock(path, () => jest.requireActual(path));
}

// As in a release. In development Expo would look for Metro.
Object.assign(global, { __DEV__: false });
global.load = name => require(`../../../src/platform/${name}`);
global.pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function installPhone(): void {
  jest.resetModules();
  jest.useFakeTimers();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  global.phone = createPhone(Platform.OS, (name, body) =>
    DeviceEventEmitter.emit(name, body),
  );
  Object.assign(NativeModules, phone.native);
  Object.assign(global, { expo: phone.expo });
  jest.spyOn(console, 'warn').mockImplementation().mockClear();
}

global.restartProcess = () => {
  const { databases } = phone;
  installPhone();
  phone.databases = databases;
};

beforeEach(installPhone);
