import { navigationRef } from '../../src/shared/navigation';
import { useDrive } from '../../src/store/drive/state';
import { useRoadData } from '../../src/store/roadData';
import { useOnboarding, useSettings } from '../../src/store/settings';
import { useTrip } from '../../src/store/trip';
import { clock } from '../simulator/clock';
import { advance, park, playDrive, useSimulator } from '../simulator/drive';
import { sendPush } from '../simulator/push';
import { followRoute, leaveRoute } from '../simulator/route';
import { config } from './config';
import { changePermissions } from './device/permissions';
import { answerPrompt } from './device/prompt';
import { useSoundLog } from './device/sound';
import { useDevice, useDisplay } from './device/state';
import { openMaps } from './map/MapView';
import { shareIntoApp } from './services';

/** `window.preview`: what tests, screenshots and the browser's console can reach. */
export const controls = {
  advance,
  park,
  playDrive,
  followRoute,
  leaveRoute,
  sendPush,
  shareIntoApp,
  changePermissions,
  answerPrompt,
  openMaps,
  clock,
  config,
  simulator: useSimulator,
  device: useDevice,
  display: useDisplay,
  soundLog: useSoundLog,
  app: {
    navigation: navigationRef,
    onboarding: useOnboarding,
    settings: useSettings,
    roadData: useRoadData,
    drive: useDrive,
    trip: useTrip,
  },
};

declare global {
  interface Window {
    preview: typeof controls;
  }
}
