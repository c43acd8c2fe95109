import { EMITTER, resolving } from './parts';

export function accountModules(phone) {
  phone.keychain = new Map();
  phone.keys = {
    FIREBASE_API_KEY: 'api-key',
    FIREBASE_PROJECT_ID: 'demo-phone',
    FUNCTIONS_URL: 'https://functions.test',
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_CLIENT_ID_IOS: 'ios-client',
    APPLE_SERVICE_ID_ANDROID: 'apple-service',
    APPLE_RETURN_URL_ANDROID: 'https://return.test',
  };
  const apple = {
    android: {
      RNAppleAuthModuleAndroid: {
        E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
        configure: jest.fn(),
        signIn: resolving({
          id_token: 'apple-token',
          nonce: 'raw',
          code: 'code',
        }),
      },
    },
    ios: {
      RNAppleAuthModule: {
        ...EMITTER,
        isSupported: true,
        performRequest: resolving({
          identityToken: 'apple-token',
          nonce: 'raw',
          authorizationCode: 'code',
        }),
      },
    },
  };
  return {
    ...apple[phone.os],
    RNCConfigModule: { getConfig: () => ({ config: phone.keys }) },
    RNGoogleSignin: {
      getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
      configure: resolving(),
      playServicesAvailable: resolving(true),
      signIn: resolving({ idToken: 'google-token' }),
      signOut: resolving(null),
    },
    RNKeychainManager: {
      setGenericPasswordForOptions: async (options, _name, password) =>
        phone.keychain.set(options.service, { password, options }),
      getGenericPasswordForOptions: async ({ service }) =>
        phone.keychain.get(service) ?? false,
      resetGenericPasswordForOptions: async ({ service }) =>
        phone.keychain.delete(service),
      getAllGenericPasswordServices: async () => [...phone.keychain.keys()],
    },
  };
}
