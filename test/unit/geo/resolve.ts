import { resolveLocation } from '../../../src/core/locations/resolve';

export const SAIGON = { lat: 10.7769, lon: 106.7009 };
export const HANOI = { lat: 21.0285, lon: 105.8542 };

/** Resolves a text with no network, unless a follower or a search is given. */
export const resolve = (text, sources = {}) =>
  resolveLocation(text, {
    near: { lat: 10.8, lon: 106.6 },
    follow: () => Promise.reject(new Error('offline')),
    search: async () => [],
    ...sources,
  });
