import { boundsAround } from '../geo/point';
import { closesRoad, isSizeLimit } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import type { Arc } from '../roads/graph';
import {
  angleBetween,
  SAME_WAY_DEG,
  type Foot,
  type Line,
} from '../roads/line';
import { standsOnArc, standsOnRoute, VERGE_M } from '../roads/ownership';
import type { World } from './world';

/** A long road is surveyed in stretches of this length, as the vehicle comes to them. */
const STRETCH_M = 250;
/** A sign this near the start of a side road is "just inside" it. */
const MOUTH_M = 50;

/** A hazard, and how far along a line it stands. */
export interface Mark {
  hazard: Hazard;
  alongM: number;
}

const NO_MARKS: readonly Mark[] = [];

/** The hazards of each road and of the route, worked out once. Good for one revision of the world. */
export class Roadside {
  private readonly stretches = new Map<Line, Map<number, Mark[]>>();
  private readonly shortArcs = new Map<Arc, readonly Mark[]>();
  private readonly mouths = new Map<Arc, readonly (Mark & { arc: Arc })[]>();

  constructor(private readonly world: World) {}

  /** In order. Some may lie outside the distances asked for. */
  onArc(arc: Arc, fromM: number, toM: number): readonly Mark[] {
    let marks = this.shortArcs.get(arc);
    if (marks) return marks;
    marks = this.along(arc.line, fromM, toM, (hazard, foot) =>
      standsOnArc(this.world.roads, hazard, { arc, foot }),
    );
    if (arc.line.lengthM < STRETCH_M) this.shortArcs.set(arc, marks);
    return marks;
  }

  onRoute(route: Line, fromM: number, toM: number): readonly Mark[] {
    return this.along(route, fromM, toM, (hazard, foot) =>
      standsOnRoute(this.world.roads, hazard, route, foot),
    );
  }

  /** The size limits, and the bans on expressway ramps, just inside the roads that leave an arc's end. */
  justBeyond(from: Arc): readonly (Mark & { arc: Arc })[] {
    let marks = this.mouths.get(from);
    if (!marks) {
      const around = boundsAround(from.end, MOUTH_M + VERGE_M / 2);
      marks = this.world.hazards.search(around).some(closesRoad)
        ? from.exits.flatMap(arc => this.atMouth(from, arc))
        : [];
      this.mouths.set(from, marks);
    }
    return marks;
  }

  private atMouth(from: Arc, arc: Arc): (Mark & { arc: Arc })[] {
    if (!arc.hasTraffic) return [];
    const isRamp =
      arc.road.expressway &&
      !from.road.expressway &&
      angleBetween(from.endDeg, arc.startDeg) <= SAME_WAY_DEG;
    return this.onArc(arc, 0, MOUTH_M)
      .filter(
        ({ hazard, alongM }) =>
          alongM <= MOUTH_M &&
          (isRamp ? closesRoad(hazard) : isSizeLimit(hazard)),
      )
      .map(mark => ({ ...mark, arc }));
  }

  private along(
    line: Line,
    fromM: number,
    toM: number,
    stands: (hazard: Hazard, foot: Foot) => boolean,
  ): readonly Mark[] {
    if (line.lengthM < STRETCH_M) return this.survey(line, 0, stands);
    let stretches = this.stretches.get(line);
    if (!stretches) this.stretches.set(line, (stretches = new Map()));
    const stretchAt = (atM: number) =>
      Math.floor(Math.max(0, Math.min(atM, line.lengthM)) / STRETCH_M);
    let found = NO_MARKS;
    for (let i = stretchAt(fromM), last = stretchAt(toM); i <= last; i++) {
      let marks = stretches.get(i);
      if (!marks) {
        stretches.set(i, (marks = this.survey(line, i * STRETCH_M, stands)));
      }
      if (marks.length > 0) found = found.concat(marks);
    }
    return found;
  }

  private survey(
    line: Line,
    fromM: number,
    stands: (hazard: Hazard, foot: Foot) => boolean,
  ): Mark[] {
    const toM = fromM + STRETCH_M;
    const marks: Mark[] = [];
    this.world.hazards
      .search(line.bounds(fromM, toM, VERGE_M))
      .forEach(hazard => {
        const foot = line.nearest(
          hazard,
          hazard.bearingDeg,
          fromM - VERGE_M,
          toM + VERGE_M,
        );
        if (!foot || foot.offsetM > VERGE_M) return;
        const { alongM } = foot;
        if (alongM >= fromM && alongM < toM && stands(hazard, foot)) {
          marks.push({ hazard, alongM });
        }
      });
    return marks.length > 1 ? marks.sort((a, b) => a.alongM - b.alongM) : marks;
  }
}
