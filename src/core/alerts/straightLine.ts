import { bearingDeg, distanceM, travel, type LatLon } from '../geo/point';
import type { Hazard } from '../hazards/hazard';
import { angleBetween, Line, SAME_WAY_DEG } from '../roads/line';
import { VERGE_M } from '../roads/ownership';
import { HEADING_DEG } from './locator';
import type { World } from './world';

interface LineCandidate {
  hazard: Hazard;
  /** Distance from the line's origin to the hazard's projection on the line. */
  aheadM: number;
  /** Within `HEADING_DEG` of the line, as seen from its origin. */
  inCone: boolean;
  /** Ahead of the origin and within `VERGE_M` of the line. */
  inCorridor: boolean;
}

/** The lookahead without road data: hazards near a straight line whose bearing matches `headingDeg`. */
export function findHazardsNearLine(
  world: World,
  origin: LatLon,
  headingDeg: number,
  lengthM: number,
): LineCandidate[] {
  const line = Line.through([origin, travel(origin, lengthM, headingDeg)]);
  return world.hazards
    .search(line.bounds(0, lengthM, VERGE_M))
    .filter(
      hazard =>
        angleBetween(hazard.bearingDeg ?? headingDeg, headingDeg) <=
        SAME_WAY_DEG,
    )
    .map(hazard => {
      const rangeM = distanceM(origin, hazard);
      const offsetDeg = angleBetween(headingDeg, bearingDeg(origin, hazard));
      const offsetRad = (offsetDeg * Math.PI) / 180;
      return {
        hazard,
        aheadM: rangeM * Math.cos(offsetRad),
        inCone: offsetDeg <= HEADING_DEG,
        inCorridor: offsetDeg < 90 && rangeM * Math.sin(offsetRad) <= VERGE_M,
      };
    });
}
