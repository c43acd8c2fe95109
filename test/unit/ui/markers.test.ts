import fc from 'fast-check';
import { existsSync } from 'node:fs';
import { distanceM, travel } from '../../../src/core/geo/point';
import {
  CAMERA_SUBTYPES,
  makeHazard,
  SIGN_SUBTYPES,
} from '../../../src/core/hazards/hazard';
import {
  categoriesWhere,
  VEHICLE_CATEGORIES,
  vehicleOf,
} from '../../../src/core/vehicles/vehicles';
import { hazardFacts, hoursText } from '../../../src/features/map/hazardFacts';
import { hazardsInView } from '../../../src/features/map/hazardsInView';
import { drawHazard } from '../../../src/shared/drawings/hazards';
import { markerIconOf } from '../../../src/shared/drawings/markers';

const centre = { lat: 10.77, lon: 106.7 };
const car = vehicleOf('car_under9');
const truck = vehicleOf('truck_heavy');
const AUTOMOBILES = categoriesWhere(vehicle => vehicle.class !== 'motorcycle');

const hazard = fields =>
  makeHazard({ id: 'h', kind: 'sign', ...centre, ...fields });

describe('pictures', () => {
  test('a limit marker shows the posted figure or none, and its sign always shows it', () => {
    for (let valueKmh = 1; valueKmh <= 150; valueKmh++) {
      const sign = hazard({ kind: 'speed_limit', valueKmh });

      expect([`limit_${valueKmh}`, 'limit']).toContain(markerIconOf(sign, car));
      expect(drawHazard(sign, car)).toContain(`>${valueKmh}<`);
    }
  });

  test('a limit marker shows the figure for the driver’s own vehicle', () => {
    const sign = hazard({
      kind: 'speed_limit',
      valueKmh: 80,
      limitsByClass: { truck: 60 },
    });

    expect(markerIconOf(sign, car)).toBe('limit_80');
    expect(markerIconOf(sign, truck)).toBe('limit_60');
    expect(markerIconOf(sign, vehicleOf('motorbike_under50'))).toBe('limit_40');
  });

  test('a size limit is lettered with a decimal comma', () => {
    expect(
      drawHazard(
        hazard({ subtype: 'max_height', restrictHeightM: 3.5 }),
        truck,
      ),
    ).toContain('>3,5 m<');
  });

  test.each([
    ['no_left_turn', [], 'no_left_turn'],
    ['no_left_turn', AUTOMOBILES, 'no_left_turn_car'],
    ['no_entry', AUTOMOBILES, 'no_entry_car'],
    ['no_entry', ['bus_30plus', 'truck_heavy'], 'no_entry_truck'],
    ['no_overtaking', ['truck_medium', 'truck_heavy'], 'no_overtaking_truck'],
  ])('%s for %j is drawn for a truck as %s', (subtype, appliesTo, icon) => {
    expect(markerIconOf(hazard({ subtype, appliesTo }), truck)).toBe(icon);
  });

  test('every hazard has a bundled marker for every vehicle', () => {
    const types = [
      ...CAMERA_SUBTYPES.map(subtype => ({ kind: 'camera', subtype })),
      ...SIGN_SUBTYPES.map(subtype => ({ kind: 'sign', subtype })),
      ...['speed_limit', 'zone_entry', 'zone_exit', 'toll'].map(kind => ({
        kind,
      })),
      { kind: 'speed_limit', subtype: 'end' },
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...types),
        fc.subarray([...VEHICLE_CATEGORIES]),
        fc.constantFrom(...VEHICLE_CATEGORIES),
        fc.integer({ min: 1, max: 26 }),
        (type, appliesTo, category, fives) => {
          const icon = markerIconOf(
            hazard({ ...type, appliesTo, valueKmh: 5 * fives }),
            vehicleOf(category),
          );
          return existsSync(`src/shared/assets/markers/${icon}@3x.png`);
        },
      ),
      { numRuns: 2000 },
    );
  });
});

describe('the hazards in view', () => {
  const idsAt = (level, hazards, vehicle = car, facingDeg = null) =>
    hazardsInView(hazards, { centre, level, facingDeg }, vehicle).hazards.map(
      ({ id }) => id,
    );

  test('are those that concern the vehicle, at any hour', () => {
    const hazards = [
      hazard({ id: 'bridge', subtype: 'max_height', restrictHeightM: 3.5 }),
      hazard({
        id: 'turn',
        subtype: 'no_left_turn',
        appliesTo: AUTOMOBILES,
        hours: 'Su 02:00-02:05',
      }),
    ];

    expect(idsAt(15, hazards, truck)).toEqual(['bridge', 'turn']);
    expect(idsAt(15, hazards, car)).toEqual(['turn']);
    expect(idsAt(15, hazards, vehicleOf('motorbike'))).toEqual([]);
  });

  test('leave out the other direction’s town sign while driving', () => {
    const hazards = [
      hazard({ id: 'entry', kind: 'zone_entry', bearingDeg: 90 }),
      hazard({ id: 'exit', kind: 'zone_exit', bearingDeg: 270 }),
    ];

    expect(idsAt(15, hazards, car, 100)).toEqual(['entry']);
    expect(idsAt(15, hazards)).toEqual(['entry', 'exit']);
  });

  test('thin out to what matters most as the map zooms out', () => {
    const hazards = ['monitoring', 'violation'].map(subtype =>
      hazard({ id: subtype, kind: 'camera', subtype }),
    );

    expect(idsAt(15, hazards)).toEqual(['monitoring', 'violation']);
    expect(idsAt(12, hazards)).toEqual(['violation']);
    expect(idsAt(6, hazards)).toEqual([]);
  });

  describe('with two turn bans at one junction', () => {
    const turnBans = ['no_left_turn', 'no_u_turn'].map(subtype =>
      hazard({ id: subtype, subtype }),
    );

    test('include one of them on the flat map at zoom 16', () => {
      expect(idsAt(16, turnBans)).toEqual(['no_left_turn']);
    });

    test('include both on the flat map at zoom 18', () => {
      expect(idsAt(18, turnBans)).toEqual(['no_left_turn', 'no_u_turn']);
    });

    test('include both in the driving view', () => {
      expect(idsAt(15, turnBans, car, 90)).toEqual([
        'no_left_turn',
        'no_u_turn',
      ]);
    });
  });

  test('keep the 3 km radius of zoom 15 at zoom 18', () => {
    const camera = hazard({
      id: 'camera',
      kind: 'camera',
      ...travel(centre, 2900, 0),
    });

    expect(idsAt(18, [camera])).toEqual(['camera']);
  });

  test('are bounded in a dense city, and complete out to their reach', () => {
    const city = Array.from({ length: 5000 }, (_, i) =>
      hazard({
        id: String(i),
        kind: 'camera',
        subtype: 'violation',
        ...travel(centre, i / 2, i * 37),
      }),
    );
    const { hazards, reachM } = hazardsInView(
      city,
      { centre, level: 15, facingDeg: null },
      car,
    );

    expect(hazards).toHaveLength(150);
    expect(city.filter(each => distanceM(centre, each) < reachM)).toHaveLength(
      150,
    );
  });
});

describe('details', () => {
  test('hours are written as on a Vietnamese plate', () => {
    expect(hoursText('Mo-Fr,Su 06:00-09:00 16:00-19:00; Th 22:00-05:00')).toBe(
      'T2–T6, CN 06:00–09:00, 16:00–19:00; T5 22:00–05:00',
    );
  });

  test('name whole classes, and the direction of the traffic', () => {
    const appliesTo = ['car_under9', 'car_9_16', 'truck_heavy'];
    const facts = hazardFacts(
      hazard({ subtype: 'no_entry', appliesTo, bearingDeg: 350 }),
      car,
      null,
    );

    expect(facts.map(({ value }) => value)).toEqual([
      'Ô tô, xe tải nặng',
      'Bắc',
      'Dữ liệu khảo sát',
    ]);
  });
});
