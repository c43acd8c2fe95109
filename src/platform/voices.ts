import { Linking, Platform } from 'react-native';
import Tts from 'react-native-tts';
import { t } from '../i18n';
import type { Voice } from '../shared/services/device';

/** It has Vietnamese, which many makers' own engines lack. */
const GOOGLE_ENGINE = 'com.google.android.tts';
/** Some engines give the three-letter code. */
const VIETNAMESE = /^vie?\b/;

async function offlineVoices(): Promise<Voice[]> {
  return (await Tts.voices())
    .filter(
      voice =>
        VIETNAMESE.test(voice.language) &&
        !voice.notInstalled &&
        !voice.networkConnectionRequired,
    )
    .sort((a, b) => b.quality - a.quality || (a.id < b.id ? -1 : 1))
    .map(({ id, name }, index, all) => {
      // Android's names are codes, and iOS gives one name to each quality of a voice.
      const telling =
        name !== id && all.filter(other => other.name === name).length === 1;
      return {
        id,
        name: telling ? name : t('phone.voice', { number: index + 1 }),
      };
    });
}

const hasGoogleEngine = () =>
  Tts.engines().then(
    engines => engines.some(({ name }) => name === GOOGLE_ENGINE),
    () => false,
  );

/** The default engine, then Google's, where installed. Empty on iOS. */
async function listCandidateEngines(): Promise<string[]> {
  return (await Tts.engines())
    .filter(engine => engine.default || engine.name === GOOGLE_ENGINE)
    .sort((a, b) => Number(b.default) - Number(a.default))
    .map(({ name }) => name);
}

/**
 * If the current engine lists no voice, connects to each candidate until one does.
 * An Android engine whose process was killed or updated lists none until then.
 */
export async function loadVoices(): Promise<Voice[]> {
  const currentVoices = await Tts.getInitStatus()
    .then(offlineVoices)
    .catch(() => []);
  if (currentVoices.length > 0) return currentVoices;

  for (const engine of await listCandidateEngines().catch(() => [])) {
    const engineVoices = await Tts.setDefaultEngine(engine)
      .then(offlineVoices)
      .catch(() => []);
    if (engineVoices.length > 0) return engineVoices;
  }
  return [];
}

export async function installVoice(): Promise<void> {
  // iOS has no public link to its page of voices.
  if (Platform.OS === 'ios') return Linking.openSettings();
  const opened = (await hasGoogleEngine())
    ? Tts.requestInstallData()
    : Tts.requestInstallEngine();
  await opened.catch(() =>
    Linking.sendIntent('com.android.settings.TTS_SETTINGS'),
  );
}
