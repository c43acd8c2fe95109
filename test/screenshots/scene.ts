import type { Device, DeviceOptions } from '../browser/support/device';

export interface Stage {
  /** A phone of the size that is being photographed. */
  openDevice(options?: DeviceOptions): Promise<Device>;
  /** Saves `<file>-<name>-<size>.png`. Driving views ask for a second one in landscape. */
  shoot(
    device: Device,
    name: string,
    options?: { landscape: true },
  ): Promise<void>;
}

/** Every export of a file in scenes/ is one of these, and runs once for each size. */
export type Scene = (stage: Stage) => Promise<void>;
