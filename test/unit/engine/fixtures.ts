import { seededRandom } from '../../../bench/random';
import { AlertEngine } from '../../../src/core/alerts/engine';
import { cellsNeeded, World } from '../../../src/core/alerts/world';
import { HAZARD_GRID, ROAD_GRID } from '../../../src/core/geo/grid';
import { travel } from '../../../src/core/geo/point';
import { makeHazard } from '../../../src/core/hazards/hazard';
import { Line } from '../../../src/core/roads/line';
import {
  VEHICLE_CLASSES,
  vehicleOf,
} from '../../../src/core/vehicles/vehicles';

// Maps are drawn as [east, north] in metres. Borders of both grids lie 1,100 m north of the origin.
const ORIGIN = { lat: 10.49005, lon: 106.51 };
/** A Thursday, 10:00 in Vietnam. */
export const START_MS = Date.parse('2027-01-07T03:00:00Z');

export const at = ([east, north]) => travel(travel(ORIGIN, east, 90), north, 0);

/** Points up the map's middle. */
export const north = (...metres) => metres.map(m => [0, m]);

export const ONE_WAY = { backward: [] };
export const AUTOMOBILES = ['car', 'truck', 'bus'];
export const EXPRESSWAY = {
  ...ONE_WAY,
  class: 'motorway',
  expressway: true,
  wide: true,
  forward: AUTOMOBILES,
};

/** Ways meet where they share a point, unless their `level` differs. */
export const way = (points, { level = 0, ...road } = {}) => ({
  points,
  level,
  road: {
    class: 'primary',
    name: '',
    ref: '',
    link: false,
    roundabout: false,
    tunnel: false,
    bridge: false,
    expressway: false,
    wide: false,
    zone: null,
    forward: VEHICLE_CLASSES,
    backward: VEHICLE_CLASSES,
    limitKmh: null,
    limitsByClass: null,
    ...road,
  },
});

export const crossing = (northM, road = {}) =>
  way(
    [
      [-1000, northM],
      [0, northM],
      [1000, northM],
    ],
    { class: 'tertiary', ...road },
  );

export const hazard = (id, kind, where, fields = {}) =>
  makeHazard({
    id,
    kind,
    bearingDeg: 0,
    ...at(Array.isArray(where) ? where : [4, where]),
    ...fields,
  });

export const camera = (where, fields = {}) =>
  hazard('camera', 'camera', where, { subtype: 'violation', ...fields });
export const sign = (subtype, where, fields = {}) =>
  hazard(subtype, 'sign', where, { subtype, ...fields });
export const limit = (valueKmh, where, fields = {}) =>
  hazard(`${valueKmh}@${where}`, 'speed_limit', where, { valueKmh, ...fields });
export const zone = (side, where, fields = {}) =>
  hazard(`${side}@${where}`, `zone_${side}`, where, fields);

function roadCells(ways) {
  const uses = new Map();
  const nodeOf = (point, level) => {
    const key = `${point.map(m => Math.round(m * 10) + 0)}/${level}`;
    if (!uses.has(key)) uses.set(key, { id: uses.size + 1, count: 0 });
    return uses.get(key);
  };
  ways.forEach(({ points, level }) =>
    points.forEach(p => nodeOf(p, level).count++),
  );
  const cells = new Map();
  ways.forEach(({ points, level, road }, wayId) => {
    let from = 0;
    points.forEach((point, to) => {
      const isEnd = nodeOf(point, level).count > 1 || to === points.length - 1;
      if (to === 0 || !isEnd) return;
      const line = Line.through(points.slice(from, to + 1).map(at));
      const edge = {
        wayId,
        fromNode: nodeOf(points[from], level).id,
        toNode: nodeOf(point, level).id,
        road,
        coords: line.coords,
      };
      for (const cell of ROAD_GRID.cellsIn(line.bounds(0, Infinity, 0))) {
        cells.set(cell, [...(cells.get(cell) ?? []), edge]);
      }
      from = to;
    });
  });
  return cells;
}

/** A fix a second. `kmh` may be a function of the metres driven and the second. */
export function track(points, kmh = 54) {
  const line = Line.through(points.map(at));
  const fixes = [];
  for (let m = 0, t = 0; m <= line.lengthM; t++) {
    const speedMps = (typeof kmh === 'function' ? kmh(m, t) : kmh) / 3.6;
    fixes.push({
      ...line.pointAt(m),
      timeMs: START_MS + 1000 * t,
      speedMps,
      courseDeg: speedMps ? line.bearingAt(m) : 0,
      accuracyM: 5,
      drivenM: m,
    });
    m += speedMps;
  }
  return fixes;
}

/** Adds a phone's slow drift, and noise in the course. */
export function drifting(fixes, driftM, seed = 1) {
  const random = seededRandom(seed);
  const noise = () => 2 * (random() + random() + random() - 1.5);
  let error = [driftM * noise(), driftM * noise()];
  return fixes.map(fix => {
    error = error.map(metres => 0.96 * metres + 0.28 * driftM * noise());
    return {
      ...fix,
      ...travel(travel(fix, error[0], 90), error[1], 0),
      courseDeg: fix.speedMps ? (fix.courseDeg + 3 * noise() + 360) % 360 : 0,
      accuracyM: 1.5 * driftM,
    };
  });
}

export const without = (fixes, fromM, toM) =>
  fixes.filter(({ drivenM }) => drivenM < fromM || drivenM > toM);

/** An engine fed as the app feeds it: cells as they are needed, and a tick each second. */
export class Trip {
  events = [];
  states = [];
  world = new World();
  loaded = { roads: [], hazards: [] };

  constructor({
    ways = [],
    hazards = [],
    vehicle = 'car_under9',
    own = {},
    cameraWarnM = 600,
    route = null,
    memory = null,
  }) {
    this.roads = roadCells(ways);
    this.hazards = HAZARD_GRID.group(hazards);
    const options = { vehicle: vehicleOf(vehicle, own), cameraWarnM };
    this.engine = new AlertEngine(this.world, options, memory);
    this.engine.setRoute(route?.map(at) ?? null);
  }

  get state() {
    return this.states.at(-1);
  }

  drive(fixes) {
    for (const fix of fixes) {
      this.clockMs ??= fix.timeMs;
      this.waitUntil(fix.timeMs - 1);
      this.clockMs = Math.max(this.clockMs, fix.timeMs);
      this.load(cellsNeeded(fix));
      this.note(this.engine.update(fix), fix.drivenM);
    }
    return this;
  }

  waitUntil(timeMs) {
    while (this.clockMs + 1000 <= timeMs) {
      this.note(this.engine.tick((this.clockMs += 1000)));
    }
    return this;
  }

  /** Hands every loaded cell in again as new objects, as a data refresh does. */
  refresh(hazards = [...this.hazards.values()].flat()) {
    const { loaded } = this;
    this.hazards = HAZARD_GRID.group(hazards.map(one => ({ ...one })));
    this.loaded = { roads: [], hazards: [] };
    this.load(loaded);
    return this;
  }

  of(...types) {
    return this.events.filter(({ type }) => types.includes(type));
  }

  /** The first state after driving this far. */
  stateAt(metres) {
    return this.states.find(({ drivenM }) => drivenM >= metres);
  }

  load(needed) {
    const { world } = this;
    const put = {
      roads: (cell, edges) =>
        world.setRoads(cell, edges?.map(edge => ({ ...edge })) ?? null),
      hazards: (cell, hazards) => world.setHazards(cell, hazards ?? null),
    };
    for (const kind of ['roads', 'hazards']) {
      const [before, now] = [this.loaded[kind], needed[kind]];
      before.forEach(cell => now.includes(cell) || put[kind](cell, null));
      now.forEach(
        cell => before.includes(cell) || put[kind](cell, this[kind].get(cell)),
      );
    }
    this.loaded = needed;
  }

  note({ state, events }, drivenM) {
    const t = (this.clockMs - START_MS) / 1000;
    this.states.push({ ...state, t, drivenM });
    this.events.push(
      ...events.map(event => ({ ...event, id: event.hazard?.id, t, drivenM })),
    );
  }
}

export const drive = (scene, points, kmh) =>
  new Trip(scene).drive(track(points, kmh));

export const between = (least, most) => ({
  asymmetricMatch: value => value >= least && value <= most,
  toAsymmetricMatcher: () => `between ${least} and ${most}`,
  $$typeof: Symbol.for('jest.asymmetricMatcher'),
});
