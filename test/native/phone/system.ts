import { EMITTER, resolving } from './parts';

const SQLITE_MAX_VALUES = 999;

function storageModule(phone) {
  phone.databases = { vunglai: new Map(), install: new Map() };
  function open(name: string, values: unknown[]) {
    if (values.length > SQLITE_MAX_VALUES)
      throw new Error('too many SQL variables');
    return phone.databases[name];
  }
  return {
    // SQL answers in its own order, and leaves missing rows out.
    getValues: async (name, keys) =>
      [...open(name, keys)]
        .filter(([key]) => keys.includes(key))
        .map(([key, value]) => ({ key, value })),
    setValues: jest.fn(async (name, rows) =>
      rows.forEach(({ key, value }) => open(name, rows).set(key, value)),
    ),
    removeValues: async (name, keys) =>
      keys.forEach(key => open(name, keys).delete(key)),
    getKeys: async name => [...phone.databases[name].keys()],
  };
}

export function systemModules(phone) {
  const { os, emit } = phone;
  Object.assign(phone, {
    launchLink: null,
    sharedText: null,
    setAppState: state => emit('appStateDidChange', { app_state: state }),
    sendPosition: (coords, timestamp = Date.now()) =>
      emit('geolocationDidChange', { coords, timestamp }),
  });
  const linking = {
    ...EMITTER,
    getInitialURL: async () => phone.launchLink,
    openSettings: resolving(),
    sendIntent: resolving(),
  };
  const onlyHere = {
    android: {
      IntentAndroid: linking,
      WakeLockAndroid: { acquire: jest.fn(), release: jest.fn() },
      BubbleAndroid: {
        isAllowed: jest.fn(() => false),
        show: jest.fn(),
        hide: jest.fn(),
      },
    },
    ios: {
      LinkingManager: linking,
      ShareInboxIOS: {
        async take() {
          const text = phone.sharedText;
          phone.sharedText = null;
          return text;
        },
      },
    },
  };
  return {
    ...onlyHere[os],
    AppState: {
      ...EMITTER,
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState() {},
    },
    ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
    KeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    NotifeeApiModule: {
      ...EMITTER,
      ANDROID_API_LEVEL: 36,
      createChannel: resolving(),
      displayNotification: resolving(),
      cancelNotification: resolving(),
      cancelAllNotificationsWithIds: resolving(),
      stopForegroundService: resolving(),
      isBatteryOptimizationEnabled: resolving(true),
      openBatteryOptimizationSettings: resolving(),
    },
    HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() },
    RNAsyncStorage: storageModule(phone),
    RNCGeolocation: {
      ...EMITTER,
      setConfiguration: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    },
    RNCNetInfo: {
      ...EMITTER,
      configure() {},
      getCurrentState: resolving({ type: 'wifi', isConnected: true }),
    },
    RNMapsAirModule: { getCamera: jest.fn() },
    RNShare: { getConstants: () => ({}), open: resolving({ success: true }) },
  };
}
