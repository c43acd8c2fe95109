import Flatbush from 'flatbush';
import { withoutAreaTitle, wordsOf } from '../../../functions/src/places/words';
import { Grid } from '../../../src/core/geo/grid';
import { distanceM, type LatLon } from '../../../src/core/geo/point';
import { t } from '../../../src/i18n';
import { middleOf } from './centre';
import type { Entry } from './entry';

/** The least reach of a ward or village, a town and a city. */
const WARD_KM = 5;
const TOWN_KM = 40;
const CITY_KM = 300;
/** They say where a place is from within about 2, 5 and 20 km. */
const WARD_WITHIN_DEG = 0.02;
const TOWN_WITHIN_DEG = 0.045;
const CITY_WITHIN_DEG = 0.18;

/** Fewer addresses than this may share a typing mistake. */
const MIN_DISTRICT_ADDRESSES = 3;
const DISTRICT_REACH_KM = 14;
/** Districts of one name in different provinces fall in different cells. */
const NAMESAKE_GRID = new Grid(2);

const keyOf = (name: string) => withoutAreaTitle(wordsOf(name)).join(' ');

function nearestOf<T extends LatLon>(
  points: readonly T[],
  withinDeg: number,
): (to: LatLon) => T | undefined {
  if (points.length === 0) return () => undefined;
  const index = new Flatbush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }) =>
    points[index.neighbors(lon, lat, 1, withinDeg)[0] ?? -1];
}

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

  /** Gives a function that names the areas of an address. The nearest ward may not hold a place, hence "near". */
  describer(): (entry: Entry) => string[] {
    const all = [...this.localities.values()].flat();
    const wardNear = nearestOf(
      all.filter(({ reachKm }) => reachKm >= WARD_KM && reachKm < TOWN_KM),
      WARD_WITHIN_DEG,
    );
    const towns = all
      .filter(({ reachKm }) => reachKm >= TOWN_KM)
      .map(town => ({ ...town, keys: town.aliases.map(keyOf) }));
    const townNear = nearestOf(towns, TOWN_WITHIN_DEG);
    const cityNear = nearestOf(
      towns.filter(({ reachKm }) => reachKm >= CITY_KM),
      CITY_WITHIN_DEG,
    );
    const near = t('directions.near');

    return entry => {
      const town = townNear(entry) ?? cityNear(entry);
      const last = entry.areas?.at(-1);
      // One city is mapped as `Ho Chi Minh City`, `TP.HCM` and a dozen more.
      if (last)
        return town?.keys.includes(keyOf(last))
          ? entry.areas!.with(-1, town.name)
          : entry.areas!;
      const ownKm = entry.kind === 'locality' ? entry.reachKm : 0;
      return [ownKm < WARD_KM && wardNear(entry), ownKm < TOWN_KM && town]
        .filter(area => !!area)
        .map(({ name }, i) => (i === 0 ? `${near} ${name}` : name));
    };
  }
}
