import type { AlertEvent, AlertType, DriveState } from '../alerts/types';
import { isSizeLimit } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import type { Priority, SoundGroup, Tone } from './prompt';

/** What one alert sentence has to convey. */
export interface Message {
  type: AlertType;
  hazards: readonly Hazard[];
  distanceM: number;
  /** The limit to name: the coming one for `slow_down`, else the one in force. */
  limitKmh: number | null;
  brief: boolean;
}

export function messageOf(event: AlertEvent, state: DriveState): Message {
  return {
    type: event.type,
    hazards: event.hazard ? [event.hazard] : [],
    distanceM: event.distanceM ?? 0,
    limitKmh:
      event.type === 'slow_down'
        ? (state.nextLimit?.kmh ?? null)
        : event.limitKmh,
    brief: false,
  };
}

interface Delivery {
  group: SoundGroup;
  priority: Priority;
  tone: Tone;
}

export function deliveryOf({
  type,
  hazard,
}: Pick<AlertEvent, 'type' | 'hazard'>): Delivery {
  if (type === 'speeding' || type === 'slow_down') {
    return { group: 'speeding', priority: 'speeding', tone: 'speeding' };
  }
  if (type === 'camera' || type === 'camera_near') {
    return hazard?.subtype === 'monitoring'
      ? { group: 'camera', priority: 'other', tone: 'monitoring' }
      : { group: 'camera', priority: 'enforcement', tone: type };
  }
  // Lost GPS means lost camera alerts, so whoever listens for cameras hears it.
  if (type === 'gps_lost') {
    return { group: 'camera', priority: 'other', tone: 'sign' };
  }
  return hazard && isSizeLimit(hazard)
    ? { group: 'sign', priority: 'size_limit', tone: 'danger' }
    : { group: 'sign', priority: 'other', tone: 'sign' };
}
