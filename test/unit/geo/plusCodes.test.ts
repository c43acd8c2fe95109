import fc from 'fast-check';
import { OpenLocationCode } from 'open-location-code';
import { distanceM } from '../../../src/core/geo/point';
import { HANOI, resolve, SAIGON } from './resolve';

const locality = (name, point) => ({
  kind: 'locality',
  name,
  address: '',
  ...point,
});

test('a short code comes back from anywhere within half a degree', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 8e4, max: 23e4 }),
      fc.integer({ min: 102e4, max: 110e4 }),
      fc.tuple(
        fc.integer({ min: -49, max: 49 }),
        fc.integer({ min: -49, max: 49 }),
      ),
      async (y, x, [north, east]) => {
        const point = { lat: y / 1e4 + 1e-5, lon: x / 1e4 + 1e-5 };
        const code = new OpenLocationCode().encode(point.lat, point.lon);
        const near = {
          lat: point.lat + north / 100,
          lon: point.lon + east / 100,
        };
        const { place } = await resolve(code.slice(4), { near });
        return distanceM(place, point) < 10;
      },
    ),
    { numRuns: 1000 },
  ));

test('a large city after a short code places it offline, wherever the driver is', async () => {
  const { place } = await resolve('2VH3+CM Hà Nội, Việt Nam', {
    near: SAIGON,
    search: () => Promise.reject(),
  });
  expect(distanceM(place, HANOI)).toBeLessThan(10);
});

test('a district is looked for round its city', async () => {
  const search = jest.fn(async () => [locality('Quận 1', SAIGON)]);
  const { place } = await resolve('QPG2+Q9 Quận 1, TP. Hồ Chí Minh 700000', {
    near: HANOI,
    search,
  });
  expect(distanceM(place, SAIGON)).toBeLessThan(10);
  expect(distanceM(search.mock.calls[0][1], SAIGON)).toBeLessThan(5000);
});

test.each([
  ['only a restaurant bears the name', 'WCRQ+5X Đà Lạt', SAIGON],
  ['only the province is found', 'MJJ4+2X Côn Đảo, Hồ Chí Minh', SAIGON],
  ['the driver’s position is unknown', 'QPG2+Q9', null],
])('a short code is not guessed when %s', async (_, text, near) => {
  const search = async name => [{ ...locality(name, SAIGON), kind: 'place' }];
  expect(await resolve(text, { near, search })).toEqual({ type: 'unreadable' });
});

test.each([
  ['7P28QPG2+Q9', 'pin'],
  ['7p28qpg2+q9', 'pin'],
  ['7P28QPG2+Q9X', 'pin'],
  ['28QPG2+Q9', 'pin'],
  ['https://plus.codes/2345+67', 'pin'],
  ['7P28QPG2+', 'approximate'],
  ['7P28QP00+', 'approximate'],
])('%s resolves as %s', async (text, expectedType) => {
  expect((await resolve(text)).type).toBe(expectedType);
});

test.each([
  ['one digit after the plus', '7P28QPG2+Q'],
  ['digits after padding', '7P28QP00+Q9'],
  ['padding in a short code', '28QP00+'],
  ['two plus signs', '7P28QPG2+Q9+'],
  ['a letter outside the alphabet', '7P28QPG2+QU'],
  ['two digits before the plus', 'G2+Q9'],
])('a code with %s gives no place', async (_, code) => {
  expect(await resolve(code)).not.toHaveProperty('place');
});

test('digits after the fifteenth are ignored', async () => {
  expect(await resolve('7P28QPG2+Q9XXXXXWWW')).toEqual(
    await resolve('7P28QPG2+Q9XXXXX'),
  );
});
