import {
  WAITING_FOR_GPS,
  type EngineOutput,
} from '../../src/core/alerts/types';
import type { Settings } from '../../src/core/settings/settings';
import { Announcer } from '../../src/core/speech/announcer';
import { TONE_MS } from '../../src/core/speech/prompt';
import { SpeechQueue, type Utterance } from '../../src/core/speech/queue';
import { alertSentence } from '../../src/i18n/speech/alertSentence';

/** An unhurried voice says about 4.5 syllables a second, and Vietnamese writes each as a word. */
const SYLLABLE_MS = 220;

export interface Heard extends Utterance {
  startMs: number;
  durationMs: number;
  limitKmh: number | null;
}

/** Plays the app's speech queue against a track's own time, each sentence taking as long as it would. */
export class Narrator {
  private readonly queue = new SpeechQueue();
  private readonly announcer: Announcer;
  private state = WAITING_FOR_GPS;
  private freeAtMs = 0;

  constructor(private readonly settings: Settings) {
    this.announcer = new Announcer(message => alertSentence(message, settings));
  }

  add(output: EngineOutput, timeMs: number): void {
    this.state = output.state;
    this.freeAtMs = Math.max(this.freeAtMs, timeMs);
    this.announcer.promptsFor(output).forEach(prompt => this.queue.add(prompt));
  }

  *heardBefore(timeMs: number): Generator<Heard> {
    while (this.freeAtMs < timeMs) {
      const next = this.queue.take(this.state, this.settings);
      if (!next) return;
      const syllables = next.text?.split(' ').length ?? 0;
      const durationMs =
        (next.tone ? TONE_MS[next.tone] : 0) +
        (syllables * SYLLABLE_MS) / this.settings.speechRate;
      const limitKmh = this.state.limit?.kmh ?? null;
      yield { ...next, startMs: this.freeAtMs, durationMs, limitKmh };
      this.freeAtMs += durationMs;
    }
  }
}
