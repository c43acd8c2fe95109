import { create } from 'zustand';
import type { DriveState } from '../../core/alerts/types';
import { errorCodeOf, type ErrorCode } from '../../core/api/errors';
import { Guide, type Progress } from '../../core/guidance/guide';
import { lineOf, type Journey, type Plan } from '../../core/guidance/journey';
import { directionSentence } from '../../i18n/speech/directionSentence';
import { followLine } from '../drive/alerts';
import { startDrive, stopDrive } from '../drive/session';
import { useDrive } from '../drive/state';
import { say } from '../drive/voice';
import { fetchRoadsAlong } from '../roadData';
import { findRoutes } from './findRoutes';
import { savedJourney, saveJourney } from './saved';

const REROUTE_EVERY_MS = 10_000;
/** After arrival the drive ends by itself, once the last sentence has been heard. */
const LINGER_MS = 15_000;

interface Trip {
  journey: Journey | null;
  /** Null while off the route, and after arrival. */
  progress: Progress | null;
  arrivedAt: number | null;
  /** Why no new route has been found since the vehicle left this one. */
  rerouteError: ErrorCode | null;
}

const NO_TRIP: Trip = {
  journey: null,
  progress: null,
  arrivedAt: null,
  rerouteError: null,
};

export const useTrip = create<Trip>(() => NO_TRIP);

let guide: Guide | null = null;
/** The request whose reply still counts. */
let awaited: Promise<unknown> | null = null;
let reroutedMs = -Infinity;

function follow(journey: Journey): void {
  const line = lineOf(journey.route);
  guide?.follow(journey.route);
  guide ??= new Guide(journey.route, directionSentence);
  followLine(line);
  void fetchRoadsAlong(line);
  saveJourney(journey);
  useTrip.setState({ ...NO_TRIP, journey, progress: guide.progress });
}

function unfollow(): void {
  guide = null;
  awaited = null;
  followLine(null);
  saveJourney(null);
}

export function beginTrip(journey: Journey): void {
  unfollow();
  follow(journey);
  startDrive();
  const [step] = journey.route.steps;
  if (!step) return;
  const text = directionSentence({
    type: 'turn',
    step,
    distanceM: 0,
    following: null,
  });
  say({
    key: 'depart',
    group: 'nav',
    priority: 'other',
    sound: () => ({ tone: null, text }),
  });
}

/** Routes afresh from where the vehicle is. On failure it rejects, and the trip stays as it was. */
export async function replan(plan: Plan): Promise<void> {
  const request = (awaited = findRoutes(plan));
  try {
    const [route] = await request;
    if (route && awaited === request) follow({ ...plan, route });
  } finally {
    if (awaited === request) awaited = null;
  }
}

function reroute(plan: Plan, { timeMs, speedKmh }: DriveState): void {
  // Parked off the road, each new route would be left at once.
  const waiting = speedKmh === 0 && !useTrip.getState().rerouteError;
  if (awaited || waiting || timeMs - reroutedMs < REROUTE_EVERY_MS) return;
  reroutedMs = timeMs;
  replan(plan).catch(error =>
    useTrip.setState({ rerouteError: errorCodeOf(error) }),
  );
}

function advance(state: DriveState): void {
  const { journey, arrivedAt } = useTrip.getState();
  if (arrivedAt !== null && state.timeMs - arrivedAt > LINGER_MS) stopDrive();
  if (!guide || !journey) return;

  guide.update(state).forEach(say);
  const { progress, arrived } = guide;
  if (arrived) {
    unfollow();
    useTrip.setState({ progress, arrivedAt: state.timeMs });
  } else if (!progress) {
    useTrip.setState({ progress });
    reroute(journey, state);
  } else {
    useTrip.setState({ progress, rerouteError: null });
    dropStopsMade(journey, journey.waypoints.length - progress.waypointsLeft);
  }
}

function dropStopsMade(before: Journey, made: number): void {
  if (made <= 0) return;
  const journey = { ...before, waypoints: before.waypoints.slice(made) };
  saveJourney(journey);
  useTrip.setState({ journey });
}

export function endTrip(): void {
  unfollow();
  useTrip.setState(NO_TRIP);
  stopDrive();
}

/** Guides with or without a screen, and picks up a trip that a restart cut off. */
export function startTrips(): void {
  useDrive.subscribe((now, before) => {
    if (guide && before.driving && !now.driving) endTrip();
    else if (now.driving && now.state !== before.state) advance(now.state);
  });
  const journey = savedJourney();
  if (journey) {
    follow(journey);
    startDrive();
  }
}
