import { Platform } from 'react-native';
import { refusal } from '../phone/parts';
import { SENTENCE_MS } from '../phone/sound';

let speech, engine, focus;
beforeEach(() => {
  ({ speech } = load('speech'));
  ({ TextToSpeech: engine, AudioFocus: focus } = phone.native);
});

function speak(text = 'Có camera', options = {}) {
  const ended = jest.fn();
  const usual = { volume: 1, rate: 1, voiceId: phone.voices[1].id };
  speech.speak(text, { ...usual, ...options }).then(ended);
  return ended;
}

test('ends with the sentence, and only then gives the music back', async () => {
  const ended = speak();
  await pass(SENTENCE_MS - 1);
  expect(focus.acquire).toHaveBeenCalled();
  expect(focus.releaseAfter).not.toHaveBeenCalled();
  expect(ended).not.toHaveBeenCalled();
  await pass(1);
  expect(ended).toHaveBeenCalled();
  expect(focus.releaseAfter).toHaveBeenCalledTimes(1);
});

test.each([
  [0.8, 0.42],
  [1, 0.5],
  [1.5, 0.56],
])(
  'passes the volume, and a rate of %d on the phone’s scale',
  async (rate, onIos) => {
    speak('Có camera', { rate, volume: 0.4 });
    await pass();
    const [[, options]] = engine.speak.mock.calls;
    expect({
      options,
      defaultRate: engine.setDefaultRate.mock.lastCall,
    }).toEqual(
      {
        ios: { options: { volume: 0.4, rate: expect.closeTo(onIos) } },
        android: {
          options: { KEY_PARAM_VOLUME: 0.4, KEY_PARAM_STREAM: 'STREAM_MUSIC' },
          defaultRate: [rate, true],
        },
      }[phone.os],
    );
  },
);

test('a stopped sentence ends at once, and its late report does not end the next', async () => {
  const first = speak('Một');
  await pass();
  speech.stop();
  await pass();
  expect(first).toHaveBeenCalled();
  expect(engine.stop).toHaveBeenCalled();
  expect(focus.releaseAfter).toHaveBeenCalled();

  const second = speak('Hai');
  await pass();
  phone.emit('tts-cancel', { utteranceId: '#Một' });
  await pass();
  expect(second).not.toHaveBeenCalled();
});

test('a sentence stopped before it begins is never spoken', async () => {
  const ended = speak();
  speech.stop();
  await pass();
  expect(ended).toHaveBeenCalled();
  expect(engine.speak).not.toHaveBeenCalled();
});

test.each([
  ['during a phone call', () => focus.acquire.mockResolvedValue(false)],
  [
    'in a voice that is gone',
    () => engine.setDefaultVoice.mockRejectedValue(refusal('not_found')),
  ],
])('says nothing %s', async (_, arrange) => {
  arrange();
  const ended = speak();
  await pass();
  expect(ended).toHaveBeenCalled();
  expect(engine.speak).not.toHaveBeenCalled();
});

test.each([
  ['refuses', () => engine.speak.mockRejectedValue(refusal('service_error'))],
  ['never reports the end', () => engine.speak.mockResolvedValue('#')],
  [
    'hangs',
    () => engine.setDefaultVoice.mockReturnValue(new Promise(() => {})),
  ],
])('ends, and gives the music back, when the engine %s', async (_, arrange) => {
  arrange();
  const ended = speak();
  await pass(10_000);
  expect(ended).toHaveBeenCalled();
  expect(focus.releaseAfter).toHaveBeenCalled();
});

test('lists only Vietnamese voices that work offline, best first, under readable names', async () => {
  const voice = (id, more) => ({
    id,
    name: id,
    language: 'vi-VN',
    quality: 300,
    ...more,
  });
  phone.voices = [
    voice('english', { language: 'en-VI' }),
    voice('online', { networkConnectionRequired: true }),
    voice('absent', { notInstalled: true }),
    voice('maker', { language: 'vie' }),
    voice('best', { quality: 500, name: 'Linh' }),
  ];
  expect(await speech.voices()).toEqual([
    { id: 'best', name: 'Linh' },
    { id: 'maker', name: 'Giọng 2' },
  ]);
});

if (Platform.OS === 'android') {
  test('ends when the engine reports an error', async () => {
    const ended = speak('Một');
    await pass();
    phone.emit('tts-error', { utteranceId: '#Một' });
    await pass();
    expect(ended).toHaveBeenCalled();
  });

  test('turns to Google’s engine when the maker’s has no Vietnamese', async () => {
    const [english, vietnamese] = phone.voices;
    phone.voices = [english];
    engine.setDefaultEngine.mockImplementation(
      async () => (phone.voices = [vietnamese]),
    );
    expect(await speech.voices()).toEqual([
      { id: vietnamese.id, name: 'Giọng 1' },
    ]);
  });

  test('reconnects to an engine whose process died, then speaks', async () => {
    const installedVoices = phone.voices;
    engine.setDefaultEngine.mockImplementation(async () => {
      phone.voices = installedVoices;
    });
    speak('Có camera');
    phone.voices = [];
    await pass();
    expect(engine.setDefaultEngine).toHaveBeenCalledTimes(1);
    expect(engine.speak).toHaveBeenCalledWith('Có camera', expect.anything());
  });

  test('tries the default engine, then Google’s, after initialization fails', async () => {
    engine.getInitStatus.mockRejectedValue(refusal('no_engine'));
    engine.engines.mockResolvedValue([
      { name: 'com.google.android.tts', default: false },
      { name: 'org.other.tts', default: false },
      { name: 'com.samsung.SMT', default: true },
    ]);
    engine.setDefaultEngine.mockRejectedValueOnce(refusal('not_found'));
    expect(await speech.voices()).toHaveLength(1);
    expect(engine.setDefaultEngine.mock.calls).toEqual([
      ['com.samsung.SMT'],
      ['com.google.android.tts'],
    ]);
  });

  test('offers the voice data, or the engine where there is none', async () => {
    await speech.installVoice();
    expect(engine.requestInstallData).toHaveBeenCalledTimes(1);

    engine.getInitStatus.mockRejectedValue(refusal('no_engine'));
    engine.engines.mockRejectedValue(refusal('no_engine'));
    expect(await speech.voices()).toEqual([]);
    await speech.installVoice();
    expect(engine.requestInstallEngine).toHaveBeenCalledTimes(1);
  });
}
