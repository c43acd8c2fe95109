import { test as base, expect } from '@playwright/test';
import { Device, type DeviceOptions } from './support/device';

interface Fixtures {
  /** Each call gives another phone. The test fails if the app throws on any of them. */
  openDevice(options?: DeviceOptions): Promise<Device>;
  /** A car, onboarded with every permission, parked at the city hall. */
  device: Device;
}

export const test = base.extend<Fixtures>({
  async openDevice({ browser }, provide) {
    const devices: Device[] = [];
    await provide(async options => {
      const device = await Device.open(
        browser,
        process.env.PREVIEW_URL!,
        options,
      );
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.context().close()));
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  },
  device: async ({ openDevice }, provide) => provide(await openDevice()),
});

export { expect, type Device };
