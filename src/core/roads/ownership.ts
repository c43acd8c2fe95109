import { distanceM } from '../geo/point';
import { closesRoad } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import type { Arc, NearArc, RoadGraph } from './graph';
import { angleBetween, SAME_WAY_DEG, type Foot, type Line } from './line';
import { sameName } from './straightOn';

/** A hazard further than this from a road is not on it. */
export const VERGE_M = 40;
/** Roads whose distances from a hazard differ by less than this both have it. */
const DOUBT_M = 3;
/** Stored positions are rounded, so one this near a centre line is on it. */
const ON_THE_LINE_M = 1;
/** Half the width of a wide carriageway. */
const KERB_M = 7;
const TIE_M = 0.05;
/** A camera pole this near a junction watches it. */
const JUNCTION_CAMERA_M = 30;
/** Anything else must be in the junction itself: a level crossing just up a side street is not. */
const JUNCTION_M = 10;
/** A route is drawn along a road if it is this near it. */
const ROUTE_SLACK_M = 15;

const nearestOf = (roads: readonly NearArc[]): NearArc =>
  roads.reduce((a, b) => (b.foot.offsetM < a.foot.offsetM ? b : a));

/** Whether a road keeps its claim to a hazard against another road. */
function holdsAgainst(hazard: Hazard, own: Foot, other: Foot): boolean {
  const furtherM = own.offsetM - other.offsetM;
  // A road that ends short of the hazard yields to the piece beside it, and a
  // closure that is mapped on one branch of a fork does not close the other.
  if (!own.abreast || (other.offsetM < ON_THE_LINE_M && closesRoad(hazard))) {
    return furtherM <= TIE_M;
  }
  // Poles stand at the right-hand kerb, which may overhang a road drawn close beside or beneath.
  const atKerb = own.onTheRight && !other.onTheRight && own.offsetM <= KERB_M;
  return furtherM <= DOUBT_M || atKerb;
}

/** Whether no other road has the better claim. */
function isUncontested(graph: RoadGraph, hazard: Hazard, own: Foot): boolean {
  const nearer =
    hazard.bearingDeg === null
      ? graph.near(hazard, own.offsetM)
      : graph.running(hazard, own.offsetM, hazard.bearingDeg);
  return nearer.every(({ foot }) => holdsAgainst(hazard, own, foot));
}

/** A toll plaza is often drawn as one road for each lane, and its station is on all of them. */
function isLaneOfPlaza(
  graph: RoadGraph,
  toll: Hazard,
  { arc, foot }: NearArc,
): boolean {
  const lanes = graph.running(toll, VERGE_M, foot.bearingDeg);
  if (!foot.abreast || lanes.length === 0) return false;
  const { road } = nearestOf(lanes).arc;
  return road.class === arc.road.class && road.link === arc.road.link;
}

/** The direction of a one-way road's traffic; null for a two-way road. */
function flowDeg({ arc, foot }: NearArc): number | null {
  if (!arc.reverse.hasTraffic) return foot.bearingDeg;
  return !arc.hasTraffic ? foot.bearingDeg + 180 : null;
}

/** The other carriageways of a divided road: the nearest opposite one, and any that share its name. */
function otherSides(home: NearArc, near: readonly NearArc[]): NearArc[] {
  const homeDeg = flowDeg(home);
  if (homeDeg === null) return [];
  const flowing = (wayDeg: number) =>
    near.filter(other => {
      const deg = flowDeg(other);
      return deg !== null && angleBetween(deg, wayDeg) <= SAME_WAY_DEG;
    });
  const opposite = flowing(homeDeg + 180);
  const sides = [...opposite, ...flowing(homeDeg)].filter(
    ({ arc, foot }) => foot.abreast && sameName(arc.road, home.arc.road),
  );
  return opposite.length > 0 ? [...sides, nearestOf(opposite)] : sides;
}

/** The roads of a hazard with no bearing: both sides of the nearest, and every arm of a junction there. */
function roadsAround(graph: RoadGraph, hazard: Hazard): NearArc[] {
  const near = graph.near(hazard, VERGE_M);
  if (near.length === 0) return near;
  const nearest = nearestOf(near);
  const homes = near
    .filter(({ foot }) => holdsAgainst(hazard, foot, nearest.foot))
    .concat(otherSides(nearest, near));
  const reachM = hazard.kind === 'camera' ? JUNCTION_CAMERA_M : JUNCTION_M;
  const addArms = ({ end, endNode }: Arc) => {
    if (distanceM(hazard, end) > reachM) return;
    near.forEach(arm => {
      const { fromNode, toNode } = arm.arc.edge;
      const meets = fromNode === endNode || toNode === endNode;
      if (meets && !homes.includes(arm)) homes.push(arm);
    });
  };
  // A large junction is several nodes, so the list grows as it is read.
  for (let i = 0; i < homes.length; i++) {
    addArms(homes[i]!.arc);
    addArms(homes[i]!.arc.reverse);
  }
  return homes;
}

/** Whether a hazard within the verge of an arc is that arc's, and not some other road's. */
export function standsOnArc(
  graph: RoadGraph,
  hazard: Hazard,
  { arc, foot }: NearArc,
): boolean {
  if (isUncontested(graph, hazard, foot)) return true;
  if (hazard.kind === 'toll' && isLaneOfPlaza(graph, hazard, { arc, foot }))
    return true;
  return (
    hazard.bearingDeg === null &&
    roadsAround(graph, hazard).some(
      home =>
        home.arc.edge === arc.edge && foot.offsetM <= home.foot.offsetM + TIE_M,
    )
  );
}

/** The same for a route: it has the hazards of the road under it. */
export function standsOnRoute(
  graph: RoadGraph,
  hazard: Hazard,
  route: Line,
  foot: Foot,
): boolean {
  const atAnEnd = foot.alongM === 0 || foot.alongM >= route.lengthM;
  if (atAnEnd && !foot.abreast) return false;
  const spot = route.pointAt(foot.alongM);
  let under = graph.running(spot, ROUTE_SLACK_M, foot.bearingDeg);
  // A simplified route, or one from a newer build than the cached cells, can run beside its road.
  if (under.length === 0) under = graph.running(spot, VERGE_M, foot.bearingDeg);
  if (under.length === 0) return isUncontested(graph, hazard, foot);
  const strays = under.map(road => strayM(road, route, foot.alongM));
  const least = Math.min(...strays);
  return under.some(({ arc }, i) => {
    if (strays[i]! > least + ON_THE_LINE_M) return false;
    const own = arc.line.nearest(hazard, hazard.bearingDeg);
    return (
      own !== null &&
      foot.offsetM <= own.offsetM + least + DOUBT_M &&
      standsOnArc(graph, hazard, { arc, foot: own })
    );
  });
}

/** How far a road gets from the route just before and after a spot on both. */
function strayM({ arc, foot }: NearArc, route: Line, routeM: number): number {
  const offsetAt = (shiftM: number) =>
    route.nearest(
      arc.line.pointAt(foot.alongM + shiftM),
      null,
      routeM - VERGE_M,
      routeM + VERGE_M,
    )?.offsetM ?? Infinity;
  return Math.max(offsetAt(-ROUTE_SLACK_M), offsetAt(ROUTE_SLACK_M));
}
