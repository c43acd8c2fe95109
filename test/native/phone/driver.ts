import { travel } from '../../../src/core/geo/point';
import { CAMERA, handleRequest } from './server';

const SPEED_MPS = 10;

/** Configures `phone` as an onboarded installation with all location permissions. */
export function setUpDriver(phone): void {
  phone.server.mockImplementation(handleRequest);
  phone.permissions = {
    ACCESS_FINE_LOCATION: 'granted',
    ACCESS_BACKGROUND_LOCATION: 'granted',
    LOCATION_WHEN_IN_USE: 'granted',
    LOCATION_ALWAYS: 'granted',
  };
  phone.databases.vunglai.set(
    'onboarding',
    JSON.stringify({ state: { done: true }, version: 1 }),
  );
}

/** Sends one fix a second, northbound from `fromM` to `toM` metres before CAMERA. */
export async function approachCamera(phone, fromM: number, toM: number) {
  for (let distanceM = fromM; distanceM >= toM; distanceM -= SPEED_MPS) {
    const { lat, lon } = travel(CAMERA, distanceM, 180);
    phone.sendPosition({
      latitude: lat,
      longitude: lon,
      accuracy: 5,
      speed: SPEED_MPS,
      heading: 0,
    });
    await jest.advanceTimersByTimeAsync(1000);
  }
}

export const getSpokenTexts = (phone): string[] =>
  phone.native.TextToSpeech.speak.mock.calls.map(([text]) => text);
