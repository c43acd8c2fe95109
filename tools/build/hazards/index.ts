import { dequal } from 'dequal';
import { STATION_LENGTH_M } from '../../../functions/src/routing/tolls';
import type { Hazard } from '../../../src/core/hazards/hazard';
import type { Extract } from '../extract';
import { findCameras } from './cameras';
import { faceSameWay, indexPoints, sidewaysM } from './nearby';
import { findNodeSigns } from './signs';
import { findTolls } from './tolls';
import { findTurnBans } from './turnBans';
import { findWayRestrictions } from './wayRestrictions';

const SAME_SPOT_M = 30;
/** Further to the side than this is another carriageway, which needs its own hazard. */
const SAME_LINE_M = 3;

const meaningOf = (hazard: Hazard) => ({
  ...hazard,
  id: '',
  lat: 0,
  lon: 0,
  bearingDeg: 0,
});

/** One bar is often mapped on both a node and a way, and one crossing once for each track. */
function withoutRepeats(hazards: readonly Hazard[]): Hazard[] {
  const near = indexPoints(hazards);
  const kept = new Map<string, Hazard>();
  for (const hazard of hazards) {
    const repeats = near(hazard, SAME_SPOT_M).some(
      other =>
        kept.has(other.id) &&
        faceSameWay(other, hazard) &&
        Math.abs(sidewaysM(other, hazard)) <= SAME_LINE_M &&
        dequal(meaningOf(other), meaningOf(hazard)),
    );
    if (!repeats) kept.set(hazard.id, hazard);
  }
  return [...kept.values()];
}

export const findHazards = (extract: Extract): Hazard[] =>
  withoutRepeats([
    ...findCameras(extract),
    ...findNodeSigns(extract),
    ...findWayRestrictions(extract.network),
    ...findTurnBans(extract),
    ...findTolls(extract),
  ]);

/** Both lists in id order, less each mapped hazard that a surveyed one stands in for. */
export function mergeSurvey(
  mapped: readonly Hazard[],
  surveyed: readonly Hazard[],
): Hazard[] {
  const surveyedNear = indexPoints(surveyed);
  const isOverridden = (hazard: Hazard) =>
    surveyedNear(
      hazard,
      hazard.kind === 'toll' ? STATION_LENGTH_M : SAME_SPOT_M,
    ).some(
      row =>
        row.kind === hazard.kind &&
        row.subtype === hazard.subtype &&
        faceSameWay(row, hazard),
    );
  return [...surveyed, ...mapped.filter(hazard => !isOverridden(hazard))].sort(
    (a, b) => (a.id < b.id ? -1 : 1),
  );
}
