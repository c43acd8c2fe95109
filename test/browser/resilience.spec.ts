import { expect, test } from './fixtures';

const CAMERA_SENTENCE = 'Phía trước sáu trăm mét có camera phạt nguội.';

test('offline, even after a restart, alerts come from saved data', async ({
  device,
}) => {
  await device.setOnline(false);
  await device.restart();
  const banner = device.text('Ngoại tuyến – cảnh báo từ dữ liệu đã lưu');
  await expect(banner).toBeVisible();

  await device.button('Lái xe').click();
  await device.startDrive('camera');
  await device.advance(12);
  await expect(device.text('Điện Biên Phủ')).toBeVisible();
  expect(await device.sentences()).toContain(CAMERA_SENTENCE);

  await device.setOnline(true);
  await expect(banner).toBeHidden();
});

test('with no cache and no network it says so, and recovers by itself', async ({
  openDevice,
}) => {
  const device = await openDevice({ online: false });
  const banner = device.text('Không có dữ liệu đường bộ');
  await expect(banner).toBeVisible();

  await device.setOnline(true);
  await expect(banner).toBeHidden();
  await device.startDrive('camera');
  await device.advance(12);
  expect(await device.sentences()).toContain(CAMERA_SENTENCE);
});

test('with location denied it shows the whole country and leads to settings', async ({
  openDevice,
}) => {
  const device = await openDevice({ permissions: { location: 'denied' } });
  const banner = device.text('Chưa có quyền vị trí');
  await expect(banner).toBeVisible();
  await expect(device.button(/Hoàng Sa/)).toBeInViewport();
  await expect(device.button(/Trường Sa/)).toBeInViewport();

  await device.button('Mở cài đặt máy').click();
  await device.answer('Allow');
  await expect(banner).toBeHidden();
  await expect(device.page.getByTestId('speed')).toHaveAccessibleName(
    'Đang chạy 0 km/h',
  );
  await expect(device.button(/Hoàng Sa/)).not.toBeInViewport();
});

test('lost GPS is shown, and spoken once', async ({ device }) => {
  await device.startDrive('quietStreet');
  await device.advance(5);
  await device.setGps(false);
  await device.advance(60);
  await expect(device.text('Mất tín hiệu GPS')).toBeVisible();
  const sentences = await device.sentences();
  expect(
    sentences.filter(text => text.startsWith('Mất tín hiệu')),
  ).toHaveLength(1);

  await device.setGps(true);
  await device.advance(2);
  await expect(device.text('Mất tín hiệu GPS')).toBeHidden();
});

test('with no Vietnamese voice, tones still play and it offers one', async ({
  device,
}) => {
  await device.page.evaluate(() =>
    window.preview.device.setState({ voice: false }),
  );
  await device.restart();
  await device.drive('camera');
  expect(await device.heard()).toContainEqual(
    expect.objectContaining({ text: 'camera' }),
  );
  expect(await device.sentences()).toEqual([]);

  await device.button('Cài giọng tiếng Việt').click();
  await device.answer('Install');
  await expect(device.text('Máy chưa có giọng tiếng Việt')).toBeHidden();
  await device.startDrive('camera');
  await device.advance(12);
  expect(await device.sentences()).toContain(CAMERA_SENTENCE);
});

test('a screen that crashes does not stop the alerts', async ({ device }) => {
  const breakMap = (mapBroken: boolean) =>
    device.page.evaluate(it => window.preview.display.setState(it), {
      mapBroken,
    });
  await device.startDrive('camera');
  await breakMap(true);
  await expect(device.text('Màn hình gặp sự cố')).toBeVisible();
  await device.advance(12);
  expect(await device.sentences()).toContain(CAMERA_SENTENCE);

  await breakMap(false);
  await device.button('Mở lại bản đồ').click();
  await expect(device.page.getByTestId('alert-card')).toContainText('Camera');
});
