import fc from 'fast-check';
import { Line } from '../../../src/core/roads/line';
import { VEHICLE_CATEGORIES } from '../../../src/core/vehicles/vehicles';
import {
  at,
  camera,
  drifting,
  limit,
  north,
  START_MS,
  track,
  Trip,
  way,
} from './fixtures';

const seeds = fc.integer({ min: 1, max: 1e6 });

/** A road that winds but always gains ground, so that it never meets itself. */
const windingRoads = fc
  .array(
    fc.tuple(
      fc.integer({ min: -70, max: 70 }),
      fc.integer({ min: 60, max: 200 }),
    ),
    {
      minLength: 25,
      maxLength: 35,
    },
  )
  .map(legs => {
    let [x, y] = [0, 0];
    const step = ([degrees, metres]) => [
      (x += metres * Math.sin((degrees * Math.PI) / 180)),
      (y += metres * Math.cos((degrees * Math.PI) / 180)),
    ];
    return [[0, 0], ...legs.map(step)];
  });

test('on any winding road, a camera is announced once and in time, and its twin across the road never', () => {
  fc.assert(
    fc.property(
      windingRoads,
      seeds,
      fc.integer({ min: 20, max: 70 }),
      fc.boolean(),
      (road, seed, kmh, routed) => {
        const line = Line.through(road.map(at));
        const cameraM = (line.alongM[20] + line.alongM[21]) / 2;
        const facing = (id, turnDeg) => ({
          ...camera(0, {
            id,
            bearingDeg: (line.bearingAt(cameraM) + turnDeg) % 360,
          }),
          ...line.pointAt(cameraM),
        });
        const trip = new Trip({
          ways: [way(road)],
          hazards: [facing('ours', 0), facing('theirs', 180)],
          route: routed ? road : null,
        }).drive(drifting(track(road, kmh), 5, seed));
        const alerts = trip.of('camera');
        expect(alerts.map(({ id }) => id)).toEqual(['ours']);
        expect(Math.abs(cameraM - alerts[0].drivenM - 580)).toBeLessThan(45);
      },
    ),
    { numRuns: 40 },
  );
});

test('signs along a road give exactly their changes of limit, whenever the data is refreshed', () => {
  const figures = fc.array(fc.constantFrom(40, 50, 60, 80), {
    minLength: 1,
    maxLength: 12,
  });
  fc.assert(
    fc.property(figures, seeds, fc.nat(200), (kmhs, seed, refreshAt) => {
      const hazards = kmhs.map((kmh, i) => limit(kmh, 200 * (i + 1)));
      const fixes = drifting(track(north(0, 2600), 40), 5, seed);
      const trip = new Trip({
        ways: [way(north(0, 700)), way(north(700, 3000))],
        hazards,
      });
      trip
        .drive(fixes.slice(0, refreshAt))
        .refresh()
        .drive(fixes.slice(refreshAt));
      expect(trip.of('limit').map(({ limitKmh }) => limitKmh)).toEqual(
        kmhs.filter((kmh, i) => kmh !== kmhs[i - 1]),
      );
      expect(trip.of('limit', 'limit_repeat').map(({ id }) => id)).toEqual(
        hazards.map(({ id }) => id),
      );
    }),
    { numRuns: 40 },
  );
});

test('no run of nonsense from a receiver breaks the state, or the drive that follows', () => {
  const reading = fc.oneof(
    fc.constant(null),
    fc.double(),
    fc.integer({ min: -1, max: 400 }),
  );
  const metres = fc.integer({ min: -300, max: 300 });
  const nonsense = fc.record({
    position: fc.oneof(
      { weight: 9, arbitrary: fc.tuple(metres, metres).map(at) },
      {
        weight: 1,
        arbitrary: fc.record({ lat: fc.double(), lon: fc.double() }),
      },
    ),
    timeMs: fc.oneof(
      fc.constant(NaN),
      fc.integer({ min: START_MS - 60_000, max: START_MS - 1 }),
    ),
    speedMps: reading,
    courseDeg: reading,
    accuracyM: reading,
  });
  const road = north(-500, 0, 0, 3000);
  fc.assert(
    fc.property(
      fc.array(nonsense, { size: 'medium' }),
      fc.constantFrom(...VEHICLE_CATEGORIES),
      fc.boolean(),
      (junk, vehicle, routed) => {
        const fixes = track(north(0, 1600), 36);
        const trip = new Trip({
          ways: [way(road)],
          hazards: [camera(2000)],
          vehicle,
          route: routed ? road : null,
        });
        trip.drive([{ ...fixes[0], timeMs: START_MS - 61_000 }]);
        for (const { position, ...rest } of junk) {
          const { state } = trip.engine.update({ ...position, ...rest });
          const figures = [
            state.speedKmh,
            state.headingDeg ?? 0,
            state.position.lat,
            state.route?.alongM ?? 0,
          ];
          expect(figures.every(Number.isFinite)).toBe(true);
        }
        expect(trip.drive(fixes).of('camera').at(-1).drivenM).toBeCloseTo(
          1405,
          -1.5,
        );
      },
    ),
    { numRuns: 60 },
  );
});
