import type { DriveName } from '../../../dev/sample/drives';
import type { Settings } from '../../../src/core/settings/settings';
import type { Scene, Stage } from '../scene';

async function driving(
  stage: Stage,
  drive: DriveName,
  seconds: number,
  settings: Partial<Settings> = {},
) {
  const device = await stage.openDevice({ settings });
  await device.button('Lái xe').click();
  await device.startDrive(drive);
  await device.advance(seconds);
  return device;
}

const still =
  (
    name: string,
    drive: DriveName,
    seconds: number,
    settings?: Partial<Settings>,
  ): Scene =>
  async stage =>
    stage.shoot(await driving(stage, drive, seconds, settings), name, {
      landscape: true,
    });

export const camera = still('camera', 'camera', 26);
export const speeding = still('speeding', 'speeding', 22);
export const turnBan = still('turn-ban', 'turnBan', 28);
export const satellite = still('satellite', 'city', 50, {
  mapLayer: 'satellite',
});
export const lowerLimit = still('lower-limit', 'town', 22);
export const estimatedLimit = still('estimated-limit', 'streetGrid', 35);
export const toll = still('toll', 'toll', 36, { etcBalanceVnd: 10_000 });
export const truckAtNight = still('low-bridge-night', 'lowBridge', 32, {
  vehicle: 'truck_heavy',
  mapTheme: 'night',
});

export const offlineAndLost: Scene = async stage => {
  const device = await driving(stage, 'city', 30);
  await device.setOnline(false);
  await device.advance(2);
  await stage.shoot(device, 'offline', { landscape: true });

  await device.setGps(false);
  await device.advance(6);
  await stage.shoot(device, 'gps-coasting', { landscape: true });

  await device.setOnline(true);
  await device.advance(60);
  await stage.shoot(device, 'gps-lost', { landscape: true });
};

export const withoutDrive: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ settings: { vehicle: 'motorbike' } });
  await device.startDrive('city');
  await device.advance(40);
  await shoot(device, 'map-only', { landscape: true });
};
