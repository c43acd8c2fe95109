import { WAITING_FOR_GPS } from '../../../src/core/alerts/types';
import { makeHazard } from '../../../src/core/hazards/hazard';
import { upcoming } from '../../../src/features/drive/upcoming';

const item = (kind, subtype, distanceM, more = {}) => ({
  hazard: makeHazard({
    id: `${subtype || kind}@${distanceM}`,
    kind,
    subtype,
    lat: 0,
    lon: 0,
  }),
  distanceM,
  alerted: true,
  sideRoad: false,
  ...more,
});

function shown(state) {
  const { alert, following } = upcoming({ ...WAITING_FOR_GPS, ...state });
  return {
    card: alert?.hazard.id,
    pills: following.map(({ hazard }) => hazard.id),
  };
}

test('nothing takes the card before its alert is raised', () => {
  const ahead = [item('camera', 'violation', 900, { alerted: false })];

  expect(shown({ ahead })).toEqual({
    card: undefined,
    pills: ['violation@900'],
  });
});

test('a low bridge outranks an enforcement camera, which outranks nearer monitoring ones', () => {
  const ahead = [
    ...[50, 100, 150, 200].map(metres => item('camera', 'monitoring', metres)),
    item('camera', 'violation', 300),
    item('sign', 'max_height', 450),
  ];

  expect(shown({ ahead })).toEqual({
    card: 'max_height@450',
    pills: ['monitoring@50', 'violation@300'],
  });
});

test('a size limit in a side road does not push a camera off the card', () => {
  const ahead = [
    item('sign', 'max_height', 80, { sideRoad: true }),
    item('camera', 'red_light', 400),
  ];

  expect(shown({ ahead }).card).toBe('red_light@400');
});

test('a lower limit shows once, and takes the card only for a driver who is too fast for it', () => {
  const state = {
    ahead: [item('speed_limit', '', 300, { alerted: false })],
    nextLimit: { kmh: 50, distanceM: 300 },
  };

  expect(shown({ ...state, speedKmh: 50.3 })).toEqual({
    card: undefined,
    pills: ['lower-limit'],
  });
  expect(shown({ ...state, speedKmh: 70 })).toEqual({
    card: 'lower-limit',
    pills: [],
  });
});
