import fc from 'fast-check';
import { placeSchema } from '../../../src/core/api/common';
import { distanceM } from '../../../src/core/geo/point';
import { resolve, SAIGON } from './resolve';

const P = '10.7769,106.7009';
const OTHER = '10.95,106.85';
const G = 'https://www.google.com/maps';
const encode = encodeURIComponent;
const base64 = text => Buffer.from(text).toString('base64url');

const PLAIN = [
  P,
  '10.7769, 106.7009',
  '10.7769 106.7009',
  '(10.7769; 106.7009)',
  '10,7769 106,7009',
  '10,7769, 106,7009',
  '10,7769,106,7009',
  'N 10.7769, E 106.7009',
  '10.7769N, 106.7009E',
  '10.7769°\u00a0N, 106.7009°\u00a0E',
  `10°46'36.8"N 106°42'03.2"E`,
  '10°46′36,8″B 106°42′03,2″Đ',
  `106*42’03.2''E 10*46’36.8''N`,
  '7P28QPG2+Q9',
  '7p28qpg2+q9',
  'QPG2+Q9',
];

const LINKS = [
  `geo:${P}`,
  `geo:${P},15;crs=wgs84;u=40?z=16`,
  `geo:${P}&z=16`,
  'geo:?q=10.7769, 106.7009',
  `geo:${OTHER}?q=${P}`,
  'geo:0,0?q=10.7769%2C+106.7009',
  'geo:10.7769%2C%20106.7009',
  'geo:0,0?q=7P28QPG2%2BQ9',
  'geo:0,0?q=7P28QPG2+Q9',
  `google.navigation:mode=d&q=${P}`,
  `comgooglemaps://?saddr=${OTHER}&daddr=${P}`,
  `${G}/place/X/@${OTHER},17z/data=!3d10.1!4d106.1!8m2!3d10.7769!4d106.7009`,
  `${G}/place/${P}/@${OTHER},17z`,
  `${G}/search/10.7769,+106.7009/data=!4m2`,
  `${G}/place/10%C2%B046'36.8%22N+106%C2%B042'03.2%22E/@${OTHER},17z`,
  `${G}/place/7P28QPG2%2BQ9`,
  `google.com.vn/maps?q=N10.7769,E106.7009`,
  'maps.google.com/maps?q=10.7769%2C106.7009&z=17&hl=en',
  `${G}/search/?api=1&query=${P}&query_place_id=ChIJ`,
  `${G}/dir/?api=1&origin=${OTHER}&destination=${P}`,
  `https://maps.google.com/?saddr=${OTHER}&daddr=Nha@${P}`,
  `${G}/dir/${OTHER}/A/${P}/@10.8,106.8,12z`,
  `${G}/dir//${P}/`,
  `${G}/dir/A/B/@${OTHER},9z/data=!1m5!1m1!1s0x1!2m2!1d106.1!2d10.1!1m5!1m1!1s0x2!2m2!1d106.7009!2d10.7769`,
  `https://maps.apple.com/?q=${P}`,
  `https://maps.apple.com/?saddr=${OTHER}&daddr=${P}`,
  `https://maps.apple.com/directions?destination=${P}`,
  `https://waze.com/ul?ll=${P}&navigate=yes`,
  `https://www.waze.com/live-map/directions?to=ll.${P}&from=ll.${OTHER}`,
  `https://ul.waze.com/?latlng=${P}`,
  'https://waze.com/ul/hw3gvk1c5z',
  'https://waze.com/live-map?h=w3gvk1c5z',
  `waze://?ll=${P}`,
  `https://osmand.net/map?pin=${P}#9/10.95/106.85`,
  `https://osmand.net/map/navigate/?start=${OTHER}&end=${P}`,
  'http://download.osmand.net/go?lat=10.7769&lon=106.7009&z=15',
  'https://omaps.app/00O92Cpr-u',
  'ge0://00O92Cpr-u',
  'https://www.openstreetmap.org/?mlat=10.7769&mlon=106.7009#map=9/10.95/106.85',
  `https://osm.org/directions?route=${OTHER};${P}`,
  `https://osm.org/search?query=${P}`,
  'https://osm.org/go/4N_5BWX9d-?m',
  `https://here.com/location?map=${P},16,normal`,
  `https://share.here.com/p/e-${base64('{"latitude":10.7769,"longitude":106.7009}')}`,
  'https://plus.codes/7P28QPG2+Q9',
  `https://l.facebook.com/l.php?u=${encode('https://www.bing.com/maps/default.aspx?v=2&where1=10.7769%2C+106.7009')}`,
  `https://maps.app.goo.gl/?link=${encode(`${G}?q=${P}`)}`,
  `https://www.google.com/url?q=${encode(`${G}?q=${P}`)}`,
  `intent://x#Intent;S.browser_fallback_url=${encode(`${G}?q=${P}`)};end`,
];

const LABELLED = [
  `geo:0,0?q=${P}(Chợ Cũ)`,
  `geo:${P} (Chợ Cũ)`,
  `geo:${P}?z=16(Chợ Cũ)`,
  `geo:${P}?z=16&(Chợ+Cũ)`,
  `geo:${P}?q=Ch%E1%BB%A3+C%C5%A9`,
  `${G}/place/Chợ+Cũ/@${OTHER},17z/data=!3d10.7769!4d106.7009`,
  `https://maps.google.com/maps?q=loc:${P} (Chợ Cũ)`,
  `https://maps.google.com/?q=Chợ+Cũ@${P}`,
  `https://maps.apple.com/?ll=${P}&q=Chợ+Cũ`,
  `https://maps.apple.com/place?address=X&coordinate=${P}&name=Chợ+Cũ`,
  'https://comaps.at/00O92Cpr-u/Chợ_Cũ',
  `om://map?ll=${P}&n=Chợ+Cũ`,
  `https://share.here.com/l/${P},Chợ%20Cũ`,
  `https://share.here.com/p/s-${base64('lat=10.7769;lon=106.7009;n=Chợ+Cũ')}`,
];

async function expectSaigon(text, type = 'pin') {
  const found = await resolve(text);
  expect(found.type).toBe(type);
  expect(distanceM(found.place, SAIGON)).toBeLessThan(12);
  return found.place;
}

test.each([...PLAIN, ...LINKS])(
  '%s is a pin, alone or in a message',
  async text => {
    await expectSaigon(text);
    await expectSaigon(`7 giờ tối 12/3, gặp ở ${text} nhé!`);
    await expectSaigon(`Quán ở đây:\n${text}.\nGọi +84923456789`);
  },
);

test.each([
  '10 46.614, 106 42.054',
  '10 46 36.8 N 106 42 3.2 E',
  '+10.7769,+106.7009',
])('%s is a pin by itself', text => expectSaigon(text));

test.each(LABELLED)('%s keeps its label', async text => {
  expect((await expectSaigon(text)).name).toBe('Chợ Cũ');
});

test.each([
  `${G}/@${P},15z`,
  `${G}/place/Chợ+Cũ/@${P},17z`,
  `${G}/@?api=1&map_action=pano&viewpoint=${P}`,
  `${G}/embed?pb=!1d3919.5!2d106.7009!3d10.7769`,
  `comgooglemaps://?center=${P}`,
  `https://maps.apple.com/?sll=${P}`,
  'https://osmand.net/map#15/10.7769/106.7009',
  'https://www.openstreetmap.org/way/1#map%3D15%2F10.7769%2F106.7009',
  `https://wego.here.com/?map=${P},15`,
])('%s is only the middle of a map', text => expectSaigon(text, 'approximate'));

test.each([
  'Chợ Cũ',
  'geo:0,0?q=Chợ Cũ',
  'google.navigation:q=Chợ+Cũ',
  `${G}/place/Chợ+Cũ/data=!4m2!3m1!1s0x31:0x7e`,
  `${G}?q=Chợ+Cũ&ftid=0x31:0x7e`,
  `${G}/dir/${OTHER}/Chợ+Cũ/@${P},12z`,
  `${G}/dir/A/Chợ+Cũ/data=!1m5!1m1!1s0x1!2m2!1d106.1!2d10.1!1m0`,
  'https://maps.apple.com/?address=Chợ+Cũ',
  'https://waze.com/ul?q=Chợ+Cũ',
])('%s is searched for by name', async text => {
  expect(await resolve(text)).toMatchObject({
    type: 'results',
    query: 'Chợ Cũ',
  });
});

test.each([
  '12/3 Lê Lợi',
  '3/2',
  '34-31',
  '12 34',
  '+84923456789',
  'G2+Q9',
  'Km 1872+500',
  'TP.HCM/Q1',
  'giá 10.500, 106.000',
  'Co.opmart',
  'lô B2 T3',
  'B2 T3',
  'N1 E2',
])('%s is text, not a position', async text => {
  expect(await resolve(text)).toMatchObject({ type: 'results', query: text });
});

test.each([
  'abc://x',
  'geo:',
  'geo:10.7769',
  'geo:10.7769a,106.7009',
  'geo:0,0',
  `geo:${P};crs=moon`,
  '34,31',
  '91,0',
  '10.5,181',
  `10°60'00"N 106°42'03"E`,
  '10.7769N 106.7009N',
  `https://example.com/?q=${P}`,
  `https://google.com.example.com/maps?q=${P}`,
  `https://maps.google.com@example.com/?q=${P}`,
  `https://www.google.com/search?q=pho`,
  `${G}?cid=123`,
  `${G}?q=95.1,200.2&ll=${P}`,
  `${G}/place//data=!4m2!3m1!1s0x31:0x7e`,
  `${G}/d/viewer?mid=1&ll=${P}`,
  `${G}?saddr=${P}`,
  `${G}/dir/${P}//@${P},12z`,
  `${G}/%E0%A4%A?cid=%`,
  'https://maps.apple.com/place?place-id=I1',
  'https://waze.com/ul?venue_id=1',
  `https://www.waze.com/live-map/directions?to=place.w.1&from=ll.${P}`,
  'https://www.openstreetmap.org/node/1',
  'https://omaps.app/get',
  'https://share.google/abc',
  'zalo.me/0901234567',
])('%s cannot be read', async text => {
  expect(await resolve(text)).toEqual({ type: 'unreadable' });
});

test('the limits of latitude and longitude are in range', async () => {
  expect((await resolve('-90,180')).place).toMatchObject({
    lat: -90,
    lon: 180,
  });
});

test('beside a Vietnamese letter, N is south', async () => {
  expect((await resolve('8.5°N 115.2°Đ')).place).toMatchObject({
    lat: -8.5,
    lon: 115.2,
  });
});

test('swapped coordinates are offered, not applied', () =>
  expectSaigon('106.7009,10.7769', 'swapped'));

test('of several links, one that reads offline wins', () =>
  expectSaigon(
    `https://example.com/menu https://maps.app.goo.gl/abc geo:${P}`,
  ));

test.each([['a '.repeat(101)], [`${P} ${'a'.repeat(5000)}`]])(
  'an over-long text is refused (%#)',
  text =>
    expect(resolve(text)).rejects.toMatchObject({ code: 'text_too_long' }),
);

test('any point comes back from every form that can hold it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -9e6, max: 9e6 }),
      fc.integer({ min: -18e6, max: 18e6 }).filter(Boolean),
      async (y, x) => {
        const [lat, lon] = [y, x].map(units => (units / 1e5).toFixed(5));
        for (const text of [
          `${lat},${lon}`,
          `ở ${lat}, ${lon} nhé`,
          `${lat} ${lon}`.replaceAll('.', ','),
          `geo:${lat},${lon}`,
          `${G}/place/A/@1,2,3z/data=!3d${lat}!4d${lon}`,
          `https://maps.apple.com/?daddr=${lat}%2C${lon}`,
        ]) {
          expect((await resolve(text)).place).toMatchObject({
            lat: +lat,
            lon: +lon,
          });
        }
      },
    ),
  ));

test('a damaged text never throws, and any place that it gives is a valid one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...PLAIN, ...LINKS, ...LABELLED),
      fc.nat(120),
      fc.nat(4),
      fc.string({
        unit: fc.constantFrom(...'%+&=/?#@!(),.:- 09Nđ\ud800'),
        maxLength: 4,
      }),
      async (text, at, cut, inserted) => {
        const { place } = await resolve(
          text.slice(0, at) + inserted + text.slice(at + cut),
          {
            follow: async () => null,
          },
        );
        return !place || placeSchema.safeParse(place).success;
      },
    ),
    { numRuns: 3000 },
  ));
