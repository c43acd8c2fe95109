import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { TONE_MS } from '../../../src/core/speech/prompt';

async function play() {
  const ended = jest.fn();
  load('tones').tones.play('camera_near', 0.3).then(ended);
  await pass(3000);
  return ended;
}

test('plays the bundled file at its volume with the music down, then lets both go', async () => {
  const { RNSound: player, AudioFocus: focus } = phone.native;
  expect(await play()).toHaveBeenCalled();
  expect(player.prepare.mock.lastCall[0]).toBe(
    { android: 'camera_near', ios: '/VungLai.app/camera_near.wav' }[phone.os],
  );
  expect(player.setVolume.mock.lastCall[1]).toBe(0.3);
  const steps = [
    focus.acquire,
    player.prepare,
    player.setVolume,
    player.play,
    player.release,
    focus.releaseAfter,
  ].flatMap(step => step.mock.invocationCallOrder);
  expect(steps).toHaveLength(6);
  expect(steps).toEqual([...steps].sort((a, b) => a - b));
});

test('still plays during a phone call', async () => {
  phone.native.AudioFocus.acquire.mockResolvedValue(false);
  await play();
  expect(phone.native.RNSound.play).toHaveBeenCalled();
});

test('a tone that is interrupted ends, and is released so that it cannot replay', async () => {
  phone.native.RNSound.play.mockImplementation();
  expect(await play()).toHaveBeenCalled();
  expect(phone.native.RNSound.release).toHaveBeenCalled();
});

test('a tone that cannot load ends', async () => {
  phone.native.RNSound.prepare.mockImplementation((...call) =>
    setTimeout(() => call.at(-1)({ message: 'resource not found' })),
  );
  expect(await play()).toHaveBeenCalled();
  expect(phone.native.AudioFocus.releaseAfter).toHaveBeenCalled();
});

test.each(Object.entries(TONE_MS))(
  '%s lasts the %d ms that the queue allows it',
  (tone, ms) => {
    const file = new WaveFile(
      readFileSync(`src/shared/assets/tones/${tone}.wav`),
    );
    expect((1000 * file.getSamples().length) / file.fmt.sampleRate).toBe(ms);
  },
);
