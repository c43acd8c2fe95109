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

export async function voices(): Promise<Voice[]> {
  try {
    await Tts.getInitStatus();
    const found = await offlineVoices();
    if (found.length > 0 || !(await hasGoogleEngine())) return found;
    await Tts.setDefaultEngine(GOOGLE_ENGINE);
    return await offlineVoices();
  } catch {
    // The phone has no speech engine.
    return [];
  }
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
