import { expect, test, type Device } from './fixtures';
import { setDiskFull } from './support/disk';

const saved = ({ page }: Device) =>
  page.evaluate(() => window.preview.app.settings.getState());

const control = (
  { page }: Device,
  role: 'textbox' | 'switch' | 'slider' | 'radio',
  name: string,
) => page.getByRole(role, { name });

async function slide(device: Device, name: string, share: number) {
  const slider = control(device, 'slider', name);
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({
    position: { x: 1 + share * (width - 2), y: height / 2 },
  });
}

test('numbers typed the Vietnamese way outlast a restart', async ({
  device,
}) => {
  await device.button('Cài đặt').click();
  await control(device, 'textbox', 'Chiều cao').pressSequentially('3,5');
  await control(device, 'textbox', 'Số dư ETC').pressSequentially('35.000');
  await device.restart();

  expect(await saved(device)).toMatchObject({
    heightM: 3.5,
    etcBalanceVnd: 35_000,
  });
});

test('a height that cannot be right is refused beside its field, and the old one holds', async ({
  openDevice,
}) => {
  const device = await openDevice({ settings: { heightM: 2.1 } });
  await device.button('Cài đặt').click();
  const height = control(device, 'textbox', 'Chiều cao');
  await height.clear();
  await height.pressSequentially('35');

  await expect(device.text('Nhập số từ 0,5 đến 6')).toBeVisible();
  expect((await saved(device)).heightM).toBe(2.1);

  await height.clear();
  expect((await saved(device)).heightM).toBeNull();
});

test('each sound group previews at its own volume, and the sliders reach their ends', async ({
  device,
}) => {
  await device.button('Cài đặt').click();
  await slide(device, 'Âm lượng: Camera', 0.5);
  for (const group of ['Quá tốc độ', 'Camera', 'Biển báo', 'Chỉ đường']) {
    await device.button(`Nghe thử: ${group}`).click();
    await device.advance(8);
  }
  const spoken = (await device.heard()).filter(({ kind }) => kind === 'speech');
  expect(spoken.map(({ volume }) => volume)).toEqual([1, 0.5, 0.8, 0.8]);

  await slide(device, 'Báo trước khi còn', 1);
  await slide(device, 'Tốc độ đọc', 0);
  expect(await saved(device)).toMatchObject({
    cameraWarnM: 1500,
    speechRate: 0.8,
  });
});

test('satellite outlasts a restart, and is used on other map screens', async ({
  device,
}) => {
  const map = device.page.getByTestId('map').filter({ visible: true });
  await device.button('Lớp bản đồ').click();
  await control(device, 'switch', 'Ảnh vệ tinh').click();
  await device.restart();
  await expect(map).toHaveAttribute('data-layer', 'satellite');

  await device.share('10.7769,106.7009');
  await expect(device.button('Lái xe')).toBeHidden();
  await expect(map).toHaveAttribute('data-layer', 'satellite');
});

test('the bubble switch is disabled, with the reason, until its permission is given', async ({
  openDevice,
}) => {
  const device = await openDevice({ permissions: { overlay: 'denied' } });
  const bubble = control(device, 'switch', 'Bong bóng nổi');
  await device.button('Cài đặt').click();
  await expect(bubble).toBeDisabled();
  await expect(
    device.text('Cần quyền hiển thị trên ứng dụng khác'),
  ).toBeVisible();

  await device.button('Cho phép hiển thị').click();
  await device.answer('Allow');
  await expect(bubble).toBeChecked();

  await device.changePermissions({ overlay: 'unsupported' });
  await expect(bubble).toBeDisabled();
  await expect(bubble).not.toBeChecked();
  await expect(device.button('Cho phép hiển thị')).toBeHidden();
});

test('a failed save is shown, and a retry loses nothing', async ({
  device,
}) => {
  await device.button('Cài đặt').click();
  await setDiskFull(device, true);
  await control(device, 'switch', 'Biển báo').click();
  await expect(device.text('Chưa lưu được thay đổi')).toBeVisible();

  await setDiskFull(device, false);
  await device.button('Thử lại').click();
  await expect(device.text('Chưa lưu được thay đổi')).toBeHidden();
  await device.restart();
  expect((await saved(device)).enabled.sign).toBe(false);
});
