describe('storage', () => {
  test('reads in the order asked, with null for a missing row', async () => {
    const { storage } = load('storage');
    await storage.write({ a: '1', b: '' });
    expect(await storage.read(['b', 'missing', 'a'])).toEqual(['', null, '1']);
  });

  test('takes more keys than one query can', async () => {
    const { storage } = load('storage');
    const keys = Array.from({ length: 2500 }, (_, n) => `cell/${n}`);
    await storage.write(Object.fromEntries(keys.map(key => [key, key])));
    expect(await storage.read(keys)).toEqual(keys);
    await storage.remove(keys.slice(1));
    expect(await storage.keys()).toEqual(['cell/0']);
  });

  test('rejects when the disk is full', async () => {
    phone.native.RNAsyncStorage.setValues.mockRejectedValue(
      new Error('disk is full'),
    );
    await expect(load('storage').storage.write({ a: '1' })).rejects.toThrow(
      'disk is full',
    );
  });
});

describe('secrets', () => {
  const launch = () => load('secrets').createSecrets();

  test('the saved user outlasts a restart, and the probe that Firebase writes at each', async () => {
    await launch().setItem('user', 'tokens');
    const secrets = launch();
    await secrets.setItem('__sak', '1');
    await secrets.removeItem('__sak');
    expect(await secrets.getItem('user')).toBe('tokens');
    expect(await secrets.getItem('__sak')).toBeNull();
  });

  test('are readable with the screen locked, on this phone only', async () => {
    await launch().setItem('user', 'tokens');
    expect(phone.keychain.get('user').options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('are gone after a reinstall, and after clear', async () => {
    await launch().setItem('user', 'tokens');
    phone.databases.install.clear();
    const secrets = launch();
    expect(await secrets.getItem('user')).toBeNull();

    await secrets.setItem('user', 'tokens');
    await secrets.clear();
    expect(phone.keychain.size).toBe(0);
  });
});
