import { t } from '../../src/i18n';
import { expect, test, type Device } from './fixtures';

const CAMERA = expect.stringContaining('camera phạt nguội');

async function approachCameraUnseen(device: Device) {
  await device.button('Lái xe').click();
  await device.startDrive('camera');
  await device.setForeground(false);
  await device.advance(12);
}

test('behind another app the drive goes on, in the bubble and the notification', async ({
  openDevice,
}) => {
  const device = await openDevice({ settings: { bubbleOn: true } });
  const bubble = device.page.getByTestId('bubble');
  const notification = device.page.getByTestId('notification');

  await approachCameraUnseen(device);
  expect(await device.sentences()).toContainEqual(CAMERA);
  await expect(bubble).toHaveText(/^60 60 Camera phạt nguội/);
  await expect(notification).toContainText('Camera phạt nguội');

  await bubble.click();
  await expect(bubble).toBeHidden();
  await expect(device.button('Kết thúc')).toBeVisible();

  await device.setForeground(false);
  await device.button('Stop').click();
  await expect(bubble).toBeHidden();
  await expect(notification).toBeHidden();
  const heard = await device.heard();
  await device.finishDrive();
  expect(await device.heard()).toEqual(heard);
});

test('with background location denied, alerts run only while the app is open', async ({
  openDevice,
}) => {
  const device = await openDevice({
    permissions: { backgroundLocation: 'denied' },
  });
  await approachCameraUnseen(device);
  expect(await device.sentences()).not.toContainEqual(CAMERA);

  await device.setForeground(true);
  await device.finishDrive();
  expect(await device.sentences()).toContainEqual(CAMERA);
  await expect(device.text(t('map.advice.foregroundOnly'))).toBeVisible();
});

test('a drive that the system cut off is reported at the next launch', async ({
  openDevice,
}) => {
  const device = await openDevice({ permissions: { battery: 'denied' } });
  await device.button('Lái xe').click();
  await device.restart();
  const banner = device.text('Cảnh báo bị ngắt');
  await expect(banner).toBeVisible();

  await device.button('Bỏ giới hạn pin').click();
  await device.answer('Allow');
  await expect(banner).toBeHidden();
});

test('a pushed alert becomes a notification', async ({ device }) => {
  await device.startDrive('quietStreet');
  await device.push({
    type: 'alert',
    title: 'Đường ngập',
    body: 'Hãy đi đường khác.',
  });
  await expect(device.page.getByTestId('notification')).toContainText(
    'Đường ngập',
  );
});
