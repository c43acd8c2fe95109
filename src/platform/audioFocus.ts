import AudioFocus from './specs/NativeAudioFocus';

/** Keeps music down between a tone and its sentence. Timed natively: JavaScript's timers stop with a drive. */
const LINGER_MS = 500;

/** Runs a sound with other apps turned down. One that fails must not hold up the next, so this never rejects. */
export async function withAudioFocus(
  sound: (inCall: boolean) => Promise<unknown>,
): Promise<void> {
  try {
    await sound(!(await AudioFocus.acquire()));
  } catch (error) {
    console.warn('A sound failed', error);
  } finally {
    AudioFocus.releaseAfter(LINGER_MS);
  }
}
