import type {
  AlertEvent,
  DriveState,
  EngineOutput,
  HazardAhead,
} from '../alerts/types';
import type { Hazard } from '../hazards/hazard';
import { MINUTE_MS } from '../time';
import { deliveryOf, messageOf, type Message } from './message';
import type { Prompt, Sound, Tone } from './prompt';

/** A city drive passes about 50 monitoring cameras an hour: each has its tones, few a sentence. */
const MONITORING_QUIET_MS = 5 * MINUTE_MS;
/** Cameras or signs this close together are one place to a driver. */
const TOGETHER_M = 80;
/** After this long, news of a limit or a zone is no longer "at the point". */
const NEWS_MS = 15_000;

const isZone = ({ type }: AlertEvent) =>
  type === 'zone_entry' || type === 'zone_exit';

const getNearTone = (hazard: Hazard): Tone =>
  deliveryOf({ type: 'camera_near', hazard }).tone;

/** The other hazards of the same kind within `TOGETHER_M` of one that is `distanceM` ahead. */
const findNeighbours = (
  hazard: Hazard,
  distanceM: number,
  { ahead }: DriveState,
): HazardAhead[] =>
  ahead.filter(
    other =>
      other.hazard.id !== hazard.id &&
      other.hazard.kind === hazard.kind &&
      Math.abs(other.distanceM - distanceM) <= TOGETHER_M,
  );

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
  /** Ids of cameras whose 150 m tone was played with a neighbour's. */
  private readonly nearToneCovered = new Set<string>();
  private slowDownSpokenMs = -Infinity;

  constructor(private readonly word: (message: Message) => string) {}

  promptsFor({ state, events }: EngineOutput): Prompt[] {
    for (const ids of [this.pending, this.covered, this.nearToneCovered]) {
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
            ? this.createNearTone(hazard, distanceM, now)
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
        if (type === 'slow_down') this.slowDownSpokenMs = now.timeMs;
        // After "slow down to 50", a queued "limit 70" for the current road would sound like a correction.
        const isSuperseded = this.slowDownSpokenMs >= raised.timeMs;
        if (type === 'limit' && !hazard && isSuperseded) return null;
        const limitKmh = now.limit?.kmh ?? null;
        return {
          tone,
          text: this.word(messageOf({ ...event, limitKmh }, now)),
        };
      },
    };
  }

  /** One tone serves all cameras within `TOGETHER_M` that would play the same tone. */
  private createNearTone(
    camera: Hazard,
    distanceM: number,
    now: DriveState,
  ): Sound | null {
    if (this.nearToneCovered.delete(camera.id)) return null;
    const tone = getNearTone(camera);
    const neighbourIds = findNeighbours(camera, distanceM, now)
      .filter(({ hazard, alerted }) => alerted && getNearTone(hazard) === tone)
      .map(({ hazard }) => hazard.id);
    neighbourIds.forEach(id => this.nearToneCovered.add(id));
    return {
      tone,
      text: null,
      hazardIds: [camera.id, ...neighbourIds],
      distanceM,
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

    const isQuietPeriod =
      now.timeMs - this.monitoringSaidMs < MONITORING_QUIET_MS;
    const isToneOnly = ({ subtype }: Hazard) =>
      isQuietPeriod && subtype === 'monitoring';
    const neighbours = findNeighbours(hazard, distanceM, now)
      .filter(
        ({ hazard: other, alerted }) =>
          isToneOnly(other) === isToneOnly(hazard) &&
          !this.covered.has(other.id) &&
          (this.pending.has(other.id) || (other.kind === 'camera' && !alerted)),
      )
      .map(item => item.hazard);
    neighbours.forEach(({ id }) => this.covered.add(id));

    const hazards = [hazard, ...neighbours];
    if (
      !isQuietPeriod &&
      hazards.some(({ subtype }) => subtype === 'monitoring')
    ) {
      this.monitoringSaidMs = now.timeMs;
    }
    const gravest = hazards.find(({ subtype }) => subtype !== 'monitoring');
    return {
      tone: deliveryOf({ type, hazard: gravest ?? hazard }).tone,
      text: isToneOnly(hazard) ? null : this.word({ ...message, hazards }),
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
