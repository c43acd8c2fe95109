import { create } from 'zustand';
import type { LatLon } from '../../../src/core/geo/point';
import type { Tone } from '../../../src/core/speech/prompt';
import type { Speech, Tones } from '../../../src/shared/services/device';
import { clock } from '../../simulator/clock';
import { useSimulator } from '../../simulator/drive';
import { takingRealTime } from '../../simulator/pace';
import { ask } from './prompt';
import { awayFromApp, useDevice } from './state';

export interface Heard {
  timeMs: number;
  at: LatLon;
  kind: 'tone' | 'speech';
  /** The tone's name, or the sentence. */
  text: string;
  /** 0 to 1. */
  volume: number;
}

/** Hours of driving. */
const LOG_LENGTH = 500;

export const useSoundLog = create<{ heard: Heard[] }>(() => ({ heard: [] }));

/** Logs a sound, and plays it if the phone is not muted. */
async function sound(
  entry: Omit<Heard, 'timeMs' | 'at'>,
  play: (done: () => void) => void,
): Promise<void> {
  const when = { timeMs: clock.now(), at: useSimulator.getState().moment };
  useSoundLog.setState(({ heard }) => ({
    heard: [...heard, { ...entry, ...when }].slice(-LOG_LENGTH),
  }));
  if (useDevice.getState().aloud) await takingRealTime(new Promise<void>(play));
}

const toneUrl = (tone: Tone) =>
  new URL(`../../../src/shared/assets/tones/${tone}.wav`, import.meta.url).href;

export const tones: Tones = {
  play: (tone, volume) =>
    sound({ kind: 'tone', text: tone, volume }, done => {
      const audio = new Audio(toneUrl(tone));
      audio.volume = volume;
      audio.onended = audio.onerror = () => done();
      audio.play().catch(done);
    }),
};

/** Most desktop browsers have no Vietnamese voice. These let the app speak into the log. */
const SILENT_VOICES = [
  { id: 'silent-1', name: 'Giọng thử 1' },
  { id: 'silent-2', name: 'Giọng thử 2' },
];

const vietnameseVoices = () => ({
  voices: speechSynthesis.getVoices().filter(({ lang }) => /^vi\b/.test(lang)),
});

export const useBrowserVoices = create(vietnameseVoices);
speechSynthesis.onvoiceschanged = () =>
  useBrowserVoices.setState(vietnameseVoices);

export const speech: Speech = {
  async voices() {
    if (!useDevice.getState().voice) return [];
    const { voices } = useBrowserVoices.getState();
    if (voices.length === 0) return SILENT_VOICES;
    return voices.map(({ voiceURI, name }) => ({ id: voiceURI, name }));
  },

  speak: (text, { volume, rate, voiceId }) =>
    sound({ kind: 'speech', text, volume }, done => {
      // The browser's voices may have arrived after the app asked for them.
      const { voices } = useBrowserVoices.getState();
      const voice = voices.find(each => each.voiceURI === voiceId) ?? voices[0];
      if (!voice) return done();
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, { voice, lang: voice.lang, volume, rate });
      utterance.onend = utterance.onerror = () => done();
      speechSynthesis.speak(utterance);
    }),

  stop: () => speechSynthesis.cancel(),

  async installVoice() {
    const voice = await ask('System settings: Vietnamese voice', {
      Install: true,
      Cancel: false,
    });
    awayFromApp(() => useDevice.setState({ voice }));
  },
};
