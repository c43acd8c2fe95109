import type { Hazard } from '../../../src/core/hazards/hazard';
import { hazardsOf, readEntries } from './pages';
import { readPublished } from './store';

let latest = { pageIds: '', stations: [] as Hazard[] };

/** Every toll station, for one read. The array stays the same one until a station changes. */
export const currentTolls = (): Promise<readonly Hazard[]> =>
  readPublished(async ({ head, readPage }) => {
    const pageIds = head.tolls.map(ref => ref.id).join();
    if (pageIds !== latest.pageIds) {
      const stations = hazardsOf(await readEntries(readPage, head.tolls));
      latest = { pageIds, stations };
    }
    return latest.stations;
  });
