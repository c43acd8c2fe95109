import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import { openPlaceIndex } from '../../../functions/src/places/placeIndex';
import { openPlaces } from '../../../functions/src/places/places';
import { distanceM } from '../../../src/core/geo/point';
import { PlaceWriter } from '../../../tools/build/places/writer';
import { metresOf, pointAt, scratchPath, Sketch } from '../data/fixtures';
import { buildFolder } from './fixtures';

let places;

beforeAll(async () => {
  const map = new Sketch()
    .way('0,0 500,0', { name: 'Lê Lợi' })
    .way('500,0 9000,0', { name: 'Đường Lê Lợi' })
    .way('60000,0 60500,0', { name: 'Lê Lợi' })
    .way('100,0 100,90', { highway: 'service', name: 'Hẻm 12 Lê Lợi' })
    .way('0,200 500,200', { name: 'Cách Mạng Tháng Tám' })
    .way('0,300 500,300', { name: 'Đường 3 Tháng 2' })
    .way('0,400 500,400', { name: 'Điện Biên Phủ' })
    .way('0,500 500,500', { name: 'Lý Thường Kiệt', ref: 'QL.1' })
    .way('0,600 200,600 200,800 0,800 0,600', {
      highway: '',
      amenity: 'marketplace',
      name: 'Chợ Bến Thành',
    })
    .way('0,1000 500,1000', { name: 'Nguyễn Huệ' })
    .node('0,900', {
      tourism: 'attraction',
      name: 'វាល',
      'name:en': 'Nguyen Hue',
    })
    .way('0,1200 40,1200 20,1240 0,1200', {
      junction: 'roundabout',
      name: 'Công trường Dân Chủ',
    })
    .way('0,15000 0,-200 100,15000', {
      highway: 'residential',
      name: 'Ngô Quyền',
    })
    .way('0,1300 500,1300', { name: 'Đường Vành đai 3' })
    .node('0,1400', { junction: 'yes', name: 'Ngã tư An Sương' })
    .node('0,1500', {
      shop: 'supermarket',
      name: 'Co.opmart Cống Quỳnh',
      'addr:street': 'Cống Quỳnh, Quận 1',
      'addr:district': '1',
    })
    .node('0,1600', { shop: 'tyres', name: 'Minh Phát' })
    .node('300,10', {
      'addr:housenumber': '45A',
      'addr:street': 'Đường Lê Lợi',
    })
    .node('700,900', { building: 'yes', name: 'Bitexco' })
    .node('800,900', { railway: 'station', name: 'Hà Nội' })
    .node('900,900', { amenity: 'hospital', name: 'Bệnh viện Chợ Rẫy' })
    .node('50,50', { amenity: 'cafe', name: 'Hòa Dương' })
    .node('800,50', { amenity: 'cafe', name: 'Hòa Đường' })
    .node('2000,30', { amenity: 'fuel', name: 'Petrolimex 1' })
    .node('4000,-30', { amenity: 'fuel' })
    .node('3000,900', { amenity: 'fuel', name: 'Xa đường' })
    .node('3000,500', { amenity: 'charging_station', operator: 'V-GREEN' })
    .node('3500,10', { amenity: 'charging_station', name: 'EV One' })
    .node('1000,100', { highway: 'services', name: 'Mê Kông' })
    .node('60000,500', { place: 'city', name: 'Vũng Tàu' })
    .node('0,1100000', { place: 'city', name: 'Thành phố Hà Nội' })
    .node('-300000,1200000', { place: 'city', name: 'Điện Biên Phủ' });
  for (let i = 0; i < 50; i++) {
    map.node(`${i},-100`, {
      amenity: 'restaurant',
      name: `Phở Hà Nội ${i}`,
      'addr:district': 'Q1',
    });
  }
  places = openPlaces(await buildFolder(map));
}, 120_000);

const search = text => places.search(text, pointAt(0, 0));

test.each([
  ['Chợ Bến Thành'.normalize('NFD'), 'Chợ Bến Thành'],
  ['CHO BEN THANH', 'Chợ Bến Thành'],
  ['cho ben t', 'Chợ Bến Thành'],
  ['cho benthanh', 'Chợ Bến Thành'],
  ['chowj beens thanhf', 'Chợ Bến Thành'],
  [
    'Chợ Bến Thành, Lê Lai, Phường Nào Đó, Quận 1 700000, Việt Nam',
    'Chợ Bến Thành',
  ],
  ['bv cho ray', 'Bệnh viện Chợ Rẫy'],
  ['cmt8', 'Cách Mạng Tháng Tám'],
  ['3/2', 'Đường 3 Tháng 2'],
  ['ba thang hai', 'Đường 3 Tháng 2'],
  ['99 đường 3/2', 'Đường 3 Tháng 2'],
  ['li thuong kiet', 'Lý Thường Kiệt'],
  ['ql1a', 'Lý Thường Kiệt'],
  ['45a le loi', '45A Đường Lê Lợi'],
  ['số 45A đường Lê Lợi q1', '45A Đường Lê Lợi'],
  ['12/3/4 le loi', 'Hẻm 12 Lê Lợi'],
  ['q.1', 'Quận 1'],
  ['toa nha bitexco sai gon', 'Bitexco'],
  ['ga ha noi', 'Ga Hà Nội'],
  ['ha noi', 'Thành phố Hà Nội'],
  ['hn', 'Thành phố Hà Nội'],
  ['vung t', 'Vũng Tàu'],
  ['hoa duong', 'Hòa Dương'],
  ['hoà đường', 'Hòa Đường'],
  ['cây xăng gần đây', 'Petrolimex 1'],
  ['tram sac', 'Trạm sạc VinFast'],
  ['vá xe', 'Minh Phát'],
  ['ng hue', 'Nguyễn Huệ'],
  ['vd3', 'Đường Vành đai 3'],
  ['nga 4 an suong', 'Ngã tư An Sương'],
  ['bung binh dan chu', 'Công trường Dân Chủ'],
  ['coop mart cong quynh', 'Co.opmart Cống Quỳnh'],
])('%s finds %s first', (text, name) => {
  expect(search(text)[0].name).toBe(name);
});

test('the ways of a street are one result, and a namesake in another town is another', () => {
  const streets = search('le loi').filter(
    ({ kind, name }) => kind === 'street' && !name.startsWith('Hẻm'),
  );
  expect(streets.map(street => metresOf(street)[0] > 50_000)).toEqual([
    false,
    true,
  ]);
});

test('a house that is not mapped falls back to its street', () => {
  expect(search('999 le loi')[0]).toMatchObject({
    kind: 'street',
    name: expect.stringMatching(/^(Đường )?Lê Lợi/),
  });
});

test('a place with the name outranks a nearer one that has it as an alias', () => {
  expect(search('nguyen hue').map(({ kind }) => kind)).toEqual([
    'street',
    'place',
  ]);
});

test('a name in another script is displayed as its Latin alias', () => {
  expect(search('វាល')[0].name).toBe('Nguyen Hue');
});

test('an address lists each area once', () => {
  expect(search('coopmart')[0].address).toBe('Cống Quỳnh, Quận 1');
});

test('an address that ends in an unmapped area finds its house', () => {
  expect(search('45a le loi cau giay')[0].name).toBe('45A Đường Lê Lợi');
});

test('an unmapped hospital does not fall back to other hospitals', () => {
  expect(search('benh vien tu du')).toEqual([]);
});

test('a residential way with a misplaced node is not indexed', () => {
  expect(search('ngo quyen')).toEqual([]);
});

test('a town after a name moves the search there', () => {
  expect(search('le loi vung tau')[0]).toMatchObject({
    name: 'Lê Lợi',
    address: 'gần Vũng Tàu',
  });
});

test('a near street comes before the far city that it is named after', () => {
  expect(search('dien bien phu').map(({ kind }) => kind)).toEqual([
    'street',
    'locality',
  ]);
});

test('a building stands at its middle', () => {
  expect(metresOf(places.search('ben thanh')[0])).toEqual([100, 700]);
});

test('no text is read as query syntax, and an over-long one is refused', () => {
  const unit = fc.constantFrom(
    ...'"*^():-+,/#_\'\0 aq1đ😀',
    'NEAR',
    ' OR ',
    'constructor',
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 12 }),
      text => search(text).length <= 10,
    ),
    { numRuns: 500 },
  );
  expect(search('cho OR pho')).toEqual([]);
  expect(() => search('a'.repeat(201))).toThrow(
    expect.objectContaining({ code: 'text_too_long' }),
  );
});

test('the rings find the same nearest places as sorting them all', () => {
  const point = fc
    .tuple(
      fc.integer({ min: -1e5, max: 1e5 }),
      fc.integer({ min: -1e5, max: 1e5 }),
    )
    .map(at => pointAt(...at));
  const points = fc.sample(point, 2000);
  const file = scratchPath('places.sqlite');
  const writer = new PlaceWriter(file);
  for (const at of points)
    writer.add({ kind: 'place', name: 'Quán', aliases: [], reachKm: 1, ...at });
  writer.finish(() => []);
  const index = openPlaceIndex(file);
  fc.assert(
    fc.property(point, near => {
      const tenthM = points
        .map(at => distanceM(near, at))
        .sort((a, b) => a - b)[9];
      return (
        distanceM(near, index.nearest('quan', near, 10)[9]) <= tenthM * 1.02
      );
    }),
  );
});

describe('stops along a route', () => {
  const lineThrough = (...easts) =>
    polyline.encode(
      easts.map(east => pointAt(east, 0)).map(({ lat, lon }) => [lat, lon]),
    );

  test('come in driving order, without far pumps or other networks’ chargers', () => {
    const stops = places.stopsAlong(lineThrough(9000, 2500, 0), [
      'fuel',
      'rest',
      'charging',
    ]);
    expect(
      stops.map(({ kind, name, alongM }) => [
        kind,
        name,
        Math.round(alongM / 100),
      ]),
    ).toEqual([
      ['fuel', 'Cây xăng', 50],
      ['charging', 'Trạm sạc VinFast', 60],
      ['fuel', 'Petrolimex 1', 70],
      ['rest', 'Mê Kông', 80],
    ]);
  });

  test('are of the kinds asked for, and listed once on a road driven twice', () => {
    expect(places.stopsAlong(lineThrough(0, 9000, 0), ['rest'])).toMatchObject([
      { name: 'Mê Kông', offRouteM: 100 },
    ]);
  });

  test.each(['', 'not a line', lineThrough(0), lineThrough(0, 4e6, 0)])(
    'refuse the line "%s"',
    line => {
      expect(() => places.stopsAlong(line, ['fuel'])).toThrow(
        expect.objectContaining({ code: 'invalid_input' }),
      );
    },
  );
});
