import { HAZARD_GRID } from '../../../src/core/geo/grid';
import { travel } from '../../../src/core/geo/point';
import { encodeBlock } from '../../../src/core/hazards/codec';
import { makeHazard } from '../../../src/core/hazards/hazard';

/** Faces northbound traffic. */
export const CAMERA = makeHazard({
  id: '6f1c0a52-3b7d-4e19-8a44-0d2f9c5e7b11',
  kind: 'camera',
  subtype: 'violation',
  lat: 10.7769,
  lon: 106.7009,
  bearingDeg: 0,
});

export const DESTINATION = {
  ...travel(CAMERA, 4000, 0),
  name: 'Chợ Bà Chiểu',
  address: 'Bạch Đằng, Thành phố Hồ Chí Minh',
  kind: 'place',
};

export const FUEL_STOP = {
  ...travel(CAMERA, 1000, 0),
  name: 'Petrolimex 12',
  address: '',
  kind: 'fuel',
  alongM: 2000,
  offRouteM: 20,
};

const createStep = (maneuver, instructionVi, alongM, distanceM) => ({
  maneuver,
  instructionVi,
  alongM,
  distanceM,
  timeS: distanceM / 10,
  street: '',
});

/** Runs north from 1 km before CAMERA to DESTINATION. */
export const ROUTE = {
  id: 'route',
  geometry: {
    type: 'LineString',
    coordinates: [travel(CAMERA, 1000, 180), DESTINATION].map(
      ({ lat, lon }) => [lon, lat],
    ),
  },
  distanceM: 5000,
  timeS: 500,
  tollIds: ['toll'],
  tollTotalVnd: 35_000,
  tollKnownVnd: 35_000,
  tolls: [{ id: 'toll', name: 'An Sương', alongM: 3000, feeVnd: 35_000 }],
  steps: [
    createStep('depart', 'Đi về hướng bắc', 0, 2500),
    createStep('keep_left', 'Đi bên trái vào đường Lê Lợi', 2500, 2500),
    createStep('arrive', 'Đến nơi', 5000, 0),
  ],
};

export const REPORT = {
  id: '0b0d3f0e-52c1-4b58-9d53-6a1f7c2e8a90',
  clientId: 'report-client-id',
  createdAt: Date.UTC(2027, 0, 1),
  sighting: {
    ...travel(CAMERA, 20, 0),
    kind: 'camera',
    subtype: 'red_light',
    bearingDeg: 0,
    value: null,
  },
  note: 'Mới lắp ở ngã tư',
  hasPhoto: false,
  status: 'pending',
  rejectReason: null,
};
const CASE = { ...REPORT, reportCount: 1, reports: [REPORT], nearby: [CAMERA] };

const CALLABLE_RESULTS = {
  hazardsDelta: {
    series: 'series',
    version: 1,
    reset: true,
    allNew: true,
    cursor: null,
    progress: 1,
    patches: [
      { cell: HAZARD_GRID.cellAt(CAMERA), block: encodeBlock([CAMERA]) },
    ],
  },
  searchPlaces: { places: [DESTINATION] },
  routes: { routes: [ROUTE] },
  stopsAlongRoute: { stops: [FUEL_STOP] },
  syncProfile: null,
  listMyReports: { items: [REPORT], more: false },
  moderationQueue: { items: [CASE], more: false },
  moderationCase: CASE,
};

const MODERATOR_CLAIMS = { iat: 1, auth_time: 1, exp: 3601, role: 'moderator' };
const ID_TOKEN = `header.${btoa(JSON.stringify(MODERATOR_CLAIMS))}.signature`;

const AUTH_RESPONSES = {
  'accounts:signInWithIdp': {
    localId: 'user',
    idToken: ID_TOKEN,
    refreshToken: 'refresh-token',
    expiresIn: '3600',
  },
  'accounts:lookup': { users: [{ localId: 'user' }] },
  token: { access_token: ID_TOKEN, refresh_token: 'refresh', expires_in: 3600 },
};

/** A `phone.server` with fixed responses. Any other endpoint, `roadCells` included, is unreachable. */
export function handleRequest(url: string) {
  const endpoint = url.split('?')[0].split('/').pop();
  if (endpoint in AUTH_RESPONSES) return { body: AUTH_RESPONSES[endpoint] };
  if (
    url === `https://functions.test/${endpoint}` &&
    endpoint in CALLABLE_RESULTS
  ) {
    return { body: { result: CALLABLE_RESULTS[endpoint] } };
  }
  throw new Error(`No response is defined for ${url}`);
}
