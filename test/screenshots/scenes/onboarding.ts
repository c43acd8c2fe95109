import type { Scene } from '../scene';

export const firstLaunch: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ onboarded: false });
  await device.button('Bắt đầu').waitFor();
  await shoot(device, 'welcome');

  await device.button('Bắt đầu').click();
  await device.page.getByRole('radio', { name: /Ô tô con/ }).click();
  await shoot(device, 'vehicle');

  await device.button('Tiếp tục').click();
  await shoot(device, 'location');

  await device.button('Cho phép vị trí').click();
  await device.answer('Allow');
  await device.button('Vào bản đồ').waitFor();
  await shoot(device, 'background');
};
