import { readHazards } from '../../../functions/src/dataset';
import { Router } from '../../../functions/src/routing/router';
import { makeHazard } from '../../../src/core/hazards/hazard';
import {
  VEHICLE_CATEGORIES,
  vehicleOf,
} from '../../../src/core/vehicles/vehicles';
import {
  BIG_TRUCKS,
  BUSES,
  CARS,
  metresOf,
  pointAt,
  RIDERS,
  Sketch,
  TRUCKS,
} from '../data/fixtures';
import { buildFolder } from './fixtures';

jest.setTimeout(120_000);

// Valhalla tells its engines apart by their address in memory, so none may be freed while others are made.
const routers = [];

const at = place => pointAt(...place.split(',').map(Number));
const cell = place => `${at(place).lat},${at(place).lon}`;
const wednesday = clock => Date.parse(`2027-01-13T${clock}+07:00`);
const SMALL = [...RIDERS, 'rudimentary'];

async function open(sketch, sheet?) {
  const dir = await buildFolder(sketch, sheet);
  const router = new Router(dir);
  routers.push(router);
  const built = readHazards(dir).filter(({ kind }) => kind === 'toll');
  return (
    category,
    {
      from = '-1000,0',
      to = '5000,0',
      clock = '12:00',
      stations = built,
      ...more
    } = {},
  ) =>
    router.routes(
      {
        origin: at(from),
        destination: at(to),
        category,
        vehicleClass: category && vehicleOf(category).class,
        ...more,
      },
      stations,
      wednesday(clock),
    );
}

/** Way 2 runs straight from west to east under these tags, and way 4 goes round it. */
const withBypass = (tags = {}) =>
  new Sketch()
    .way('-1500,0 0,0', { name: 'Lê Lợi' })
    .way('0,0 1000,0 2000,0 3000,0 4000,0', tags)
    .way('4000,0 5500,0', { name: 'Quốc lộ 51' })
    .way('0,0 0,2000 4000,2000 4000,0', { name: 'Đường Vòng' });

const passes = (route, place) =>
  route.geometry.coordinates.some(
    ([lon, lat]) => `${metresOf({ lat, lon })}` === place,
  );

/** The categories that get no route, best or other, along the straight road. */
async function keptOff(routes, options?) {
  const categories = [];
  for (const category of VEHICLE_CATEGORIES) {
    const found = await routes(category, options);
    if (!found.some(route => passes(route, '2000,0')))
      categories.push(category);
  }
  return categories;
}

describe('who may use a road', () => {
  test.each([
    [{}, []],
    [{ highway: 'motorway', motorcycle: 'yes' }, SMALL],
    [{ highway: 'trunk', motorroad: 'yes' }, SMALL],
    [{ motorcar: 'no' }, [...CARS, ...BUSES, ...TRUCKS]],
    [{ bicycle: 'no' }, ['rudimentary']],
    [{ hgv_articulated: 'no' }, ['tractor_trailer']],
    [{ 'hgv:forward': 'no' }, TRUCKS],
    [{ maxheight: '4.2' }, []],
    [{ maxheight: '3,6 m' }, ['truck_heavy', 'tractor_trailer']],
    [{ maxwidth: '1.2' }, [...CARS, ...BUSES, ...TRUCKS, 'tricycle']],
    [{ bridge: 'yes', maxweight: '16' }, ['truck_heavy', 'tractor_trailer']],
    [
      { oneway: '-1', 'motorcycle:oneway': 'no' },
      [...CARS, ...BUSES, ...TRUCKS, 'rudimentary'],
    ],
  ])('%j', async (tags, barred) => {
    expect(await keptOff(await open(withBypass(tags)))).toEqual(barred);
  });

  test('a height bar on a node stops a tall vehicle there, but not before', async () => {
    const routes = await open(
      withBypass().node('2000,0', {
        barrier: 'height_restrictor',
        maxheight: '2.5',
      }),
    );
    expect(await keptOff(routes)).toEqual([...BUSES, ...TRUCKS]);
    expect(await keptOff(routes, { heightM: 2.6 })).toEqual(VEHICLE_CATEGORIES);
    expect((await routes('truck_heavy', { to: '800,0' }))[0].distanceM).toBe(
      1800,
    );
  });

  test('surveyed signs close the road in their own direction', async () => {
    const routes = await open(
      withBypass(),
      `kind,subtype,lat,lon,bearingDeg,restrictHeightM,appliesTo\nsign,max_height,${cell('1500,8')},,3.8,\nsign,no_entry,${cell('2500,8')},270,,bus`,
    );
    expect(await keptOff(routes)).toEqual(['truck_heavy', 'tractor_trailer']);
    expect(await keptOff(routes, { from: '5000,0', to: '-1000,0' })).toEqual([
      ...BUSES,
      'truck_heavy',
      'tractor_trailer',
    ]);
  });

  test('light and heavy trucks are banned at their own hours, judged when they get there', async () => {
    const routes = await open(
      withBypass({
        'maxweight:conditional':
          '2.5 @ (06:00-22:00); <2.5 @ (06:00-09:00,16:00-20:00)',
      }),
    );
    expect(await keptOff(routes, { clock: '05:00' })).toEqual([]);
    expect(await keptOff(routes, { clock: '05:58' })).toEqual(TRUCKS);
    expect(await keptOff(routes, { clock: '12:00' })).toEqual(BIG_TRUCKS);
    expect(await keptOff(routes, { clock: '17:00' })).toEqual(TRUCKS);
    expect(await keptOff(routes, { clock: '22:30' })).toEqual([]);
  });

  test('a timed turn ban spares motorbikes, however that is spelt', async () => {
    const routes = await open(
      withBypass().relation(
        { from: 1, via: '0,0', to: 2 },
        {
          'restriction:conditional':
            'no_straight_on @ (Mo-Fr 06:00-09:00,16:00-19:00)',
          except: 'motocycle',
        },
      ),
    );
    expect(await keptOff(routes, { clock: '17:00' })).toEqual([
      ...CARS,
      ...BUSES,
      ...TRUCKS,
    ]);
    expect(await keptOff(routes)).toEqual([]);
  });

  test('a motorbike takes an ordinary ramp that is drawn over an expressway ramp', async () => {
    const routes = await open(
      withBypass({ highway: 'motorway_link' }).way('0,0 2001,0 4000,0', {
        highway: 'primary_link',
      }),
    );
    const [route] = await routes('motorbike');
    expect(passes(route, '2001,0')).toBe(true);
    expect(passes(route, '2000,0')).toBe(false);
  });

  test('a motorbike does not start on an expressway, nor a truck under a low roof', async () => {
    const routes = await open(
      withBypass({ highway: 'motorway', maxheight: '3' }).way(
        '0,0 100,-40 3900,-40 4000,0',
        { highway: 'tertiary' },
      ),
    );
    const barred = VEHICLE_CATEGORIES.filter(
      c => SMALL.includes(c) || vehicleOf(c).heightM > 3,
    );
    expect(await keptOff(routes, { from: '1500,0' })).toEqual(barred);
    expect(await keptOff(routes, { from: '0,0' })).toEqual(barred);
    expect(await keptOff(routes, { to: '2500,0' })).toEqual(barred);
    expect(await keptOff(routes, { waypoints: [at('2500,0')] })).toEqual(
      barred,
    );
  });
});

test('a route does not start on a residential way with a misplaced node', async () => {
  const routes = await open(
    withBypass().way('5500,0 -9000,100', { highway: 'residential' }),
  );
  const [{ steps }] = await routes('car_under9', { from: '-1000,45' });
  expect(steps[0].street).toBe('Lê Lợi');
});

describe('tolls', () => {
  let routes;
  beforeAll(async () => {
    routes = await open(
      withBypass()
        .way('0,0 100,25 3900,25 4000,0', { highway: 'residential' })
        .node('1000,0', { barrier: 'toll_booth', name: 'Trạm kín' }),
      [
        'kind,lat,lon,bearingDeg,name,feeByGroup',
        `toll,${cell('2500,-5')},90,Chiều đi,35000 50000 75000 120000 180000`,
        `toll,${cell('2500,5')},270,Chiều về,10000 20000 30000 40000 50000`,
      ].join('\n'),
    );
  });

  test('each counts once in its own direction, and one unknown fee makes the total unknown', async () => {
    const [route] = await routes('car_under9');
    expect(route).toMatchObject({
      tollTotalVnd: null,
      tollKnownVnd: 35_000,
      tollIds: route.tolls.map(({ id }) => id),
      tolls: [
        { name: 'Trạm kín', alongM: 2000, feeVnd: null },
        { name: 'Chiều đi', alongM: 3500, feeVnd: 35_000 },
      ],
    });
  });

  test('the fee is that of the vehicle’s group, which a class alone does not give', async () => {
    const total = async (category, more?) =>
      (await routes(category, { from: '5000,0', to: '2000,0', ...more }))[0]
        .tollTotalVnd;
    expect(await total('truck_heavy')).toBe(40_000);
    expect(await total('truck_heavy', { tollGroup: 5 })).toBe(50_000);
    expect(await total('motorbike')).toBe(0);
    expect(await total(undefined, { vehicleClass: 'car' })).toBe(10_000);
    expect(await total(undefined, { vehicleClass: 'truck' })).toBeNull();
  });

  test('the road beside a station does not pay', async () => {
    expect(
      (await routes('car_under9', { from: '200,25', to: '3000,25' }))[0].tolls,
    ).toEqual([]);
  });

  test('a station published after the build counts', async () => {
    const stations = [
      makeHazard({ id: 'new', kind: 'toll', ...at('4600,15') }),
    ];
    expect((await routes('car_under9', { stations }))[0].tollIds).toEqual([
      'new',
    ]);
  });
});

describe('the instruction for a left turn', () => {
  test.each([
    ['Lê Lợi', 'Đường Lê Lợi', 'Rẽ trái, đi tiếp trên đường Lê Lợi'],
    ['Lê Lợi', 'Phố Huế', 'Rẽ trái vào phố Huế'],
    ['Lê Lợi', '\u00d0ường \u00d0ồng Khởi', 'Rẽ trái vào đường Đồng Khởi'],
  ])('from %s to %s', async (fromStreet, toStreet, expected) => {
    const routes = await open(
      new Sketch()
        .way('-1500,0 0,0', { name: fromStreet })
        .way('0,0 1500,0', { name: 'Hàm Nghi' })
        .way('0,0 0,1500', { name: toStreet }),
    );
    const [{ steps }] = await routes('car_under9', { to: '0,1000' });
    expect(steps[1].instructionVi).toBe(expected);
  });
});

describe('a trip', () => {
  let routes;
  beforeAll(async () => {
    routes = await open(
      withBypass({ name: 'Cầu Mới' })
        .way('5500,0 5530,-30 5560,0 5530,30 5500,0', {
          junction: 'roundabout',
        })
        .way('5530,-30 5530,-900', { name: 'Hàm Nghi' })
        .way('5560,0 6500,0 7000,0', { name: 'Nguyễn Huệ' })
        .node('6500,0', { maxheight: '3' })
        .way('0,9000 9000,9000'),
    );
  });
  const told = ({ steps }) =>
    steps.map(
      ({ alongM, instructionVi }) =>
        `${Math.round(alongM / 100) / 10} ${instructionVi}`,
    );

  test('is told in Vietnamese, with one step for a roundabout and one for each stop', async () => {
    const [route, ...others] = await routes('car_under9', {
      to: '6000,-20',
      waypoints: [at('3000,2020')],
    });
    expect(told(route)).toEqual([
      '0 Đi về hướng đông trên đường Lê Lợi',
      '1 Rẽ trái vào đường Vòng',
      '6 Đến điểm dừng, ở bên trái',
      '9 Rẽ trái vào Quốc lộ 51',
      '10.5 Tại vòng xuyến, đi theo lối ra thứ hai vào đường Nguyễn Huệ',
      '11 Đến nơi, ở bên phải',
    ]);
    expect(route.steps.reduce((sum, step) => sum + step.distanceM, 0)).toBe(
      route.distanceM,
    );
    expect(others).toEqual([]);
  });

  test('says to turn round after a stop where the route goes back', async () => {
    const [route] = await routes('car_under9', {
      to: '-1200,0',
      waypoints: [at('-500,0')],
    });
    expect(route.steps.map(({ maneuver }) => maneuver)).toEqual([
      'depart',
      'waypoint',
      'u_turn',
      'arrive',
    ]);
  });

  test('starts in the direction of travel', async () => {
    const [route] = await routes('car_under9', {
      from: '500,0',
      headingDeg: 270,
    });
    expect(told(route)[0]).toBe('0 Đi về hướng tây trên Cầu Mới');
  });

  test('to where the driver stands is a route of no length', async () => {
    const [route] = await routes('car_under9', { to: '-1000,0' });
    expect(route).toMatchObject({
      distanceM: 0,
      steps: [{ maneuver: 'depart' }, { maneuver: 'arrive' }],
    });
  });

  test('takes as long as the vehicle would on a country road', async () => {
    const kmh = async category => {
      const [{ distanceM, timeS }] = await routes(category);
      return Math.round((3.6 * distanceM) / timeS / 5) * 5;
    };
    expect([
      await kmh('car_under9'),
      await kmh('motorbike_under50'),
      await kmh('rudimentary'),
    ]).toEqual([45, 30, 15]);
  });

  test.each([
    ['outside_data', { to: '90000,0' }],
    ['far_from_road', { to: '8000,5500' }],
    ['no_route', { to: '5000,9000' }],
    ['no_route', { to: '6900,0' }],
    ['too_many_waypoints', { waypoints: Array(11).fill(at('0,0')) }],
  ])('is refused as %s (%#)', (code, options) =>
    expect(routes('truck_heavy', options)).rejects.toMatchObject({ code }),
  );

  test('is outside a map that has no roads', async () => {
    const none = await open(new Sketch().node('0,0', { amenity: 'fuel' }));
    await expect(none('motorbike')).rejects.toMatchObject({
      code: 'outside_data',
    });
  });
});
