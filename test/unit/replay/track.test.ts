import fc from 'fast-check';
import { parseSettings } from '../../../tools/replay/inputs';
import { parseTime } from '../../../tools/replay/time';
import { parseTrack } from '../../../tools/replay/track';

const TIME = '2027-01-17T03:00:00Z';
const FIX = {
  timeMs: Date.parse(TIME),
  lat: 10.7769,
  lon: 106.7009,
  speedMps: 12.5,
  courseDeg: 90,
  accuracyM: null,
};

test.each([
  [
    'a.csv',
    `time,lat,lon,speed_mps,course_deg\n${TIME},10.7769,106.7009,12.5,90`,
  ],
  [
    'a.csv',
    `\ufeffChuyến khảo sát\r\n\r\nTime;LAT;Lon;Speed MPS;course_deg;accuracy_m\r\n17/01/2027 10:00:00;10,7769;106,7009;12,5;90;-1\r\n;;;;;\r\n`,
  ],
  [
    'a.GPX',
    `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/0"><trk><trkseg><trkpt lat="10.7769" lon="106.7009"><time>${TIME}</time><course>90</course><speed>12.5</speed></trkpt></trkseg></trk></gpx>`,
  ],
])('form %# of a track gives the same fix', (name, text) => {
  expect(parseTrack(text, name)).toEqual([FIX]);
});

test.each([
  '2027-01-17T10:00:00+07:00',
  '2027-01-17 10:00:00',
  '2027/1/17 03:00:00.000 UTC',
  '1/17/2027 10:00:00',
  '17.01.2027 10:00:00+07',
])('%s is the same moment', text => {
  expect(parseTime(text)).toBe(FIX.timeMs);
});

test.each([
  ['07/01/2027 10:00:00,10,106', /line 2: .*day first or month first/],
  ['2027-01-17 10:00,10,106', /line 2: .*with seconds/],
  [`${TIME},106.7,10.7`, /line 2: .*swapped/],
  [`${TIME},10,east`, /line 2: lon "east" is not a number/],
  ['', /a\.csv: it holds no fixes/],
])('%s is refused with its cause', (row, cause) => {
  expect(() => parseTrack(`time,lat,lon\n${row}`, 'a.csv')).toThrow(cause);
});

test('any fix survives being written and read', () => {
  const number = (min, max) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map(n => n / 1e5);
  const fixes = fc.record({
    timeMs: fc.integer({ min: 1e12, max: 2e12 }),
    lat: number(-90, 90),
    lon: number(-180, 180),
    speedMps: fc.option(number(0, 70)),
    courseDeg: fc.option(number(0, 360)),
    accuracyM: fc.option(number(0, 500)),
  });
  fc.assert(
    fc.property(fixes, fc.constantFrom(',', ';', '\t'), (fix, separator) => {
      const { timeMs, ...rest } = fix;
      const rows = [
        ['time', 'lat', 'lon', 'speed_mps', 'course_deg', 'accuracy_m'],
        [new Date(timeMs).toISOString(), ...Object.values(rest)],
      ];
      expect(
        parseTrack(rows.map(row => row.join(separator)).join('\n'), 'a.csv'),
      ).toEqual([fix]);
    }),
  );
});

test.each([
  ['{"cameraWarnM":100}', /cameraWarnM/],
  ['{"camerawarn":600}', /camerawarn/],
  ['{cameraWarnM:600}', /--settings: .*JSON/],
])('the settings %s are refused by name', (json, cause) => {
  expect(() => parseSettings(json)).toThrow(cause);
});
