import { DevSettings } from 'react-native';
import { DRIVES } from '../sample/drives';
import { park, playDrive, useSimulator } from '../simulator/drive';
import { sendPush, TEST_PUSHES } from '../simulator/push';
import { followRoute, leaveRoute } from '../simulator/route';

const SPEED_STEP_KMH = 10;

const changeSpeed = (byKmh: number) =>
  useSimulator.setState(({ speedKmh }) => ({
    speedKmh: Math.max(speedKmh + byKmh, 0),
  }));

const CONTROLS = {
  'Follow the route': followRoute,
  'Miss the next turn': leaveRoute,
  'Speed up': () => changeSpeed(SPEED_STEP_KMH),
  'Slow down': () => changeSpeed(-SPEED_STEP_KMH),
  'Lose or regain GPS': () =>
    useSimulator.setState(({ gps }) => ({ gps: !gps })),
  Park: () => park(useSimulator.getState().moment),
};

/** Puts the simulator's controls in React Native's developer menu. */
export function addSimulatorMenu(): void {
  for (const [title, action] of Object.entries(CONTROLS)) {
    DevSettings.addMenuItem(title, action);
  }
  for (const drive of Object.values(DRIVES)) {
    DevSettings.addMenuItem(`Drive: ${drive.title}`, () => playDrive(drive));
  }
  for (const [title, message] of Object.entries(TEST_PUSHES)) {
    DevSettings.addMenuItem(`Push: ${title}`, () => sendPush(message));
  }
}
