import type { Fix } from '../../core/alerts/types';
import type { Tone } from '../../core/speech/prompt';

export type Unsubscribe = () => void;

/** A value that the system owns and may change at any time. */
export interface Signal<T> {
  get(): T;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export interface Clock {
  /** On the same time line as the fixes. */
  now(): number;
  every(intervalMs: number, task: () => void): Unsubscribe;
}

export interface LocationService {
  /**
   * The app keeps at most one watch, and checks permission first. A watch that
   * has failed stays dead: stop it and start another.
   */
  watch(onFix: (fix: Fix) => void, onFailure: () => void): Unsubscribe;
}

export interface PermissionState {
  /** `off` means that location is switched off for the whole phone. */
  location: 'granted' | 'approximate' | 'denied' | 'off';
  backgroundLocation: 'granted' | 'denied';
  notifications: 'granted' | 'denied';
  overlay: 'granted' | 'denied' | 'unsupported';
  /** Exemption from the battery saver. */
  battery: 'granted' | 'denied' | 'unsupported';
}
export type Permission = keyof PermissionState;

export interface Permissions {
  check(): Promise<PermissionState>;
  /** Shows the system's prompt, or its settings page where there is no prompt to show. */
  request(permission: Permission): Promise<void>;
  openSettings(permission: Permission): Promise<void>;
}

export interface Voice {
  id: string;
  name: string;
}

export interface SpeechOptions {
  /** 0 to 1. */
  volume: number;
  /** A multiple of the normal rate. */
  rate: number;
  /** One of `voices()`. */
  voiceId: string;
}

export interface Speech {
  /** The Vietnamese voices that work offline, best first. */
  voices(): Promise<Voice[]>;
  /** One call at a time. Always settles: when the sentence ends, is stopped or fails. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): void;
  /** Takes the driver to where a Vietnamese voice is installed. */
  installVoice(): Promise<void>;
}

export interface Tones {
  /** Volume is 0 to 1. Always settles. */
  play(tone: Tone, volume: number): Promise<void>;
}

export interface Storage {
  /** Missing rows are null, in the order asked. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each row stays under 500 KB. Rejects when the disk is full. */
  write(rows: Record<string, string>): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<string[]>;
}

/** The keychain, in the shape that Firebase Auth persists to. */
export interface Secrets {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Notice {
  title: string;
  body: string;
}

/** Keeps a drive running with the screen off or behind another app. */
export interface BackgroundService {
  /** Only while the app is visible and has location permission. */
  start(notice: Notice, onStopPressed: () => void): Promise<void>;
  update(notice: Notice): Promise<void>;
  stop(): Promise<void>;
  /** A passing notification, with or without a drive. */
  notify(notice: Notice): Promise<void>;
}

export interface BubbleContent {
  speed: string;
  limit: string;
  speeding: boolean;
  /** The next alert, or empty. */
  alert: string;
}

export interface Bubble {
  /** Shows it, or updates it in place. */
  show(content: BubbleContent): void;
  hide(): void;
}

export interface KeepAwake {
  set(awake: boolean): void;
}

export interface IncomingLinks {
  /** Shared text and opened links, including the one that launched the app. */
  subscribe(listener: (text: string) => void): Unsubscribe;
}

export interface Redirects {
  /** Where one request to this address points next, without going there; null if nowhere. */
  next(url: string): Promise<string | null>;
}

export interface Sharing {
  /** Resolves also when the driver cancels. */
  share(text: string): Promise<void>;
}

export interface Photos {
  /** A JPEG of at most 300 KB with no EXIF, in base64; null when cancelled. */
  pick(from: 'camera' | 'library'): Promise<string | null>;
}
