import type { LatLon } from '../../../src/core/geo/point';
import { closesRoad } from '../../../src/core/hazards/binds';
import type { Hazard } from '../../../src/core/hazards/hazard';
import { Line } from '../../../src/core/roads/line';
import { VERGE_M } from '../../../src/core/roads/ownership';
import { indexCorridor } from '../../../functions/src/routing/corridor';

import type { RoutedWay } from './ways';

type MeasuredWay = { way: RoutedWay; line: Line };

function nearestLane(
  ways: readonly MeasuredWay[],
  point: LatLon,
  bearingDeg: number | null,
) {
  return ways
    .flatMap(({ way, line }) =>
      way.flows.flatMap(direction => {
        const turned = direction === 'forward' ? 0 : 180;
        const foot = line.nearest(
          point,
          bearingDeg === null ? null : bearingDeg + turned,
        );
        if (!foot || foot.offsetM > VERGE_M) return [];
        return {
          ...foot,
          bearingDeg: foot.bearingDeg + turned,
          way,
          line,
          direction,
        };
      }),
    )
    .sort((a, b) => a.offsetM - b.offsetM)[0];
}

/** A row with no bearing binds both directions, which on a divided road are two ways. */
function lanesOf(row: Hazard, ways: readonly MeasuredWay[]) {
  const lane = nearestLane(ways, row, row.bearingDeg);
  const oncoming =
    lane && row.bearingDeg === null
      ? nearestLane(ways, row, lane.bearingDeg + 180)
      : undefined;
  return [lane, oncoming].filter(found => found !== undefined);
}

/** Puts the survey's size limits, entry bans and toll stations on the roads that they stand by. */
export class SurveyMatcher {
  private readonly rowsBeside;
  private readonly waysOfRow = new Map<Hazard, MeasuredWay[]>();
  readonly held: RoutedWay[] = [];

  constructor(surveyed: readonly Hazard[]) {
    const rows = surveyed.filter(row => row.kind === 'toll' || closesRoad(row));
    this.rowsBeside = rows.length > 0 ? indexCorridor(rows) : null;
  }

  /** Keeps a way that a row may belong to, since a nearer one may be still to come. */
  hold(way: RoutedWay): boolean {
    if (!this.rowsBeside) return false;
    const line = Line.through(way.points);
    const passes = this.rowsBeside(line, VERGE_M);
    for (const { point: row } of passes) {
      this.waysOfRow.set(row, [
        ...(this.waysOfRow.get(row) ?? []),
        { way, line },
      ]);
    }
    if (passes.length > 0) this.held.push(way);
    return passes.length > 0;
  }

  /** Adds the signs to the held ways, and returns the points where the stations charge. */
  place(): LatLon[] {
    const booths: LatLon[] = [];
    for (const [row, ways] of this.waysOfRow) {
      for (const { way, line, alongM, direction } of lanesOf(row, ways)) {
        if (row.kind === 'toll') booths.push(line.pointAt(alongM));
        else
          way.signs.push({
            segment: line.segmentAt(alongM),
            direction,
            closure: row,
          });
      }
    }
    return booths;
  }
}
