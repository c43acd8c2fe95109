import { DRIVES, SPOTS } from '../../../dev/sample/drives';
import { clock } from '../../../dev/simulator/clock';
import {
  advance,
  location,
  playDrive,
  playTrack,
  useSimulator,
} from '../../../dev/simulator/drive';
import { sleep, takingRealTime } from '../../../dev/simulator/pace';
import { distanceM, travel } from '../../../src/core/geo/point';

async function fixesOver(seconds) {
  const fixes = [];
  const stop = location.watch(
    fix => fixes.push(fix),
    () => {},
  );
  await advance(seconds);
  stop();
  return fixes;
}

const gapsS = fixes =>
  fixes.slice(1).map((fix, i) => (fix.timeMs - fixes[i].timeMs) / 1000);

beforeEach(() => useSimulator.setState({ gps: true }));

test('a drive gives a fix a second at the speed that is set, then parks', async () => {
  await playDrive(DRIVES.camera);
  const [first, second] = await fixesOver(2);
  expect(second.timeMs - first.timeMs).toBe(1000);
  expect(distanceM(first, second)).toBeCloseTo(60 / 3.6, 1);
  expect(second.courseDeg).toBeCloseTo(45, 0);

  useSimulator.setState({ speedKmh: 90 });
  const rest = await fixesOver(60);
  expect(distanceM(second, rest[0])).toBeCloseTo(25, 1);
  expect(rest.at(-1).speedMps).toBe(0);
  expect(distanceM(rest.at(-1), DRIVES.camera.path.at(-1))).toBeLessThan(25);
  expect(useSimulator.getState().title).toBeNull();
});

test('a tunnel is one gap in the fixes', async () => {
  await playDrive(DRIVES.tunnel);
  const [from, to] = DRIVES.tunnel.tunnelM;
  const gaps = gapsS(await fixesOver(100)).filter(gap => gap > 1);
  expect(gaps).toEqual([expect.closeTo((to - from) / (55 / 3.6), -0.7)]);
});

test('with GPS lost, the vehicle and the timers go on', async () => {
  await playDrive(DRIVES.camera);
  useSimulator.setState({ gps: false });
  const task = jest.fn();
  const stop = clock.every(10_000, task);
  expect(await fixesOver(30)).toEqual([]);
  stop();
  expect(task).toHaveBeenCalledTimes(3);
  expect(useSimulator.getState().moment.progress).toBeGreaterThan(0.5);
});

test('a track keeps its own gaps and readings, moved to the present', async () => {
  const track = [0, 1000, 6500, 8000].map(timeMs => ({
    ...travel(SPOTS.cityHall, timeMs / 100, 0),
    timeMs,
    speedMps: null,
    courseDeg: null,
    accuracyM: 30,
  }));
  await playTrack('old.csv', track);
  const fixes = await fixesOver(9);
  expect(gapsS(fixes)).toEqual([1, 5.5, 1.5]);
  expect(fixes[3]).toEqual({ ...track[3], timeMs: expect.any(Number) });
  expect(clock.now() - fixes[3].timeMs).toBeLessThan(1000);
});

test('fast-forward waits for work that takes real time', async () => {
  const order = [];
  const stop = clock.every(1000, () => {
    order.push('fix');
    takingRealTime(sleep(20)).then(() => order.push('spoken'));
  });
  await advance(2);
  stop();
  expect(order).toEqual(['fix', 'spoken', 'fix', 'spoken']);
});
