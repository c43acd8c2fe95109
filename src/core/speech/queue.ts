import type { DriveState } from '../alerts/types';
import type { Settings } from '../settings/settings';
import { PRIORITIES, type Prompt, type Sound, type SoundGroup } from './prompt';

export interface Utterance extends Sound {
  group: SoundGroup;
  /** 0 to 1. */
  volume: number;
}

type Levels = Pick<Settings, 'volumes' | 'enabled'>;

export const volumeOf = (group: SoundGroup, levels: Levels): number =>
  levels.enabled[group] ? levels.volumes[group] / 100 : 0;

const rankOf = (prompt: Prompt) => PRIORITIES.indexOf(prompt.priority);

/** While one of these waits, whatever goes before it keeps it short. */
const cannotWait = (prompt: Prompt) =>
  rankOf(prompt) <= PRIORITIES.indexOf('imminent_turn');

/** The one line of things to be heard. It plays nothing: a player takes the next when it is free. */
export class SpeechQueue {
  private waiting: Prompt[] = [];

  add(prompt: Prompt): void {
    const others = this.waiting.filter(other => other.key !== prompt.key);
    this.waiting = [
      ...others.filter(other => rankOf(other) <= rankOf(prompt)),
      prompt,
      ...others.filter(other => rankOf(other) > rankOf(prompt)),
    ];
  }

  take(state: DriveState, levels: Levels): Utterance | null {
    this.waiting = this.waiting.filter(
      ({ group }) => volumeOf(group, levels) > 0,
    );
    for (let next = this.waiting.shift(); next; next = this.waiting.shift()) {
      const { group } = next;
      const sound = next.sound(state, this.waiting.some(cannotWait));
      if (sound) return { ...sound, group, volume: volumeOf(group, levels) };
    }
    return null;
  }

  clear(): void {
    this.waiting = [];
  }
}
