import type { LatLon } from '../geo/point';
import type { Motion } from '../roads/estimate';
import type { RoadGraph } from '../roads/graph';
import { angleBetween, type Line } from '../roads/line';
import { Matcher } from '../roads/matcher';
import type { Place } from '../roads/path';
import { RouteProgress } from '../roads/routeProgress';
import type { Surroundings } from './surroundings';

/** Alerts need the heading to be this close to the direction of the road. */
export const HEADING_DEG = 25;
/** A vehicle that drives this far without once heading along its matched road is on an unmapped one. */
const UNMAPPED_AFTER_M = 60;
const UNMAPPED_AFTER_FIXES = 4;
/** A heading lags on a bend, so the road counts from this far back. */
const LAG_M = 10;

/** Where the vehicle is at one moment. */
export interface Situation {
  timeMs: number;
  position: LatLon;
  /** The last one known; null until the vehicle has moved. */
  headingDeg: number | null;
  speedMps: number;
  odometerM: number;
  /** Likeliest first; empty where no road is known. */
  places: readonly Place[];
  /** The distance along the route, while the vehicle follows one. */
  routeM: number | null;
  /** It heads along the road or route that it is on. */
  aligned: boolean;
  /** All this is reckoned from an earlier fix. */
  coasting: boolean;
}

function headsAlong(line: Line, alongM: number, headingDeg: number): boolean {
  const last = line.segmentAt(alongM);
  for (let i = line.segmentAt(alongM - LAG_M); i <= last; i++) {
    if (angleBetween(headingDeg, line.bearings[i]!) <= HEADING_DEG) return true;
  }
  return false;
}

/** Places each fix on the road network and on the route. */
export class Locator {
  route: RouteProgress | null = null;
  private readonly matcher: Matcher;
  private headingDeg: number | null = null;
  private odometerM = 0;
  private aligned = false;
  private askewM = 0;
  private askewFixes = 0;

  constructor(graph: RoadGraph) {
    this.matcher = new Matcher(graph);
  }

  setRoute(points: readonly LatLon[] | null): void {
    this.route = points && points.length > 1 ? new RouteProgress(points) : null;
  }

  update(motion: Motion, { straightOn, routeRoads }: Surroundings): Situation {
    const { route } = this;
    route?.update(motion);
    const routeM = route?.following ? route.alongM : null;
    let places = this.matcher.update(motion, {
      straightOn,
      strays: arc => routeM !== null && !routeRoads?.includes(arc, routeM),
    });

    const { headingDeg } = motion;
    const [best] = places;
    if (headingDeg !== null) {
      const onRoad =
        best && headsAlong(best.trail.arc.line, best.alongM, headingDeg);
      this.askewM = onRoad ? 0 : this.askewM + motion.travelledM;
      this.askewFixes = onRoad ? 0 : this.askewFixes + 1;
      this.headingDeg = headingDeg;
      this.aligned =
        route && routeM !== null
          ? headsAlong(route.line, routeM, headingDeg)
          : onRoad !== false || this.isOffMap();
    }
    if (this.isOffMap()) places = [];
    this.odometerM += motion.travelledM;

    // A phone that has never moved may be indoors: it is shown where it is.
    const onRoute = routeM === null ? null : route?.line;
    const line =
      this.headingDeg === null ? null : (places[0]?.trail.arc.line ?? onRoute);
    const alongM = places[0]?.alongM ?? routeM ?? 0;
    return {
      timeMs: motion.timeMs,
      position: line?.pointAt(alongM) ?? { lat: motion.lat, lon: motion.lon },
      headingDeg:
        line && this.aligned ? line.bearingAt(alongM) : this.headingDeg,
      speedMps: motion.speedMps,
      odometerM: this.odometerM,
      places,
      routeM,
      aligned: this.aligned,
      coasting: false,
    };
  }

  private isOffMap(): boolean {
    return (
      this.askewM >= UNMAPPED_AFTER_M && this.askewFixes >= UNMAPPED_AFTER_FIXES
    );
  }
}
