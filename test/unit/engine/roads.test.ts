import {
  between,
  camera,
  crossing,
  drifting,
  drive,
  EXPRESSWAY,
  north,
  ONE_WAY,
  track,
  Trip,
  way,
} from './fixtures';

const heard = trip => trip.of('camera').map(({ id }) => id);

describe.each(['free driving', 'a route'])('in %s', mode => {
  const along = (scene, path, kmh = 40) =>
    new Trip({ ...scene, route: mode === 'a route' ? path : null }).drive(
      drifting(track(path, kmh), 3),
    );

  test('distance runs along hairpins, and the leg above is not this one', () => {
    const pass = [0, 60, 120].flatMap(y => [
      [0, y],
      [400, y],
      [400, y + 15],
      [0, y + 15],
      [0, y + 30],
      [400, y + 30],
      [400, y + 45],
      [0, y + 45],
    ]);
    const hazards = [camera([200, 57], { bearingDeg: 90 })];
    expect(
      along({ ways: [way(pass)], hazards }, pass).of('camera'),
    ).toMatchObject([{ drivenM: between(1250, 1285) }]);
  });

  test('a highway and its frontage road each keep their own cameras', () => {
    const frontage = [
      [20, 0],
      [20, 2500],
    ];
    const scene = {
      ways: [
        way(north(0, 2500), { class: 'trunk' }),
        way(frontage, { class: 'service' }),
      ],
      hazards: [
        camera([3, 900], { id: 'highway' }),
        camera([23, 1200], { id: 'frontage' }),
      ],
    };
    expect(heard(along(scene, north(0, 2500)))).toEqual(['highway']);
    expect(heard(along(scene, frontage))).toEqual(['frontage']);
  });

  test('a camera about as near to two roads is on both', () => {
    const other = [
      [20, 0],
      [20, 2000],
    ];
    const scene = {
      ways: [way(north(0, 2000)), way(other)],
      hazards: [camera([9, 1200])],
    };
    expect(heard(along(scene, north(0, 2000)))).toEqual(['camera']);
    expect(heard(along(scene, other))).toEqual(['camera']);
  });

  test('the way that a vehicle came tells a street from the viaduct above it', () => {
    const street = [
      [-500, 0],
      [8, 0],
      [8, 2000],
    ];
    const scene = {
      ways: [way(north(-1000, 2000), { ...EXPRESSWAY, level: 1 }), way(street)],
      hazards: [
        camera([-1, 900], { id: 'viaduct' }),
        camera([11, 1000], { id: 'street' }),
      ],
    };
    expect(heard(along(scene, street))).toEqual(['street']);
    expect(heard(along(scene, north(-1000, 2000), 80))).toEqual(['viaduct']);
  });

  test('a camera on a ramp is for those who take the ramp', () => {
    const ramp = [
      [0, 1000],
      [30, 1200],
      [300, 1500],
    ];
    const scene = {
      ways: [
        way(north(0, 1000, 2500), EXPRESSWAY),
        way(ramp, { ...EXPRESSWAY, link: true }),
      ],
      hazards: [camera([212, 1398], { bearingDeg: 42 })],
    };
    expect(heard(along(scene, north(0, 2500), 80))).toEqual([]);
    expect(along(scene, [[0, 0], ...ramp]).of('camera')).toMatchObject([
      { distanceM: between(330, 600) },
    ]);
  });

  test('only the exit taken from a roundabout counts', () => {
    const ring = Array.from({ length: 13 }, (_, i) => [
      25 * Math.sin((i * Math.PI) / 6),
      1000 - 25 * Math.cos((i * Math.PI) / 6),
    ]);
    const scene = {
      ways: [
        way(ring, { ...ONE_WAY, roundabout: true }),
        way(north(0, 975)),
        way(north(1025, 2000)),
        way([
          [25, 1000],
          [900, 1000],
        ]),
        way([
          [-25, 1000],
          [-900, 1000],
        ]),
      ],
      hazards: [
        camera([300, 996], { id: 'east', bearingDeg: 90 }),
        camera(1300, { id: 'north' }),
        camera([-300, 1004], { id: 'west', bearingDeg: 270 }),
      ],
    };
    const leaving = (after, to) =>
      along(scene, [[0, 0], ...ring.slice(0, after), to], 25);
    expect(leaving(7, [0, 1500]).of('camera')).toMatchObject([
      { id: 'north', distanceM: between(240, 600) },
    ]);
    expect(heard(leaving(10, [-500, 1000]))).toEqual(['west']);
  });

  describe('a camera with no bearing', () => {
    const up = [
      [10, 0],
      [10, 1000],
      [10, 2000],
    ];
    const down = [
      [-10, 2000],
      [-10, 1000],
      [-10, 0],
    ];
    const across = [
      [-900, 1000],
      [-10, 1000],
      [10, 1000],
      [900, 1000],
    ];
    const ways = [way(up, ONE_WAY), way(down, ONE_WAY), way(across)];
    const everyArm = (where, more = []) =>
      [up, down, across, [...across].reverse()].map(
        path =>
          heard(
            along(
              {
                ways: [...ways, ...more],
                hazards: [camera(where, { bearingDeg: null })],
              },
              path,
            ),
          ).length,
      );

    test('at a junction is on every arm', () => {
      expect(everyArm([16, 1018])).toEqual([1, 1, 1, 1]);
    });
    test('between junctions is on both sides of the road', () => {
      expect(everyArm([16, 1200])).toEqual([1, 1, 0, 0]);
    });
    test('on a parallel street is that street’s', () => {
      expect(
        everyArm(
          [38, 1200],
          [
            way([
              [35, 1100],
              [35, 1400],
            ]),
          ],
        ),
      ).toEqual([0, 0, 0, 0]);
    });
  });
});

describe('with no route', () => {
  test('both branches of an even fork are warned of', () => {
    const left = [
      [0, 1000],
      [-300, 1800],
    ];
    const scene = {
      ways: [
        way(north(0, 1000)),
        way(left),
        way([
          [0, 1000],
          [300, 1800],
        ]),
      ],
      hazards: [
        camera([-112, 1300], { id: 'left', bearingDeg: 340 }),
        camera([150, 1400], { id: 'right', bearingDeg: 20 }),
      ],
    };
    expect(heard(drive(scene, [[0, 0], ...left]))).toEqual(['left', 'right']);
  });

  test('the road that keeps its name is likelier than a lane dead ahead', () => {
    const main = [
      [0, 0],
      [0, 1000],
      [500, 1400],
    ];
    const scene = {
      ways: [
        way(main, { name: 'Quốc lộ 1' }),
        way(north(1000, 2000), { class: 'residential' }),
      ],
      hazards: [
        camera([250, 1198], { bearingDeg: 51 }),
        camera(1300, { id: 'lane' }),
      ],
    };
    expect(drive(scene, main).of('camera')).toMatchObject([
      { id: 'camera', distanceM: between(584, 600) },
    ]);
  });

  test('a camera round a corner sounds only after the turn', () => {
    const scene = {
      ways: [way(north(0, 1000, 2000)), crossing(1000)],
      hazards: [camera([300, 996], { bearingDeg: 90 })],
    };
    expect(heard(drive(scene, north(0, 2000)))).toEqual([]);
    expect(
      drive(
        scene,
        [
          [0, 0],
          [0, 1000],
          [500, 1000],
        ],
        30,
      ).of('camera'),
    ).toMatchObject([{ drivenM: between(1000, 1025) }]);
  });

  test('a driver who goes up a one-way street the wrong way is still matched to it', () => {
    const scene = {
      ways: [way(north(2000, 0), { ...ONE_WAY, name: 'Pasteur' })],
      hazards: [camera(1200, { bearingDeg: null })],
    };
    const trip = drive(scene, north(0, 1500));
    expect(trip.state.road.name).toBe('Pasteur');
    expect(heard(trip)).toEqual(['camera']);
  });

  test('on a new road that leaves the map, the road ahead is a straight line', () => {
    const scene = {
      ways: [way(north(0, 3000))],
      hazards: [
        camera([700, 1200], { bearingDeg: 45 }),
        camera(1150, { id: 'old road' }),
      ],
    };
    const trip = drive(scene, [
      [0, 0],
      [0, 500],
      [900, 1400],
    ]);
    expect(trip.of('camera')).toMatchObject([
      { id: 'camera', distanceM: between(584, 600) },
    ]);
    expect(trip.state.road).toBeNull();
  });

  test('a camera beyond the last cached road is warned of in time', () => {
    const scene = { ways: [way(north(0, 1000))], hazards: [camera(1300)] };
    expect(drive(scene, north(0, 1500)).of('camera')).toMatchObject([
      { distanceM: between(584, 600) },
    ]);
  });

  test('the next junction is one with a main road', () => {
    const ways = [
      way(north(0, 300, 700, 2000)),
      crossing(300, { class: 'service' }),
      crossing(700),
    ];
    expect(drive({ ways }, north(0, 151)).state.junctionM).toBeCloseTo(550, -1);
  });
});
