import pTimeout from 'p-timeout';
import Sound from 'react-native-sound';
import { TONE_MS, type Tone } from '../core/speech/prompt';
import type { Tones } from '../shared/services/device';
import { withAudioFocus } from './audioFocus';

/** A tone that a call or an unplugged headset pauses never reports its end. */
const GRACE_MS = 1500;

/** Each play loads its own player: iOS replays one that is kept when a call ends. */
function playOnce(tone: Tone, volume: number): Promise<unknown> {
  let sound: Sound;
  const ended = new Promise((resolve, reject) => {
    sound = new Sound(`${tone}.wav`, Sound.MAIN_BUNDLE, error =>
      error ? reject(error) : sound.setVolume(volume).play(resolve),
    );
  });
  const release = () => sound.release();
  // Released on both paths, as one that loads after the deadline still plays.
  return pTimeout(ended.then(release), {
    milliseconds: TONE_MS[tone] + GRACE_MS,
    fallback: release,
  });
}

export const tones: Tones = {
  play: (tone, volume) => withAudioFocus(() => playOnce(tone, volume)),
};
