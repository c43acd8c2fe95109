import type {
  AlertEvent,
  DriveState,
  EngineOutput,
  HazardAhead,
} from '../alerts/types';
import type { Hazard } from '../hazards/hazard';
import { MINUTE_MS } from '../time';
import { deliveryOf, messageOf, type Message } from './message';
import type { Prompt, Sound } from './prompt';

/** A city drive passes about 50 monitoring cameras an hour: each has its tones, few a sentence. */
const MONITORING_QUIET_MS = 5 * MINUTE_MS;
/** Cameras or signs this close together are one place to a driver. */
const TOGETHER_M = 80;
/** After this long, news of a limit or a zone is no longer "at the point". */
const NEWS_MS = 15_000;

const isZone = ({ type }: AlertEvent) =>
  type === 'zone_entry' || type === 'zone_exit';

function stillHolds(event: AlertEvent, now: DriveState): boolean {
  switch (event.type) {
    case 'speeding':
      return now.speeding;
    case 'slow_down':
      return now.nextLimit !== null;
    case 'gps_lost':
      return now.gps !== 'good';
    case 'limit':
      return (now.limit?.kmh ?? null) === event.limitKmh;
    default:
      return true;
  }
}

/** Turns the engine's events into prompts: what to join, what to leave out, and when each is stale. */
export class Announcer {
  private monitoringSaidMs = -Infinity;
  /** Hazards whose prompt is waiting. */
  private readonly pending = new Set<string>();
  /** Hazards that a neighbour's sentence has covered. */
  private readonly covered = new Set<string>();

  constructor(private readonly word: (message: Message) => string) {}

  promptsFor({ state, events }: EngineOutput): Prompt[] {
    for (const ids of [this.pending, this.covered]) {
      for (const id of ids) {
        if (!state.ahead.some(({ hazard }) => hazard.id === id)) ids.delete(id);
      }
    }
    return events
      .filter(event => event.spoken)
      .map(event => this.promptFor(event, state));
  }

  private promptFor(event: AlertEvent, raised: DriveState): Prompt {
    const { type, hazard } = event;
    const { group, priority, tone } = deliveryOf(event);
    if (hazard && ['camera', 'camera_near', 'sign', 'toll'].includes(type)) {
      if (type !== 'camera_near') this.pending.add(hazard.id);
      return {
        key: type === 'camera_near' ? tone : hazard.id,
        group,
        priority,
        sound: (now, brief) => {
          const distanceM = distanceNow(event, raised, now);
          if (distanceM === null) return null;
          return type === 'camera_near'
            ? { tone, text: null, hazardIds: [hazard.id], distanceM }
            : this.warn(
                hazard,
                { ...messageOf(event, now), distanceM, brief },
                now,
              );
        },
      };
    }
    return {
      key: isZone(event) ? 'zone' : type,
      group,
      priority,
      sound: now => {
        const fresh = now.timeMs - raised.timeMs <= NEWS_MS;
        if (!fresh || !stillHolds(event, now)) return null;
        const limitKmh = now.limit?.kmh ?? null;
        return {
          tone,
          text: this.word(messageOf({ ...event, limitKmh }, now)),
        };
      },
    };
  }

  private warn(
    hazard: Hazard,
    message: Message,
    now: DriveState,
  ): Sound | null {
    const { type, distanceM } = message;
    this.pending.delete(hazard.id);
    if (this.covered.delete(hazard.id)) return null;

    const { tone } = deliveryOf({ type, hazard });
    const quiet = now.timeMs - this.monitoringSaidMs < MONITORING_QUIET_MS;
    const hushed = (other: Hazard) => quiet && other.subtype === 'monitoring';
    if (hushed(hazard)) {
      return { tone, text: null, hazardIds: [hazard.id], distanceM };
    }

    const joins = ({
      hazard: other,
      distanceM: otherM,
      alerted,
    }: HazardAhead) =>
      other.id !== hazard.id &&
      other.kind === hazard.kind &&
      Math.abs(otherM - distanceM) <= TOGETHER_M &&
      !hushed(other) &&
      !this.covered.has(other.id) &&
      (this.pending.has(other.id) || (other.kind === 'camera' && !alerted));
    const neighbours = now.ahead.filter(joins).map(item => item.hazard);
    neighbours.forEach(({ id }) => this.covered.add(id));

    const hazards = [hazard, ...neighbours];
    if (hazards.some(({ subtype }) => subtype === 'monitoring')) {
      this.monitoringSaidMs = now.timeMs;
    }
    const gravest = hazards.find(({ subtype }) => subtype !== 'monitoring');
    return {
      tone: deliveryOf({ type, hazard: gravest ?? hazard }).tone,
      text: this.word({ ...message, hazards }),
      hazardIds: hazards.map(({ id }) => id),
      distanceM,
    };
  }
}

/**
 * How far off an event's hazard is by now, or null once it no longer matters.
 * A size limit or an enforcement camera that has dropped off the likeliest road
 * is still told, unless the vehicle must have passed it.
 */
function distanceNow(
  event: AlertEvent,
  raised: DriveState,
  now: DriveState,
): number | null {
  const ahead = now.ahead.find(({ hazard }) => hazard.id === event.hazard?.id);
  if (ahead) return ahead.distanceM;
  const waitedS = (now.timeMs - raised.timeMs) / 1000;
  if (waitedS > 0 && deliveryOf(event).priority === 'other') return null;
  const leftM = (event.distanceM ?? 0) - (waitedS * now.speedKmh) / 3.6;
  return leftM > 0 ? leftM : null;
}
