import Flatbush from 'flatbush';
import { withoutAreaTitle, wordsOf } from '../../../functions/src/places/words';
import { Grid } from '../../../src/core/geo/grid';
import { distanceM, type LatLon } from '../../../src/core/geo/point';
import { t } from '../../../src/i18n';
import { middleOf } from './centre';
import type { Entry } from './entry';

/** A ward or village within about 3 km, and a town or city within about 20, say where a place is. */
const NEARBY = [
  { minReachKm: 5, maxReachKm: 15, withinDeg: 0.03 },
  { minReachKm: 40, maxReachKm: Infinity, withinDeg: 0.18 },
];

/** Fewer addresses than this may share a typing mistake. */
const MIN_DISTRICT_ADDRESSES = 3;
const DISTRICT_REACH_KM = 14;
/** Districts of one name in different provinces fall in different cells. */
const NAMESAKE_GRID = new Grid(2);

const keyOf = (name: string) => withoutAreaTitle(wordsOf(name)).join(' ');

/** The localities of an extract, and the districts that outlive the 2025 merger only in addresses. */
export class Areas {
  private readonly localities = new Map<string, Entry[]>();
  private readonly addressed = new Map<string, (LatLon & { name: string })[]>();

  /** A town is often mapped twice, as a point and as a boundary. The point comes first, and is its real centre. */
  addLocality(entry: Entry): void {
    const key = keyOf(entry.name);
    const namesakes = this.localities.get(key) ?? [];
    const known = namesakes.some(
      other =>
        other.reachKm >= entry.reachKm / 2 &&
        distanceM(other, entry) < Math.min(other.reachKm, entry.reachKm) * 500,
    );
    if (!known) namesakes.push(entry);
    this.localities.set(key, namesakes);
  }

  addAddress(name: string, { lat, lon }: LatLon): void {
    const key = keyOf(name);
    if (!this.addressed.has(key)) this.addressed.set(key, []);
    this.addressed.get(key)!.push({ name, lat, lon });
  }

  entries(): Entry[] {
    for (const addresses of this.addressed.values()) {
      for (const group of NAMESAKE_GRID.group(addresses).values()) {
        if (group.length < MIN_DISTRICT_ADDRESSES) continue;
        const { lat, lon } = middleOf(group);
        // Decomposed, the spelling with all its diacritics is the longest.
        const { name } = group.reduce((a, b) =>
          b.name.normalize('NFD').length > a.name.normalize('NFD').length
            ? b
            : a,
        );
        this.addLocality({
          kind: 'locality',
          name,
          aliases: [],
          reachKm: DISTRICT_REACH_KM,
          lat,
          lon,
        });
      }
    }
    return [...this.localities.values()].flat();
  }

  /** Names the mapped localities round a point. Nearest is not always inside, so the wording says "near". */
  describer(): (entry: Entry) => string[] {
    const all = [...this.localities.values()].flat();
    const levels = NEARBY.flatMap(({ minReachKm, maxReachKm, withinDeg }) => {
      const entries = all.filter(
        ({ reachKm }) => reachKm >= minReachKm && reachKm <= maxReachKm,
      );
      if (entries.length === 0) return [];
      const index = new Flatbush(entries.length);
      for (const { lat, lon } of entries) index.add(lon, lat);
      index.finish();
      return { entries, index, minReachKm, withinDeg };
    });
    const near = t('directions.near');
    return ({ kind, reachKm, lat, lon }) =>
      levels
        .filter(({ minReachKm }) => kind !== 'locality' || reachKm < minReachKm)
        .flatMap(({ entries, index, withinDeg }) =>
          index.neighbors(lon, lat, 1, withinDeg).map(at => entries[at]!.name),
        )
        .map((name, i) => (i === 0 ? `${near} ${name}` : name));
  }
}
