import type { Device } from './device';

export const searchBox = (device: Device) =>
  device.page.getByRole('textbox', { name: 'Tìm địa điểm' });

export async function search(device: Device, text: string) {
  await device.button('Bạn muốn đi đâu?').click();
  await searchBox(device).fill(text);
  await searchBox(device).press('Enter');
}

export async function openPlace(device: Device, text: string, name: string) {
  await search(device, text);
  await device
    .button(new RegExp(`^${name}`))
    .first()
    .click();
}

export const routeCards = (device: Device) => device.page.getByRole('radio');

export async function compareRoutes(
  device: Device,
  text: string,
  name: string,
) {
  await openPlace(device, text, name);
  await device.button('Chỉ đường').click();
  await routeCards(device).first().waitFor();
}

export async function setOff(device: Device, speedKmh?: number) {
  await device.button('Bắt đầu').click();
  await device.button('Kết thúc dẫn đường').waitFor();
  await device.followRoute(speedKmh);
}

/** Drives on until a sentence with these words has been said. */
export async function driveUntil(device: Device, words: string) {
  await device.page.evaluate(awaited => {
    const { advance, soundLog } = window.preview;
    const before = new Set(soundLog.getState().heard);
    return advance(3600, () =>
      soundLog
        .getState()
        .heard.some(
          sound => !before.has(sound) && sound.text.includes(awaited),
        ),
    );
  }, words);
}
