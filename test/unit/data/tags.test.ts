import fc from 'fast-check';
import { VEHICLE_CLASSES } from '../../../src/core/vehicles/vehicles';
import { readWay } from '../../../tools/osm/roadTags';
import { TagReader } from '../../../tools/osm/tagReader';
import { readTurnRules } from '../../../tools/osm/turnRules';
import { BIG_TRUCKS, BUSES, CARS, RIDERS, TRUCKS } from './fixtures';

const read = tags => readWay({ highway: 'primary', ...tags });
const AUTOMOBILES = ['car', 'truck', 'bus'];

test.each([
  { highway: 'footway' },
  { highway: 'constructor' },
  { highway: 'service', service: 'parking_aisle' },
  { area: 'yes' },
])('%j is no road', tags => expect(read(tags)).toBeNull());

test.each([
  [{ oneway: '-1' }, { forward: [], backward: VEHICLE_CLASSES }],
  [{ junction: 'roundabout' }, { backward: [], roundabout: true }],
  [{ oneway: 'yes', 'oneway:motorcycle': 'no' }, { backward: ['motorcycle'] }],
  [{ oneway: 'yes', 'motorcycle:oneway': 'no' }, { backward: ['motorcycle'] }],
  [{ oneway: 'yes', 'oneway:bicycle': 'no' }, { backward: [] }],
  [{ motorcar: 'no' }, { forward: ['motorcycle'] }],
  [{ access: 'private' }, { forward: VEHICLE_CLASSES }],
  [
    { highway: 'motorway', access: 'yes' },
    { forward: AUTOMOBILES, backward: [], expressway: true },
  ],
  [{ motorroad: 'yes' }, { forward: AUTOMOBILES, expressway: false }],
  [{ motorroad: 'yes', ref: 'CT.02' }, { expressway: true }],
  [{ oneway: 'yes' }, { wide: true }],
  [{ oneway: 'yes', lanes: '1' }, { wide: false }],
  [{ oneway: 'yes', highway: 'residential' }, { wide: false }],
  [{ lanes: '4', width: '8104' }, { wide: false }],
  [{ maxspeed: '60 km/h' }, { limitKmh: 60 }],
  [{ maxspeed: 'VN:urban' }, { limitKmh: null, zone: 'populated' }],
  [{ oneway: 'yes', 'maxspeed:forward': '70' }, { limitKmh: 70 }],
  [
    { 'maxspeed:motorcar': '80', 'maxspeed:hgv': '60' },
    { limitKmh: null, limitsByClass: { car: 80, truck: 60 } },
  ],
])('%j gives %j', (tags, road) => {
  expect(read(tags)).toMatchObject({ road, unread: [] });
});

test.each([
  [{ hgv: 'no' }, [[TRUCKS, null]]],
  [{ maxweight: '2.5' }, [[BIG_TRUCKS, null]]],
  [{ 'maxweightrating:hgv': '1.5' }, [[TRUCKS, null]]],
  [
    { bridge: 'yes', 'maxweight:hgv_articulated': '29' },
    [[['tractor_trailer'], null]],
  ],
  [
    { 'hgv:conditional': 'no @ (6:00-22:00 AND weight>2.5)' },
    [[BIG_TRUCKS, '06:00-22:00']],
  ],
  [
    {
      'maxweight:conditional':
        '2.5 @ (06:00-22:00); <2.5 @ (06:00-09:00,16:00-20:00)',
    },
    [
      [['truck_light'], '06:00-09:00 16:00-20:00'],
      [BIG_TRUCKS, '06:00-22:00'],
    ],
  ],
  [
    { motorcycle: 'no', 'motorcycle:conditional': 'yes @ (06:00-09:00)' },
    [[RIDERS, '00:00-06:00 09:00-24:00']],
  ],
  [
    { 'bus:conditional': 'no @ (Feb 16 19:30-23:59; Fr 19:00-23:59)' },
    [[BUSES, 'Fr 19:00-24:00']],
  ],
])('%j bans %j', (tags, expected) => {
  const { bans, sizeLimits } = read(tags).forward;
  expect(bans.map(ban => [ban.categories, ban.hours])).toEqual(expected);
  expect(sizeLimits).toEqual([]);
});

test.each([
  [{ maxheight: '3 m' }, 'max_height', 3],
  [{ maxwidth: '2,2' }, 'max_width', 2.2],
  [{ maxweight: '10 t' }, 'max_weight', 10],
  [{ maxweight: '1.5', bridge: 'yes' }, 'max_weight', 1.5],
])('%j is a %s of %d', (tags, subtype, value) => {
  expect(read(tags).forward).toMatchObject({
    sizeLimits: [{ subtype, value }],
    bans: [],
  });
});

test.each([
  ['maxheight', 'below_default'],
  ['maxheight', '350'],
  ['maxweight', '3500 kg'],
  ['maxspeed', '87'],
  ['maxspeed', '20;10'],
  ['maxspeed:forward', '60'],
  ['motorcycle', 'no|yes|yes'],
  ['motor_vehicle:conditional', 'no @ (Sep 2 06:00-09:00; 16:00-19:00)'],
  ['motorcycle:conditional', 'no @ (wheels=3)'],
  ['maxweight:conditional', '2.5 @ (06:00-22:000'],
  ['maxweight:hgv:conditional', '21 @ (trailer)'],
])('%s=%s is counted and changes nothing', (key, value) => {
  expect(read({ [key]: value })).toEqual({
    ...read({}),
    unread: [`${key}=${value}`],
  });
});

test('no text in a truck tag ever bans another vehicle', () => {
  const word = fc.constantFrom(
    ...'no|2.5|<|@|(|)|;| AND |weight>|06:00-22:00|Mo|x'.split('|'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('hgv', 'hgv:conditional', 'maxweight:conditional'),
      fc.string({ unit: word }),
      (key, value) => {
        const banned = read({ [key]: value }).forward.bans.flatMap(
          ban => ban.categories,
        );
        expect(TRUCKS).toEqual(expect.arrayContaining(banned));
      },
    ),
  );
});

describe('turn restrictions', () => {
  const rules = tags => readTurnRules(new TagReader(tags));
  const restriction = 'no_left_turn';

  test.each([
    'motorcycle',
    'bicyle;motorcycle;mofas;moped',
    'motorcyle',
    'bicycle;motorycle',
    'mortorcycle',
  ])('except=%s spares motorbikes, mopeds and bicycles', except => {
    expect(rules({ restriction, except })[0].categories).toEqual([
      ...CARS,
      ...BUSES,
      ...TRUCKS,
      'tricycle',
    ]);
  });

  test.each([
    [
      {
        'restriction:conditional':
          'no_left_turn @ (Mo-Fr 06:00-07:00,16:00-17:00)',
      },
      { hours: 'Mo-Fr 06:00-07:00 16:00-17:00' },
    ],
    [
      {
        restriction,
        'restriction:conditional': 'no_left_turn @ (06:00-22:00)',
      },
      { hours: '06:00-22:00' },
    ],
    [
      { restriction, 'restriction:conditional': 'none @ (22:00-06:00)' },
      { hours: '06:00-22:00' },
    ],
    [
      { restriction, hour_on: '6:00', hour_off: '22:00' },
      { hours: '06:00-22:00' },
    ],
    [{ 'restriction:hgv': restriction }, { hours: null, categories: TRUCKS }],
  ])('%j gives %j', (tags, rule) => {
    expect(rules(tags)).toMatchObject([{ restriction, ...rule }]);
  });

  test.each([
    { restriction, except: 'xe máy' },
    { restriction, 'restriction:conditional': 'none @ (PH)' },
    { restriction, hour_on: '6:00' },
    { 'restriction:taxi': restriction },
  ])('%j bans nobody', tags => expect(rules(tags)).toEqual([]));
});
