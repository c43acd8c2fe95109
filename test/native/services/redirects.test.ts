const next = () => load('redirects').redirects.next('https://short.test/a');
const headers = { Location: 'https://long.test/b' };

test('reads where a link points, without going there or sending cookies', async () => {
  phone.server.mockReturnValue({ status: 302, headers });
  expect(await next()).toBe('https://long.test/b');
  expect(phone.server.mock.calls).toMatchObject([
    [
      'https://short.test/a',
      { method: 'HEAD', redirect: 'manual', credentials: 'omit' },
    ],
  ]);
});

test.each([200, 404])('a %d points nowhere', async status => {
  phone.server.mockReturnValue({ status, headers });
  expect(await next()).toBeNull();
});

test('rejects when offline', async () => {
  await expect(next()).rejects.toThrow('unreachable');
});
