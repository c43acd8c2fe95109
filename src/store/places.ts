import { nanoid } from 'nanoid/non-secure';
import { placeSchema, type Place } from '../core/api/common';
import {
  EMPTY_HISTORY,
  MAX_QUERY_LENGTH,
  mergeHistories,
  withoutSearches,
  withSearch,
  type Search,
} from '../core/sync/history';
import type { PlaceLabel, Profile } from '../core/sync/profile';
import { mergeStamped, NOTHING_SET, withChange } from '../core/sync/stamped';
import { createStored } from './stored';

type Owned = Pick<Profile, 'places' | 'history'>;

interface PlacesState extends Owned {
  /** Whose places and history these are; null for a guest's. */
  ownerId: string | null;
  /** Those of accounts that have signed out, unseen until they return. */
  setAside: Record<string, Owned>;
}

const NONE: Owned = { places: NOTHING_SET, history: EMPTY_HISTORY };

export const usePlaces = createStored<PlacesState>(
  { name: 'places', version: 1 },
  { ...NONE, ownerId: null, setAside: {} },
);

export const useSavedPlace = (label: PlaceLabel): Place | null =>
  usePlaces(state => state.places.values[label] ?? null);

/** Newest first. */
export const useHistory = (): readonly Search[] =>
  usePlaces(state => state.history.searches);

/** A shared link can carry a name of any length, and one that is too long would stop every sync. */
const storable = ({ lat, lon, name, address }: Place): Place => ({
  lat,
  lon,
  name: name.slice(0, placeSchema.shape.name.maxLength!),
  address: address.slice(0, placeSchema.shape.address.maxLength!),
});

function setPlace(label: PlaceLabel, place: Place | null): void {
  usePlaces.setState(({ places }) => ({
    places: withChange(places, { [label]: place }, Date.now()),
  }));
}

export const savePlace = (label: PlaceLabel, place: Place): void =>
  setPlace(label, storable(place));

export const removePlace = (label: PlaceLabel): void => setPlace(label, null);

export function recordSearch(query: string, place: Place): void {
  usePlaces.setState(({ history }) => ({
    history: withSearch(history, {
      id: nanoid(),
      at: Date.now(),
      query: query.slice(0, MAX_QUERY_LENGTH),
      place: storable(place),
    }),
  }));
}

function removeSearches(unwanted: (search: Search) => boolean): void {
  usePlaces.setState(({ history }) => ({
    history: withoutSearches(history, unwanted),
  }));
}

export const removeSearch = (id: string): void =>
  removeSearches(search => search.id === id);

export const clearHistory = (): void => removeSearches(() => true);

/**
 * A guest's places pass to the account that signs in. An account's are set aside
 * when it leaves: without sync they exist nowhere else, so they are not erased.
 */
export function handPlacesTo(userId: string | null): void {
  const { ownerId, places, history, setAside } = usePlaces.getState();
  if (ownerId === userId) return;
  if (ownerId !== null) {
    usePlaces.setState({
      ...NONE,
      ownerId: null,
      setAside: { ...setAside, [ownerId]: { places, history } },
    });
  }
  if (userId === null) return;
  usePlaces.setState(guest => {
    const { [userId]: own = NONE, ...others } = guest.setAside;
    return {
      ownerId: userId,
      places: mergeStamped(own.places, guest.places),
      history: mergeHistories(own.history, guest.history),
      setAside: others,
    };
  });
}

export function erasePlaces(): void {
  usePlaces.setState({ ...NONE, ownerId: null });
}
