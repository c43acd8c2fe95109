import { z } from 'zod';
import { placeSchema } from '../api/common';

export const MAX_SEARCHES = 50;
export const MAX_QUERY_LENGTH = 200;
/** Four full histories. Older removals are covered by the horizon. */
const MAX_REMOVALS = 200;

/** Milliseconds since 1970, up to the year 2286. */
export const stampSchema = z.int().min(0).max(1e13);

const markSchema = z.object({ id: z.string().min(1).max(40), at: stampSchema });
type Mark = z.infer<typeof markSchema>;

const searchSchema = markSchema.extend({
  query: z.string().max(MAX_QUERY_LENGTH),
  place: placeSchema,
});
export type Search = z.infer<typeof searchSchema>;

export const historySchema = z.object({
  /** Newest first, one for each place. */
  searches: z.array(searchSchema).max(MAX_SEARCHES),
  /** Searches that must not come back from another phone. They name no place. */
  removed: z.array(markSchema).max(MAX_REMOVALS),
  /** Any search up to this time that is not in `searches` is gone for good. */
  horizon: stampSchema,
});
type History = z.infer<typeof historySchema>;

export const EMPTY_HISTORY: History = { searches: [], removed: [], horizon: 0 };

const markOf = ({ id, at }: Mark): Mark => ({ id, at });

const newestFirst = <T extends Mark>(marks: readonly T[]): T[] =>
  [...new Map(marks.map(mark => [mark.id, mark])).values()].sort(
    (a, b) => b.at - a.at || (a.id < b.id ? -1 : 1),
  );

/** Sorts, keeps the newest search for each place, and moves what overflows behind the horizon. */
function tidy(history: History): History {
  const byPlace = new Map<string, Search>();
  const repeats: Mark[] = [];
  for (const search of newestFirst(history.searches)) {
    const { lat, lon, name } = search.place;
    const key = `${lat},${lon},${name}`;
    if (byPlace.has(key)) repeats.push(markOf(search));
    else byPlace.set(key, search);
  }
  const searches = [...byPlace.values()];
  const removed = newestFirst([...history.removed, ...repeats]);
  return {
    searches: searches.slice(0, MAX_SEARCHES),
    removed: removed.slice(0, MAX_REMOVALS),
    horizon: Math.max(
      history.horizon,
      searches[MAX_SEARCHES]?.at ?? 0,
      removed[MAX_REMOVALS]?.at ?? 0,
    ),
  };
}

/** The search goes on top even when this phone's clock is behind another's. */
export function withSearch(history: History, search: Search): History {
  const latest = Math.max(history.searches[0]?.at ?? 0, history.horizon);
  const at = Math.max(search.at, latest + 1);
  return tidy({
    ...history,
    searches: [{ ...search, at }, ...history.searches],
  });
}

export const withoutSearches = (
  history: History,
  unwanted: (search: Search) => boolean,
): History =>
  tidy({
    ...history,
    searches: history.searches.filter(search => !unwanted(search)),
    removed: [
      ...history.removed,
      ...history.searches.filter(unwanted).map(markOf),
    ],
  });

function hasDropped(history: History, { id, at }: Search): boolean {
  const isIn = (marks: readonly Mark[]) => marks.some(mark => mark.id === id);
  return (
    !isIn(history.searches) && (at <= history.horizon || isIn(history.removed))
  );
}

export const mergeHistories = (a: History, b: History): History =>
  tidy({
    searches: [
      ...b.searches.filter(search => !hasDropped(a, search)),
      ...a.searches.filter(search => !hasDropped(b, search)),
    ],
    removed: [...a.removed, ...b.removed],
    horizon: Math.max(a.horizon, b.horizon),
  });
