import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import type { Speech, SpeechOptions } from '../shared/services/device';
import { withAudioFocus } from './audioFocus';
import { installVoice, loadVoices } from './voices';

/** iOS rates run from 0 to 1 around a normal of 0.5, and the upper half is steeper. */
const IOS_RATE = { normal: 0.5, slower: 0.4, faster: 0.12 };

/** An engine that dies reports nothing. This is about twice what the slowest rate needs. */
const DEADLINE = { baseMs: 4000, perCharacterMs: 150 };

const END_EVENTS = ['tts-finish', 'tts-cancel'].concat(
  Platform.OS === 'android' ? 'tts-error' : [],
);

function iosRate(multiple: number): number {
  const slope = multiple < 1 ? IOS_RATE.slower : IOS_RATE.faster;
  return IOS_RATE.normal + (multiple - 1) * slope;
}

/** Rejects if `voiceId` is not installed, where `speak` would use another language's voice. */
async function selectVoice(voiceId: string): Promise<void> {
  try {
    await Tts.setDefaultVoice(voiceId);
  } catch {
    // A disconnected engine also rejects with `not_found`. `loadVoices` reconnects it.
    await loadVoices();
    await Tts.setDefaultVoice(voiceId);
  }
}

async function prepare({ volume, rate, voiceId }: SpeechOptions) {
  await selectVoice(voiceId);
  if (Platform.OS === 'ios') return { volume, rate: iosRate(rate) };
  // Without `true`, the library takes 1 for three times the normal rate.
  await Tts.setDefaultRate(rate, true);
  return {
    androidParams: {
      KEY_PARAM_VOLUME: volume,
      KEY_PARAM_STREAM: 'STREAM_MUSIC',
    },
  } as const;
}

interface Sentence {
  /** The engine's id for it, once it has been handed over. */
  id?: Promise<string | number>;
  end?(): void;
}
let current: Sentence | null = null;

// A stopped sentence can report its end after the next one has begun.
END_EVENTS.forEach(name =>
  Tts.addListener(name, async ({ utteranceId }: TtsEvent) => {
    const sentence = current;
    if (utteranceId === (await sentence?.id)) sentence?.end?.();
  }),
);

function stop(): void {
  current?.end?.();
  current = null;
  // It rejects only where there is no engine, and so nothing to stop.
  Tts.stop(false).catch(() => {});
}

async function utter(sentence: Sentence, text: string, options: SpeechOptions) {
  const prepared = await prepare(options);
  if (current !== sentence) return;
  const ended = new Promise<void>(resolve => (sentence.end = resolve));
  sentence.id = Tts.speak(text, prepared);
  await Promise.all([sentence.id, ended]);
}

function speak(text: string, options: SpeechOptions): Promise<void> {
  const sentence: Sentence = {};
  current = sentence;
  return withAudioFocus(async inCall => {
    if (inCall) return;
    await pTimeout(utter(sentence, text, options), {
      milliseconds: DEADLINE.baseMs + DEADLINE.perCharacterMs * text.length,
      fallback: stop,
    });
  });
}

export const speech: Speech = { voices: loadVoices, speak, stop, installVoice };
