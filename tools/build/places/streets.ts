import { Grid } from '../../../src/core/geo/grid';
import {
  boundsAround,
  distanceM,
  type LatLon,
} from '../../../src/core/geo/point';
import type { RoadClass } from '../../../src/core/roads/road';
import { Column } from '../../osm/column';
import type { Tags } from '../../osm/elements';
import { middleOf } from './centre';
import { namesOf } from './describe';
import type { Entry } from './entry';

const REACH_KM: Record<RoadClass, number> = {
  motorway: 20,
  trunk: 10,
  primary: 8,
  secondary: 6,
  tertiary: 5,
  unclassified: 3,
  residential: 3,
  service: 1,
};
export const ALLEY_NAME = /^(hẻm|ngõ|ngách|kiệt) /i;
const ALLEY_REACH_KM = 0.5;

/** Ways of one name in touching cells of about a kilometre are one road. */
const LINK_GRID = new Grid(100);
const LINK_CELL_M = 1100;
/** A long road has an entry about every 5 km, so that a search finds the near part of it. */
const STRETCH_GRID = new Grid(20);

/** A point of the line in each cell that it crosses. */
function* samplesOf(line: readonly LatLon[]): Generator<LatLon> {
  let lastCell;
  for (let i = 1; i < line.length; i++) {
    const [a, b] = [line[i - 1]!, line[i]!];
    const steps = Math.ceil((2 * distanceM(a, b)) / LINK_CELL_M);
    for (let step = 0.5; step < steps; step++) {
      const point = {
        lat: a.lat + ((b.lat - a.lat) * step) / steps,
        lon: a.lon + ((b.lon - a.lon) * step) / steps,
      };
      const cell = LINK_GRID.cellAt(point);
      if (cell !== lastCell) yield point;
      lastCell = cell;
    }
  }
}

function* connectedParts<T extends LatLon>(points: T[]): Generator<T[]> {
  const cells = LINK_GRID.group(points);
  for (const start of cells.keys()) {
    const part: T[] = [];
    const queue = [start];
    for (const cell of queue) {
      const inCell = cells.get(cell);
      if (!inCell) continue;
      cells.delete(cell);
      part.push(...inCell);
      queue.push(
        ...LINK_GRID.cellsIn(
          boundsAround(LINK_GRID.centreOf(cell), LINK_CELL_M),
        ),
      );
    }
    yield part;
  }
}

/** Joins the many ways of a street into one search result. */
export class Streets {
  /** Each name's samples form a list through `previous`, outside the JavaScript heap. */
  private readonly lastOfName = new Map<string, number>();
  private readonly previous = new Column(Int32Array);
  /** Latitude, longitude and reach of each sample. */
  private readonly samples = new Column(Float64Array);
  private readonly aliasesAt = new Map<number, string[]>();

  add(tags: Tags, roadClass: RoadClass, line: () => LatLon[]): void {
    const names = [...namesOf(tags), ...(tags.ref?.split(';') ?? [])];
    const structure = tags['bridge:name'] ?? tags['tunnel:name'];
    if (names.length > 0) this.addNamed(names, roadClass, line());
    if (structure) this.addNamed([structure], roadClass, line());
  }

  *entries(): Generator<Entry> {
    const previous = this.previous.values();
    const samples = this.samples.values();
    let road = 0;
    for (const [name, last] of this.lastOfName) {
      const points = [];
      for (let at = last; at >= 0; at = previous[at]!) {
        const [lat = 0, lon = 0, reachKm = 0] = samples.subarray(
          3 * at,
          3 * at + 3,
        );
        points.push({
          lat,
          lon,
          reachKm,
          aliases: this.aliasesAt.get(at) ?? [],
        });
      }
      for (const part of connectedParts(points)) {
        road++;
        for (const stretch of STRETCH_GRID.group(part).values()) {
          const { lat, lon } = middleOf(stretch);
          const aliases = [...new Set(stretch.flatMap(point => point.aliases))];
          const reachKm = Math.max(...stretch.map(point => point.reachKm));
          yield { kind: 'street', name, aliases, reachKm, lat, lon, road };
        }
      }
    }
  }

  private addNamed(
    [first = '', ...aliases]: string[],
    roadClass: RoadClass,
    line: LatLon[],
  ): void {
    const name = first.normalize();
    const reachKm = ALLEY_NAME.test(name)
      ? ALLEY_REACH_KM
      : REACH_KM[roadClass];
    for (const { lat, lon } of samplesOf(line)) {
      const at = this.previous.length;
      if (aliases.length > 0) this.aliasesAt.set(at, aliases);
      this.previous.push(this.lastOfName.get(name) ?? -1);
      this.lastOfName.set(name, at);
      for (const value of [lat, lon, reachKm]) this.samples.push(value);
    }
  }
}
