import { create } from 'zustand';
import type { Prompt, SoundGroup } from '../../core/speech/prompt';
import { SpeechQueue, type Utterance } from '../../core/speech/queue';
import { t } from '../../i18n';
import { services } from '../../shared/services';
import type { Voice } from '../../shared/services/device';
import { useSettings } from '../settings';
import { useDrive } from './state';

/** The phone's Vietnamese voices; null until it has answered. */
export const useVoices = create<{ voices: Voice[] | null }>(() => ({
  voices: null,
}));

const queue = new SpeechQueue();
let playing = false;

async function play({ tone, text, volume }: Utterance): Promise<void> {
  if (tone) await services().tones.play(tone, volume);
  const { voiceId, speechRate: rate } = useSettings.getState();
  const voices = useVoices.getState().voices ?? [];
  // A voice that was synced from another phone may be missing on this one.
  const voice = voices.find(({ id }) => id === voiceId) ?? voices[0];
  if (text && voice) {
    await services().speech.speak(text, { volume, rate, voiceId: voice.id });
  }
}

async function playWaiting(): Promise<void> {
  const take = () =>
    queue.take(useDrive.getState().state, useSettings.getState());
  playing = true;
  try {
    // Lets the alerts and the directions of one fix all arrive, so that the most urgent goes first.
    await Promise.resolve();
    for (let next = take(); next; next = take()) await play(next);
  } finally {
    playing = false;
  }
}

export function say(prompt: Prompt): void {
  queue.add(prompt);
  if (!playing) void playWaiting();
}

export function silence(): void {
  queue.clear();
  if (playing) services().speech.stop();
}

export function previewSound(group: SoundGroup): void {
  // Trying voices one after another should not wait, but a real alert is never cut off.
  if (!useDrive.getState().underWay) silence();
  say({
    key: 'preview',
    group,
    priority: 'other',
    sound: () => ({
      tone: group === 'nav' ? 'turn' : group,
      text: t(`speech.example.${group}`),
    }),
  });
}

/** Looks again on each return to the app: the driver may have gone to install a voice. */
export function startVoice(): void {
  const { speech, foreground } = services();
  const refresh = async () =>
    useVoices.setState({ voices: await speech.voices() });
  foreground.subscribe(visible => visible && refresh());
  void refresh();
}
