import type { Arc } from './graph';
import type { Line } from './line';
import type { Branch } from './straightOn';

/** An arc is compared with the route up to this far in: enough for the branches of a fork to part. */
const PROBE_M = 120;
/** How wrong an arc's supposed distance along the route may be. */
const WINDOW_M = 100;
/** An arc that gets further than this from the route is not part of it. */
const APART_M = 15;
/** Routes and road cells come from one map, so an arc of the route is normally this close to it. */
const EXACT_M = 4;

interface Comparison {
  routeM: number;
  apartM: number;
  onward?: readonly Branch[];
}

/** Which arcs of the road graph a route runs along. */
export class RouteRoads {
  private readonly compared = new Map<Arc, Comparison>();

  constructor(private readonly route: Line) {}

  /** `routeM` is about how far along the route the arc would start. */
  includes(arc: Arc, routeM: number): boolean {
    return this.compare(arc, routeM).apartM <= EXACT_M;
  }

  /** The arc that the route takes next, if the graph has one. */
  after(arc: Arc, routeM: number): readonly Branch[] {
    const comparison = this.compare(arc, routeM);
    if (!comparison.onward) {
      let leastM = APART_M;
      comparison.onward = [];
      for (const exit of arc.exits) {
        const { apartM } = this.compare(exit, routeM + arc.line.lengthM);
        if (apartM >= leastM) continue;
        leastM = apartM;
        comparison.onward = [{ arc: exit, share: 1 }];
      }
    }
    return comparison.onward;
  }

  private compare(arc: Arc, routeM: number): Comparison {
    let known = this.compared.get(arc);
    // A route can come back to an arc, and leave it another way.
    if (!known || Math.abs(known.routeM - routeM) > WINDOW_M) {
      const probeM = Math.min(
        arc.line.lengthM,
        PROBE_M,
        this.route.lengthM - routeM,
      );
      const apartM = Math.max(
        this.offsetM(arc, probeM / 2, routeM),
        this.offsetM(arc, probeM, routeM),
      );
      this.compared.set(arc, (known = { routeM, apartM }));
    }
    return known;
  }

  private offsetM({ line }: Arc, intoM: number, routeM: number): number {
    const foot = this.route.nearest(
      line.pointAt(intoM),
      line.bearingAt(intoM),
      routeM + intoM - WINDOW_M,
      routeM + intoM + WINDOW_M,
    );
    return foot?.offsetM ?? Infinity;
  }
}
