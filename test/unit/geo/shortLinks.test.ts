import { resolve, SAIGON } from './resolve';

const PLACE = 'https://www.google.com/maps/place/A/data=!3d10.7769!4d106.7009';

const redirects = table => jest.fn(async url => table[url] ?? null);

test('a short link is followed, and its target is read without being asked', async () => {
  const follow = redirects({
    'https://goo.gl/maps/a': 'https://maps.app.goo.gl/b?g_st=ic',
    'https://maps.app.goo.gl/b?g_st=ic': '/c',
    'https://maps.app.goo.gl/c': `https://consent.google.com/m?continue=${encodeURIComponent(PLACE)}`,
  });
  expect(await resolve('Chợ Cũ\ngoo.gl/maps/a', { follow })).toMatchObject({
    type: 'pin',
    place: SAIGON,
  });
  expect(follow).toHaveBeenCalledTimes(3);
});

test('a target with no coordinates is searched for by name', async () => {
  const follow = redirects({
    'https://g.co/kgs/a':
      'https://www.google.com/search?kgmid=/m/1&q=Dinh+Doc+Lap',
  });
  expect(await resolve('https://g.co/kgs/a', { follow })).toMatchObject({
    type: 'results',
    query: 'Dinh Doc Lap',
  });
});

test.each([
  'https://short.example/a',
  'https://goo.gl/a',
  'https://goo.gl/maps/../a',
  'https://maps.app.goo.gl.example/a',
  'https://maps.app.goo.gl@short.example/a',
  'https://maps.app.goo.gl:8443/a',
  'ftp://maps.app.goo.gl/a',
])('%s is never asked, first or after a hop', async url => {
  const follow = redirects({ 'https://maps.apple/p/a': url, [url]: PLACE });
  expect(await resolve(url, { follow })).toEqual({ type: 'unreadable' });
  expect(await resolve('https://maps.apple/p/a', { follow })).toEqual({
    type: 'unreadable',
  });
  expect(follow.mock.calls).toEqual([['https://maps.apple/p/a']]);
});

test('a request goes over https, without credentials', async () => {
  const follow = redirects({});
  await resolve('http://me:secret@maps.app.goo.gl/a', { follow });
  expect(follow.mock.calls).toEqual([['https://maps.app.goo.gl/a']]);
});

test('a loop of redirects ends', async () => {
  const follow = jest.fn(async url => url);
  expect(await resolve('https://maps.app.goo.gl/a', { follow })).toEqual({
    type: 'unreadable',
  });
  expect(follow).toHaveBeenCalledTimes(5);
});

test('with no network, a short link is an offline error', () =>
  expect(resolve('https://maps.app.goo.gl/a')).rejects.toMatchObject({
    code: 'offline',
  }));

test('a host that never answers times out', async () => {
  jest.useFakeTimers();
  const outcome = resolve('https://maps.app.goo.gl/a', {
    follow: () => new Promise(() => {}),
  }).catch(error => error.code);
  jest.advanceTimersByTime(10_000);
  jest.useRealTimers();
  expect(await outcome).toBe('timeout');
});
