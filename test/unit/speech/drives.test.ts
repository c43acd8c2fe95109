import fc from 'fast-check';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import { travel } from '../../../src/core/geo/point';
import { makeHazard } from '../../../src/core/hazards/hazard';
import { VEHICLE_CLASSES } from '../../../src/core/vehicles/vehicles';
import { parseSettings } from '../../../tools/replay/inputs';
import { replay } from '../../../tools/replay/replay';

const START = { lat: 10.5, lon: 106.51 };
const north = metres => travel(START, metres, 0);
const at = (metres, kind, subtype = '', fields = {}) =>
  makeHazard({
    id: `${subtype || kind}@${metres}`,
    kind,
    subtype,
    bearingDeg: 0,
    ...north(metres),
    ...fields,
  });

const HIGHWAY = {
  wayId: 1,
  fromNode: 1,
  toNode: 2,
  road: {
    class: 'primary',
    name: '',
    ref: '',
    wide: false,
    zone: null,
    limitKmh: null,
    limitsByClass: null,
    forward: VEHICLE_CLASSES,
    backward: VEHICLE_CLASSES,
  },
  coords: [north(-100), north(8000)].flatMap(({ lat, lon }) => [lat, lon]),
};

/** Drives due north past the hazards, and returns all that `replay` would print. */
async function drive(
  hazards,
  {
    kmh = 54,
    metres = 3000,
    getAccuracyM = () => 5,
    road = {},
    ...settings
  } = {},
) {
  const byCell = HAZARD_GRID.group(hazards);
  const edge = { ...HIGHWAY, road: { ...HIGHWAY.road, ...road } };
  const cells = {
    roads: () => [edge],
    hazards: cell => byCell.get(cell) ?? null,
  };
  const speedMps = kmh / 3.6;
  const fixes = Array.from({ length: metres / speedMps }, (_, s) => ({
    ...north(s * speedMps),
    timeMs: 1.8e12 + s * 1000,
    speedMps,
    courseDeg: 0.1,
    accuracyM: getAccuracyM(s),
  }));
  const events = [];
  for await (const event of replay(
    cells,
    parseSettings(JSON.stringify(settings)),
    fixes,
  ))
    events.push(event);
  return events;
}
const only = (events, ...names) =>
  events.filter(({ event }) => names.includes(event));
const said = events => only(events, 'speech').map(({ text }) => text);

test('a camera has one sentence at 600 m and one tone at 150 m', async () => {
  const events = await drive([at(2000, 'camera', 'violation')]);
  expect(said(events)).toEqual([
    'Phía trước sáu trăm mét có camera phạt nguội.',
  ]);
  const [tone, ...others] = only(events, 'tone');
  expect(others).toEqual([]);
  expect(tone.distanceM).toBeGreaterThan(130);
  expect(tone.distanceM).toBeLessThanOrEqual(150);
});

test('cameras that stand together share a sentence', async () => {
  const events = await drive([
    at(2000, 'camera', 'violation'),
    at(2020, 'camera', 'violation'),
    at(2060, 'camera', 'red_light'),
  ]);
  expect(only(events, 'camera')).toHaveLength(3);
  expect(said(events)).toEqual([
    'Phía trước sáu trăm mét có hai camera phạt nguội và camera đèn đỏ.',
  ]);
});

test('cameras that stand together share the tone at 150 m', async () => {
  const events = await drive([
    at(2000, 'camera', 'violation'),
    at(2060, 'camera', 'red_light'),
  ]);
  expect(only(events, 'camera_near')).toHaveLength(2);
  expect(only(events, 'tone')).toMatchObject([
    { hazardIds: ['violation@2000', 'red_light@2060'] },
  ]);
});

test('a monitoring camera’s tone at 150 m does not replace an enforcement camera’s', async () => {
  const events = await drive([
    at(2000, 'camera', 'monitoring'),
    at(2060, 'camera', 'red_light'),
  ]);
  expect(only(events, 'tone')).toMatchObject([
    { hazardIds: ['monitoring@2000'] },
    { hazardIds: ['red_light@2060'] },
  ]);
});

test('monitoring cameras that stand together share both tones', async () => {
  const events = await drive(
    [700, 2000, 2030].map(metres => at(metres, 'camera', 'monitoring')),
  );
  const hazardIds = ['monitoring@2000', 'monitoring@2030'];
  expect(only(events, 'tone').slice(1)).toMatchObject([
    { hazardIds },
    { hazardIds },
  ]);
});

test('three signs on one post are listed with one conjunction', async () => {
  const signs = ['no_u_turn', 'no_left_turn', 'no_overtaking'].map(subtype =>
    at(1000, 'sign', subtype),
  );
  expect(said(await drive(signs))).toEqual([
    'Phía trước hai trăm mét cấm quay đầu, cấm rẽ trái và cấm vượt.',
  ]);
});

test('a hazard within 40 m is announced without a distance', async () => {
  expect(said(await drive([at(30, 'camera', 'red_light')]))).toEqual([
    'Ngay phía trước có camera đèn đỏ.',
  ]);
});

test.each([
  ['truck_heavy', ['truck_heavy'], 'đường cấm xe tải'],
  ['motorbike', ['motorbike', 'tricycle'], 'đường cấm xe máy'],
  ['tricycle', ['motorbike', 'tricycle'], 'đường cấm xe ba bánh'],
  ['car_under9', [], 'đường cấm'],
])(
  '%s hears an entry ban for %j as "%s"',
  async (vehicle, appliesTo, expected) => {
    const ban = at(1000, 'sign', 'no_entry', { appliesTo });
    expect(said(await drive([ban], { vehicle }))).toEqual([
      `Phía trước hai trăm mét ${expected}.`,
    ]);
  },
);

test('a queued mapped limit is dropped once the driver is told to slow down', async () => {
  const sign = at(140, 'speed_limit', '', { valueKmh: 40 });
  const events = await drive([sign], { road: { limitKmh: 70 }, metres: 100 });
  expect(said(events)).toEqual(['Giảm tốc độ, phía trước tối đa bốn mươi.']);
});

test('GPS is reported lost while only rejected fixes arrive', async () => {
  const events = await drive([], {
    getAccuracyM: second => (second < 10 ? 5 : 500),
  });
  expect(said(events)).toEqual(['Mất tín hiệu định vị.']);
});

test('monitoring cameras each sound twice, with a sentence at most once in five minutes', async () => {
  const cameras = [1000, 2000, 3000, 4000, 5000, 6000].map(m =>
    at(m, 'camera', 'monitoring'),
  );
  const events = await drive(cameras, { metres: 6500 });
  expect(only(events, 'speech', 'tone')).toHaveLength(12);
  expect(only(events, 'speech').map(({ hazardId }) => hazardId)).toEqual([
    'monitoring@1000',
    'monitoring@6000',
  ]);
});

test('alerts that fall together go by urgency, each with the distance that holds by then', async () => {
  const events = await drive(
    [
      at(2000, 'toll'),
      at(1600, 'camera', 'red_light'),
      at(1500, 'sign', 'max_height', { restrictHeightM: 3.5 }),
    ],
    { vehicle: 'truck_heavy' },
  );
  expect(said(events)).toEqual([
    'Hạn chế chiều cao ba phẩy năm mét, còn năm trăm mét.',
    'Phía trước năm trăm năm mươi mét có camera đèn đỏ.',
    'Còn chín trăm mét đến trạm thu phí. Chưa rõ phí.',
  ]);
});

test('a zone and its limit share one sentence', async () => {
  const events = await drive([at(1000, 'zone_entry')], { kmh: 40 });
  expect(said(events)).toEqual([
    'Bắt đầu khu đông dân cư, tốc độ tối đa năm mươi.',
  ]);
});

test.each([
  [
    35_000,
    10_000,
    'Phí ba mươi lăm nghìn đồng. Số dư không đủ, còn mười nghìn đồng.',
  ],
  [35_000, 35_000, 'Phí ba mươi lăm nghìn đồng. Số dư ba mươi lăm nghìn đồng.'],
  [35_000, null, 'Phí ba mươi lăm nghìn đồng.'],
  [0, 0, 'Miễn phí.'],
])('a fee of %s with a balance of %s', async (car, etcBalanceVnd, cost) => {
  const toll = at(2000, 'toll', '', {
    name: 'Trạm thu phí Long Phước',
    feeByClass: { car },
  });
  expect(said(await drive([toll], { etcBalanceVnd }))).toEqual([
    `Còn một ki lô mét đến trạm thu phí Long Phước. ${cost}`,
  ]);
});

test('a vehicle with no toll group hears neither fee nor balance', async () => {
  const toll = at(2000, 'toll', '', { feeByClass: { motorcycle: 5000 } });
  expect(
    said(await drive([toll], { vehicle: 'motorbike', etcBalanceVnd: 0 })),
  ).toEqual(['Còn một ki lô mét đến trạm thu phí.']);
});

test.each([
  { volumes: { sign: 0, nav: 0 } },
  { enabled: { sign: false, nav: false } },
])(
  'a muted group keeps its events and leaves cameras sounding: %j',
  async settings => {
    const events = await drive(
      [at(1000, 'sign', 'no_u_turn'), at(2500, 'camera', 'violation')],
      settings,
    );
    expect(
      only(events, 'sign', 'camera').map(({ audible }) => audible),
    ).toEqual([false, true]);
    expect(said(events)).toEqual([expect.stringContaining('camera')]);
  },
);

test('however crowded the road, sounds never overlap and nothing grave goes unsaid', async () => {
  const grave = [
    ['camera', 'violation'],
    ['camera', 'red_light'],
    ['sign', 'max_height', { restrictHeightM: 3 }],
  ];
  const kinds = fc.constantFrom(
    ...grave,
    ['camera', 'monitoring'],
    ['sign', 'no_left_turn'],
    ['toll'],
    ['speed_limit', '', { valueKmh: 40 }],
  );
  const roads = fc.uniqueArray(
    fc.tuple(fc.integer({ min: 1200, max: 2500 }), kinds),
    { selector: ([metres]) => metres, maxLength: 25, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(
      roads,
      fc.integer({ min: 30, max: 120 }),
      async (road, kmh) => {
        const events = await drive(
          road.map(([metres, kind]) => at(metres, ...kind)),
          { kmh, vehicle: 'truck_heavy' },
        );
        const sounds = only(events, 'speech', 'tone');
        sounds
          .slice(1)
          .forEach((sound, i) =>
            expect(sound.t).toBeGreaterThan(
              sounds[i].t + sounds[i].durationS - 0.01,
            ),
          );
        expect(
          only(events, 'speech').flatMap(({ hazardIds }) => hazardIds),
        ).toEqual(
          expect.arrayContaining(
            road
              .filter(([, kind]) => grave.includes(kind))
              .map(([metres, kind]) => at(metres, ...kind).id),
          ),
        );
      },
    ),
    { numRuns: 40 },
  );
});
