import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { OpenLocationCode } from 'open-location-code';
import { distanceM } from '../../../src/core/geo/point';
import { HANOI, resolve, SAIGON } from './resolve';

const CASES = join(__dirname, '../../../../shared/data/olc');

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

(existsSync(CASES) ? describe : describe.skip)(
  'the official cases (skipped without ../shared/data/olc)',
  () => {
    const rows = name =>
      readFileSync(join(CASES, name), 'utf8')
        .split('\n')
        .filter(line => line && !line.startsWith('#'))
        .map(line => line.split(','));

    test('decoding', async () => {
      for (const [code, length, south, west, north, east] of rows(
        'decoding.csv',
      )) {
        expect(await resolve(code)).toMatchObject({
          type: length >= 10 ? 'pin' : 'approximate',
          place: {
            lat: expect.closeTo((+south + +north) / 2, 6),
            lon: expect.closeTo((+west + +east) / 2, 6),
          },
        });
      }
    });

    test('each encoded point of ten digits or more decodes to itself', async () => {
      for (const [lat, lon, , , length, code] of rows('encoding.csv')) {
        if (length < 10 || Math.abs(lat) >= 90 || Math.abs(lon) >= 180)
          continue;
        expect(
          distanceM((await resolve(code)).place, { lat: +lat, lon: +lon }),
        ).toBeLessThan(10);
      }
    });

    test('valid codes with four characters before the plus are read, and no others', async () => {
      for (const [code, valid] of rows('validityTests.csv')) {
        const read = 'place' in (await resolve(code));
        expect([code, read]).toEqual([
          code,
          valid === 'true' && code.indexOf('+') >= 4,
        ]);
      }
    });

    test('recovery of short codes', async () => {
      for (const [full, lat, lon, short] of rows('shortCodeTests.csv')) {
        if (short.indexOf('+') < 4) continue;
        const { place } = await resolve(short, {
          near: { lat: +lat, lon: +lon },
        });
        expect(distanceM(place, (await resolve(full)).place)).toBeLessThan(
          0.001,
        );
      }
    });
  },
);
