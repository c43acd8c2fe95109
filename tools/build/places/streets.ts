import {
  withoutStreetTitle,
  wordsOf,
} from '../../../functions/src/places/words';
import { Grid } from '../../../src/core/geo/grid';
import {
  boundsAround,
  distanceM,
  type LatLon,
} from '../../../src/core/geo/point';
import type { RoadClass } from '../../../src/core/roads/road';
import { Column } from '../../osm/column';
import type { Tags } from '../../osm/elements';
import { ALLEY_NAME, nameOf } from '../../osm/roadTags';
import { hasMisplacedNode } from '../routing/misplacedNode';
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

/** What the ways of a street are called. Its samples share one. */
interface Naming {
  /** The same for `Đường Cách Mạng Tháng 8` and `Cách Mạng Tháng Tám`. */
  key: string;
  names: string[];
  ref?: string;
  reachKm: number;
}

function commonest(values: string[]): string {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].reduce((a, b) => (b[1] > a[1] ? b : a))[0];
}

/** Drivers call the roundabout of `Công trường Dân Chủ` or `Ngã sáu Dân Chủ` "vòng xoay Dân Chủ". */
function getRoundaboutAliases(tags: Tags): string[] {
  if (tags.junction !== 'roundabout') return [];
  const bareName = /^(?:cong truong|quang truong|nga \S+) (.+)/.exec(
    wordsOf(nameOf(tags)).join(' '),
  )?.[1];
  return bareName ? [`vong xoay ${bareName}`] : [];
}

/** Joins the many ways of a street into one search result. */
export class Streets {
  private readonly namings = new Map<string, Naming>();
  private readonly namingOfSample: Naming[] = [];
  private readonly lats = new Column(Float64Array);
  private readonly lons = new Column(Float64Array);
  /** The samples of one key form a list through `previous`, outside the JavaScript heap. */
  private readonly lastOfKey = new Map<string, number>();
  private readonly previous = new Column(Int32Array);

  add(tags: Tags, roadClass: RoadClass, line: () => LatLon[]): void {
    const refs = tags.ref?.split(';').filter(ref => /\D/.test(ref)) ?? [];
    const names = [...namesOf(tags), ...refs, ...getRoundaboutAliases(tags)];
    const structure = tags['bridge:name'] ?? tags['tunnel:name'];
    if (!names[0] && !structure) return;
    const points = line();
    if (hasMisplacedNode(roadClass, points)) return;
    // A ramp is named after the road that it leads to.
    const minor =
      ALLEY_NAME.test(nameOf(tags)) || tags.highway!.endsWith('_link');
    const reachKm = minor ? ALLEY_REACH_KM : REACH_KM[roadClass];
    if (names[0]) this.addNamed(this.namingOf(names, reachKm, refs[0]), points);
    if (structure) this.addNamed(this.namingOf([structure], reachKm), points);
  }

  *entries(): Generator<Entry> {
    const [previous, lats, lons] = [
      this.previous.values(),
      this.lats.values(),
      this.lons.values(),
    ];
    let road = 0;
    for (const last of this.lastOfKey.values()) {
      const samples = [];
      for (let at = last; at >= 0; at = previous[at]!) {
        samples.push({
          lat: lats[at]!,
          lon: lons[at]!,
          naming: this.namingOfSample[at]!,
        });
      }
      for (const part of connectedParts(samples)) {
        road++;
        for (const stretch of STRETCH_GRID.group(part).values()) {
          const { lat, lon, naming } = middleOf(stretch);
          const namings = stretch.map(sample => sample.naming);
          const name = commonest(namings.map(({ names }) => names[0]!));
          yield {
            kind: 'street',
            name,
            aliases: [...new Set(namings.flatMap(({ names }) => names))],
            street: naming.ref === name ? undefined : naming.ref,
            reachKm: Math.max(...namings.map(({ reachKm }) => reachKm)),
            lat,
            lon,
            road,
          };
        }
      }
    }
  }

  private namingOf(names: string[], reachKm: number, ref?: string): Naming {
    const id = [reachKm, ...names].join(';');
    if (!this.namings.has(id)) {
      const key = withoutStreetTitle(wordsOf(names[0]!)).join(' ');
      this.namings.set(id, { key, names, ref, reachKm });
    }
    return this.namings.get(id)!;
  }

  private addNamed(naming: Naming, line: LatLon[]): void {
    for (const { lat, lon } of samplesOf(line)) {
      this.previous.push(this.lastOfKey.get(naming.key) ?? -1);
      this.lastOfKey.set(naming.key, this.namingOfSample.push(naming) - 1);
      this.lats.push(lat);
      this.lons.push(lon);
    }
  }
}
