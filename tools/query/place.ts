import { openPlaces } from '../../functions/src/places/places';
import type { Place } from '../../src/core/api/common';
import { ApiError } from '../../src/core/api/errors';
import { distanceM, type LatLon } from '../../src/core/geo/point';
import {
  resolveLocation,
  type Resolution,
} from '../../src/core/locations/resolve';
import { t } from '../../src/i18n';

interface Options {
  data: string;
  json?: boolean;
  near?: LatLon;
}

interface Answer {
  results: (Place & { approximate?: true })[];
  error?: string;
  /** As the app words the error. */
  message?: string;
  /** The place with latitude and longitude exchanged. */
  suggestion?: Place;
}

function answerOf(found: Resolution): Answer {
  const unreadable = {
    results: [],
    error: 'unreadable',
    message: t('directions.unreadable'),
  };
  switch (found.type) {
    case 'results':
      return { results: found.places };
    case 'pin':
      return { results: [found.place] };
    case 'approximate':
      return { results: [{ ...found.place, approximate: true }] };
    case 'swapped':
      return { ...unreadable, suggestion: found.place };
    case 'unreadable':
      return unreadable;
  }
}

function refusalOf(error: unknown): Answer {
  if (!(error instanceof ApiError)) throw error;
  return { results: [], error: error.code, message: t(`errors.${error.code}`) };
}

function linesOf(
  { results, error, message, suggestion }: Answer,
  near: LatLon | null,
): string[] {
  if (suggestion) return [`${error}: did you mean ${suggestion.name}?`];
  if (error) return [`${error}: ${message}`];
  if (results.length === 0) return ['nothing found'];
  return results.map(place =>
    [
      `${place.lat.toFixed(5)},${place.lon.toFixed(5)}`,
      near && `${(distanceM(near, place) / 1000).toFixed(1).padStart(6)} km`,
      place.name,
      place.address && `(${place.address})`,
      place.approximate && 'approximate',
    ]
      .filter(Boolean)
      .join('  '),
  );
}

/** An unreadable text is an answer like any other, not a failure of the command. */
export async function queryPlaces(
  texts: readonly string[],
  options: Options,
): Promise<void> {
  const places = openPlaces(options.data);
  const near = options.near ?? null;
  for (const query of texts) {
    const answer = await resolveLocation(query, {
      near,
      // The command reads only the data folder, so it answers a short link as an offline phone does.
      follow: () => Promise.reject(new ApiError('offline')),
      search: async (text, around) => places.search(text, around),
    }).then(answerOf, refusalOf);
    console.log(
      options.json
        ? JSON.stringify({ query, ...answer })
        : [query, ...linesOf(answer, near)].join('\n  '),
    );
  }
}
