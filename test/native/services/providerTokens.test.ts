import { refusal } from '../phone/parts';

let tokens, google, apple;
beforeEach(() => {
  tokens = load('providerTokens').providerTokens;
  const { RNGoogleSignin, RNAppleAuthModule, RNAppleAuthModuleAndroid } =
    phone.native;
  google = RNGoogleSignin.signIn;
  apple = RNAppleAuthModule?.performRequest ?? RNAppleAuthModuleAndroid.signIn;
});

test('gives each provider’s token, and Apple’s nonce unhashed', async () => {
  expect(await tokens.google()).toEqual({ idToken: 'google-token' });
  expect(await tokens.apple()).toEqual({
    idToken: 'apple-token',
    rawNonce: 'raw',
  });
});

test('gives the code for revoking Apple’s token, with the client that it was issued to', async () => {
  expect(await tokens.appleRevocation()).toEqual({
    code: 'code',
    clientId: { android: 'apple-service', ios: 'vn.vunglai.app' }[phone.os],
  });
});

test('a cancel is null', async () => {
  google.mockRejectedValue(refusal('12501'));
  apple.mockRejectedValue(
    {
      android: refusal('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR'),
      ios: refusal('1001'),
    }[phone.os],
  );
  expect(await tokens.google()).toBeNull();
  expect(await tokens.apple()).toBeNull();
  expect(await tokens.appleRevocation()).toBeNull();
});

test('a failure, or an answer with no token, is no cancel', async () => {
  google.mockResolvedValue({ idToken: null });
  apple.mockRejectedValue(refusal('1000'));
  await expect(tokens.google()).rejects.toThrow('no token');
  await expect(tokens.apple()).rejects.toThrow('1000');
});

test('a missing key is named', async () => {
  phone.keys.GOOGLE_WEB_CLIENT_ID = '';
  await expect(tokens.google()).rejects.toThrow(
    'GOOGLE_WEB_CLIENT_ID is missing. Set it in .env',
  );
});

test('signing out after a restart configures Google first, as Android demands', async () => {
  await tokens.signOut();
  const { configure, signOut } = phone.native.RNGoogleSignin;
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    signOut.mock.invocationCallOrder[0],
  );
});
