import type { DriveState } from '../alerts/types';

export const SOUND_GROUPS = ['speeding', 'camera', 'sign', 'nav'] as const;
export type SoundGroup = (typeof SOUND_GROUPS)[number];

/** Each tone and its length in milliseconds. */
export const TONE_MS = {
  camera: 450,
  camera_near: 400,
  monitoring: 200,
  speeding: 500,
  sign: 250,
  danger: 600,
  turn: 200,
} as const;
export type Tone = keyof typeof TONE_MS;

/** Most urgent first. The first two are shortened under pressure but never dropped. */
export const PRIORITIES = [
  'size_limit',
  'enforcement',
  'imminent_turn',
  'speeding',
  'other',
] as const;
export type Priority = (typeof PRIORITIES)[number];

export interface Sound {
  tone: Tone | null;
  text: string | null;
  /** The hazards that it tells of, nearest first, and how far off they are. */
  hazardIds?: readonly string[];
  distanceM?: number;
}

/** Something waiting to be heard. */
export interface Prompt {
  /** A newer prompt replaces a waiting one with the same key. */
  key: string;
  group: SoundGroup;
  priority: Priority;
  /**
   * Called as its turn comes, so that it speaks the distance that holds then.
   * `brief` asks for the short wording. Null means that it is stale.
   */
  sound(state: DriveState, brief: boolean): Sound | null;
}
