import { Grid } from '../../core/geo/grid';
import { distanceM, turnDeg, type LatLon } from '../../core/geo/point';
import { binds, isSizeLimit, setsLimit } from '../../core/hazards/binds';
import type { Hazard } from '../../core/hazards/hazard';
import type { Vehicle } from '../../core/vehicles/vehicles';
import type { MapCamera } from '../../shared/services/mapView';

/** Each marker is a native view on the phone. */
const MAX_MARKERS = 150;

/** At this zoom and above, the flat map shows every hazard. */
const DETAIL_ZOOM = 18;
/** At this zoom and above, only minor signs are decluttered. It is the driving view's minimum zoom. */
export const STREET_ZOOM = 15;
/** Further out than this, markers would only bury the map. */
const REGION_ZOOM = 11;

const STREET_RADIUS_M = 3000;
/** Bounds the cells that one view reads. */
const MAX_RADIUS_M = 15_000;

/** How far the vehicle may turn before the signs that face it are chosen again. */
const FACING_SLACK_DEG = 60;
/** The share of the marked area that the view may cross before it is marked afresh. */
const REACH_SLACK = 1 / 3;

const WORLD_PT = 256;
const MARKER_SPACING_PT = 44;

/** A view of the map, with its zoom in whole steps. */
export interface View {
  centre: LatLon;
  level: number;
  /** The direction of travel in the driving view; null on a flat map. */
  facingDeg: number | null;
}

export const viewOf = ({
  centre,
  zoom,
  pitchDeg,
  headingDeg,
}: MapCamera): View => ({
  centre,
  level: Math.min(pitchDeg > 0 ? STREET_ZOOM : DETAIL_ZOOM, Math.round(zoom)),
  facingDeg: pitchDeg > 0 ? headingDeg : null,
});

export const radiusAt = (level: number): number =>
  level < REGION_ZOOM
    ? 0
    : Math.min(
        MAX_RADIUS_M,
        STREET_RADIUS_M * 2 ** Math.max(0, STREET_ZOOM - level),
      );

/** Whether markers chosen for one view, out to `reachM`, still serve another. */
export function stillServes(marked: View, reachM: number, now: View): boolean {
  const sameWay =
    marked.facingDeg === null || now.facingDeg === null
      ? marked.facingDeg === now.facingDeg
      : Math.abs(turnDeg(marked.facingDeg, now.facingDeg)) < FACING_SLACK_DEG;
  return (
    sameWay &&
    marked.level === now.level &&
    distanceM(marked.centre, now.centre) <= reachM * REACH_SLACK
  );
}

function weightOf({ kind, subtype }: Hazard): number {
  if (kind === 'toll') return 3;
  if (kind === 'camera') return subtype === 'monitoring' ? 0 : 2;
  return 1;
}

/** The other direction's limit stands where ours does, and would be read as ours. */
const misleads = (hazard: Hazard, facingDeg: number | null): boolean =>
  setsLimit(hazard) &&
  facingDeg !== null &&
  hazard.bearingDeg !== null &&
  Math.abs(turnDeg(facingDeg, hazard.bearingDeg)) > 180 - FACING_SLACK_DEG;

/** Keeps the highest-weight hazard in each marker-sized grid cell at zoom `level`. */
function removeOverlapping(hazards: Hazard[], level: number): Hazard[] {
  const grid = new Grid(
    Math.round((WORLD_PT * 2 ** level) / 360 / MARKER_SPACING_PT),
  );
  return [...grid.group(hazards).values()].map(cellHazards =>
    cellHazards.reduce((best, next) =>
      weightOf(next) > weightOf(best) ? next : best,
    ),
  );
}

const isMinorSign = (hazard: Hazard): boolean =>
  hazard.kind === 'sign' && !isSizeLimit(hazard);

function declutterHazards(hazards: Hazard[], view: View): Hazard[] {
  const isDrivingView = view.facingDeg !== null;
  if (view.level < STREET_ZOOM) return removeOverlapping(hazards, view.level);
  if (isDrivingView || view.level >= DETAIL_ZOOM) return hazards;
  return [
    ...hazards.filter(hazard => !isMinorSign(hazard)),
    ...removeOverlapping(hazards.filter(isMinorSign), view.level),
  ];
}

/** The hazards to mark for this vehicle, and how far from the centre they are complete. */
export function hazardsInView(
  candidates: readonly Hazard[],
  view: View,
  vehicle: Vehicle,
): { hazards: Hazard[]; reachM: number } {
  const { centre, level, facingDeg } = view;
  // A sign with hours stands there all day, so the map always shows it.
  const binding = candidates.filter(
    hazard =>
      binds({ ...hazard, hours: null }, vehicle, 0) &&
      !misleads(hazard, facingDeg),
  );
  const radiusM = radiusAt(level);
  const nearestFirst = declutterHazards(binding, view)
    .map(hazard => ({ hazard, awayM: distanceM(centre, hazard) }))
    .filter(({ awayM }) => awayM < radiusM)
    .sort((a, b) => a.awayM - b.awayM);
  return {
    hazards: nearestFirst
      .slice(0, MAX_MARKERS)
      .map(({ hazard }) => hazard)
      // An order that does not depend on the centre, with the weightiest drawn last.
      .sort((a, b) => weightOf(a) - weightOf(b) || (a.id < b.id ? -1 : 1)),
    reachM: nearestFirst[MAX_MARKERS]?.awayM ?? radiusM,
  };
}
