import { north, way } from './fixtures';

export const OUTSIDE = { zone: 'outside' };

export const getLimitChanges = trip =>
  trip.of('limit').map(({ limitKmh }) => limitKmh);

export const getSpokenLimits = trip =>
  trip
    .of('limit', 'limit_repeat', 'zone_entry', 'zone_exit')
    .filter(event => event.spoken)
    .map(({ type, limitKmh }) => `${type} ${limitKmh}`);

/** Consecutive ways running north. Each section is `[endM, roadFields]`. */
export const createRoadSections = (...sections) =>
  sections.map(([endM, road], index) =>
    way(north(sections[index - 1]?.[0] ?? 0, endM), road),
  );
