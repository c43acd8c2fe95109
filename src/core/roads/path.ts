import type { Arc } from './graph';
import type { Branch } from './straightOn';

/** The arcs that a vehicle has driven, latest first. An arc comes twice running if its cell was loaded again. */
export interface Trail {
  arc: Arc;
  /** Where on the arc it was first placed. */
  fromM: number;
  previous: Trail | null;
}

/** Somewhere that the vehicle may be. */
export interface Place {
  trail: Trail;
  alongM: number;
  /** 0 to 1. */
  belief: number;
}

/** An arc that the vehicle may be about to drive. */
export interface Leg {
  arc: Arc;
  /** From the vehicle to the arc's start: negative for the arc that it is on. */
  startM: number;
  belief: number;
}

export const endOf = ({ arc, startM }: Leg): number =>
  startM + arc.line.lengthM;

/** The ways on from a leg, likeliest first. `approach` is the last arc that was not on a roundabout. */
type WaysOn = (leg: Leg, approach: Arc | null) => readonly Branch[];

/** A path less likely than this is not followed. */
const LEAST_BELIEF = 0.03;
/** Both branches of a fork are followed only where there is little to choose between them. */
export const EVEN_FORK = 0.3;
const LEAST_FORKING = 0.2;
/** Ends a path that goes round and round. */
const MOST_LEGS = 120;

function approachOf(trail: Trail | null): Arc | null {
  while (trail?.arc.road.roundabout) trail = trail.previous;
  return trail?.arc ?? null;
}

/**
 * The paths that lead on from some places, as far as a horizon. The first is
 * the likeliest from the first place. One that forks off begins at its fork.
 */
export function pathsFrom(
  places: readonly Place[],
  waysOn: WaysOn,
  horizonM: number,
): Leg[][] {
  const starts = places
    .filter(({ belief }, i) => i === 0 || belief >= LEAST_BELIEF)
    .map(({ trail, alongM, belief }) => ({
      leg: { arc: trail.arc, startM: -alongM, belief },
      approach: approachOf(trail),
    }));
  const paths: Leg[][] = [];
  for (let i = 0; i < starts.length; i++) {
    let { leg, approach } = starts[i]!;
    const path = [leg];
    paths.push(path);
    while (path.length < MOST_LEGS) {
      const { arc, belief } = leg;
      const startM = endOf(leg);
      if (startM > horizonM) break;
      if (!arc.road.roundabout) approach = arc;
      const branches = waysOn(leg, approach);
      const main = branches[0];
      const hasCircled =
        main?.arc.road.roundabout && path.some(old => old.arc === main.arc);
      if (!main || hasCircled) break;
      for (let other = 1; other < branches.length; other++) {
        const fork = branches[other]!;
        if (fork.share < EVEN_FORK * main.share || belief < LEAST_FORKING)
          break;
        if (starts.some(start => start.leg.arc === fork.arc)) continue;
        starts.push({
          leg: { arc: fork.arc, startM, belief: belief * fork.share },
          approach,
        });
      }
      leg = { arc: main.arc, startM, belief: belief * main.share };
      path.push(leg);
    }
  }
  return paths;
}

/** Where a vehicle gets to by driving on along the path that starts at its place. Null past the path's end. */
export function driveOn(
  place: Place,
  path: readonly Leg[],
  metres: number,
): Place | null {
  let { trail } = place;
  for (const { arc, startM } of path) {
    if (arc !== trail.arc) trail = { arc, fromM: 0, previous: trail };
    if (metres <= startM + arc.line.lengthM) {
      return { trail, alongM: metres - startM, belief: 1 };
    }
  }
  return null;
}
