import { searchBox } from '../../browser/support/trips';
import type { Scene } from '../scene';

export const search: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice();
  const type = async (text: string, awaited: string, name: string) => {
    await searchBox(device).fill(text);
    await device.text(awaited).first().waitFor();
    await shoot(device, name);
  };
  await device.button('Bạn muốn đi đâu?').click();
  await shoot(device, 'empty');
  await type('abc://x', 'Không đọc được', 'unreadable');
  await type('106.7009,10.7769', 'bị đảo', 'swapped');
  await type('xyzxyz', 'Không tìm thấy', 'nothing');
  await type('cho', 'Chợ Bến Thành', 'results');

  await device.button(/^Chợ Bến Thành/).click();
  await device.page.getByRole('checkbox', { name: 'Nơi làm việc' }).click();
  await shoot(device, 'place');
  await device.button('Quay lại').click();
  await type('', 'Tìm gần đây', 'history');
  await device.setOnline(false);
  await type('vung tau', 'Chưa tìm được', 'offline');

  await device.share('https://www.google.com/maps/@10.7798,106.699,17z');
  await device.text('Vị trí gần đúng').waitFor();
  await shoot(device, 'place-approximate');
};
