import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DRIVES, writeSampleRegion } from '../../../dev/sample';
import { alongPath } from '../../../dev/simulator/motion';
import {
  CAMERA_SUBTYPES,
  HAZARD_KINDS,
  SIGN_SUBTYPES,
} from '../../../src/core/hazards/hazard';
import { DEFAULT_SETTINGS } from '../../../src/core/settings/settings';
import { buildData } from '../../../tools/build/build';
import { openCells } from '../../../tools/replay/cells';
import { replay } from '../../../tools/replay/replay';

const dir = mkdtempSync(join(tmpdir(), 'sample-'));
const out = join(dir, 'data');
let built;

beforeAll(async () => {
  const { osm, survey } = writeSampleRegion(dir);
  built = await buildData({ osm, surveys: [survey], out, alertsOnly: true });
}, 60_000);
afterAll(() => rmSync(dir, { recursive: true }));

/** Each event of a prepared drive, with the name or subtype of its hazard. */
async function alertsOn(name, vehicle = DEFAULT_SETTINGS.vehicle) {
  const drive = DRIVES[name];
  const fixes = [...alongPath(drive, () => drive.speedKmh)]
    .map((moment, second) => ({ ...moment, timeMs: second * 1000 }))
    .filter(({ ageMs }) => ageMs !== null);
  const settings = { ...DEFAULT_SETTINGS, vehicle };
  const alerts = [];
  for await (const { event, hazardId } of replay(
    openCells(out),
    settings,
    fixes,
  )) {
    if (/^(speech|tone|limit|camera_near)/.test(event)) continue;
    const hazard = built.hazards.find(({ id }) => id === hazardId);
    alerts.push(`${event} ${hazard?.name ?? hazard?.subtype ?? ''}`.trim());
  }
  return alerts;
}

test('the region builds whole, with every kind of hazard', () => {
  expect([...built.omissions, ...built.notes]).toEqual([]);
  expect(built.hazards.flatMap(({ kind, subtype }) => [kind, subtype])).toEqual(
    expect.arrayContaining([
      ...HAZARD_KINDS,
      ...CAMERA_SUBTYPES,
      ...SIGN_SUBTYPES,
      'end',
    ]),
  );
});

test.each([
  ['quietStreet', []],
  ['streetGrid', ['speeding']],
  ['expressway', ['camera Cao tốc, km 3']],
  ['frontageRoad', ['camera Đường Song Hành']],
  [
    'pass',
    ['sign no_overtaking', 'camera Đèo Núi Dinh', 'sign no_overtaking_end'],
  ],
  [
    'town',
    [
      'slow_down Nhơn Trạch',
      'zone_entry Nhơn Trạch',
      'speeding',
      'camera Nhơn Trạch',
      'zone_exit Nhơn Trạch',
    ],
  ],
])('the %s drive does what its hint says', async (name, expected) => {
  expect([...new Set(await alertsOn(name))]).toEqual(expected);
});

test('a motorbike is warned off the expressway ramp', async () => {
  expect((await alertsOn('expressway', 'motorbike'))[0]).toBe('sign no_entry');
});
