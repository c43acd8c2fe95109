const replyOf = body => new Response(JSON.stringify(body));

function connect() {
  // It accepts any text, which makes the SDK take a region for an address.
  // eslint-disable-next-line @react-native/no-deep-imports
  global.URL = require('react-native/Libraries/Blob/URL').URL;
  const app = require('firebase/app').initializeApp({
    apiKey: 'key',
    projectId: 'demo-phone',
  });
  const auth = load('auth').createAuth(app, load('secrets').createSecrets());
  return {
    backend: load('firebase/backend').createBackend(
      app,
      'https://functions.test',
    ),
    signIn: load('firebase/signIn').createSignIn(
      auth,
      load('providerTokens').providerTokens,
    ),
  };
}

test('a sign-in goes to the keychain alone, and with React Native’s own URL a call carries it to the right address', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockImplementation(async url =>
    replyOf(
      {
        signInWithIdp: {
          localId: 'u',
          idToken: 'id-token',
          refreshToken: 'refresh-token',
          expiresIn: '3600',
        },
        lookup: { users: [{ localId: 'u' }] },
      }[/accounts:(\w+)/.exec(url)?.[1]] ?? { result: { cells: [] } },
    ),
  );
  const { signIn, backend } = connect();
  expect(await signIn.signIn('google')).toBe(true);
  expect([...phone.keychain.values()]).toMatchObject([
    { password: expect.stringContaining('refresh-token') },
  ]);
  expect(phone.databases.vunglai.size).toBe(0);

  expect(await backend.call('roadCells', { cells: [] })).toEqual({ cells: [] });
  expect(fetch.mock.lastCall).toMatchObject([
    'https://functions.test/roadCells',
    { headers: { Authorization: 'Bearer id-token' } },
  ]);

  await signIn.signOut();
  expect(phone.keychain.size).toBe(0);
});
