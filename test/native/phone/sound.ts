import { EMITTER, refusal, resolving } from './parts';

export const SENTENCE_MS = 2000;
const TONE_MS = 300;

const VOICES = {
  android: [
    { id: 'en-us-x-sfg-local', language: 'en-US', quality: 400 },
    { id: 'vi-vn-x-gft-local', language: 'vi-VN', quality: 400 },
  ].map(voice => ({ ...voice, name: voice.id })),
  ios: [
    {
      id: 'compact.en-US.Samantha',
      name: 'Samantha',
      language: 'en-US',
      quality: 300,
    },
    { id: 'compact.vi-VN.Linh', name: 'Linh', language: 'vi-VN', quality: 300 },
  ],
};

export function soundModules(phone) {
  phone.voices = VOICES[phone.os];
  return {
    AudioFocus: { acquire: resolving(true), releaseAfter: jest.fn() },
    TextToSpeech: {
      ...EMITTER,
      getInitStatus: resolving('success'),
      engines: resolving([{ name: 'com.google.android.tts', default: true }]),
      setDefaultEngine: resolving(true),
      voices: async () => phone.voices,
      setDefaultVoice: jest.fn(async wanted => {
        if (!phone.voices.some(({ id }) => id === wanted))
          throw refusal('not_found');
      }),
      setDefaultRate: resolving('success'),
      // It resolves once the sentence is queued, with an id made from its text.
      speak: jest.fn(async text => {
        const utteranceId = `#${text}`;
        setTimeout(
          () => phone.emit('tts-finish', { utteranceId }),
          SENTENCE_MS,
        );
        return utteranceId;
      }),
      stop: resolving(true),
      requestInstallData: resolving('success'),
      requestInstallEngine: resolving('success'),
    },
    RNSound: {
      ...EMITTER,
      getDirectories: () => ({ MainBundlePath: '/VungLai.app' }),
      prepare: jest.fn((_file, _key, _options, loaded) =>
        setTimeout(() => loaded(null, {})),
      ),
      setVolume: jest.fn(),
      play: jest.fn((_key, ended) => setTimeout(() => ended(true), TONE_MS)),
      release: jest.fn(),
    },
  };
}
