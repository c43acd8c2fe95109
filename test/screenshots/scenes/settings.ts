import type { Device, DeviceOptions } from '../../browser/support/device';
import { setDiskFull } from '../../browser/support/disk';
import type { Scene, Stage } from '../scene';

async function inSettings(stage: Stage, options?: DeviceOptions) {
  const device = await stage.openDevice(options);
  await device.button('Cài đặt').click();
  return device;
}

const scrollTo = ({ page }: Device, name: string) =>
  page
    .getByRole('heading', { name })
    .evaluate(heading => heading.scrollIntoView());

export const sections: Scene = async stage => {
  const device = await inSettings(stage, {
    settings: { etcBalanceVnd: 350_000 },
  });
  await stage.shoot(device, 'top');
  await device.page.getByRole('switch', { name: 'Biển báo' }).click();
  for (const [name, heading] of Object.entries({
    sounds: 'Âm thanh',
    voice: 'Giọng nói',
    tolls: 'Thu phí',
    background: 'Khi rời ứng dụng',
    about: 'Về Vững Lái',
  })) {
    await scrollTo(device, heading);
    await stage.shoot(device, name);
  }

  await device.button('Quyền riêng tư').click();
  await stage.shoot(device, 'privacy');
  await device.button('Quay lại').click();
  await device.button('Nguồn dữ liệu và giấy phép').click();
  await stage.shoot(device, 'licences');
};

export const vehicle: Scene = async stage => {
  const device = await inSettings(stage, {
    settings: { vehicle: 'truck_heavy', weightT: 18.5 },
  });
  await device.page.getByRole('textbox', { name: 'Chiều cao' }).fill('42');
  await device.text('Chưa lưu').waitFor();
  await stage.shoot(device, 'invalid-height');

  await device.button(/Xe tải nặng/).click();
  const other = device.page.getByRole('radio', { name: /Xe đầu kéo/ });
  await other.scrollIntoViewIfNeeded();
  await stage.shoot(device, 'vehicles');
  await other.click();
  await stage.shoot(device, 'vehicle-change');
};

export const obstacles: Scene = async stage => {
  const device = await stage.openDevice({
    permissions: { overlay: 'denied', backgroundLocation: 'denied' },
  });
  await device.page.evaluate(() =>
    window.preview.device.setState({ voice: false }),
  );
  await device.restart();
  await device.button('Cài đặt').click();
  await scrollTo(device, 'Giọng nói');
  await stage.shoot(device, 'no-voice');

  await scrollTo(device, 'Khi rời ứng dụng');
  await stage.shoot(device, 'bubble-denied');
  await device.changePermissions({
    overlay: 'unsupported',
    battery: 'unsupported',
  });
  await stage.shoot(device, 'bubble-unsupported');

  await setDiskFull(device, true);
  await device.page.getByRole('switch', { name: 'Camera' }).click();
  await device.text('Chưa lưu được').waitFor();
  await stage.shoot(device, 'unsaved');
};
