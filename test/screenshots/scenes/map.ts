import { SPOTS } from '../../../dev/sample/drives';
import { travel } from '../../../src/core/geo/point';
import type { Scene } from '../scene';

export const home: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice();
  await shoot(device, 'home', { landscape: true });

  await device.button('Lớp bản đồ').click();
  await device.page.getByRole('radio', { name: 'Đêm' }).click();
  await shoot(device, 'layers', { landscape: true });
};

export const hazardDetails: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ settings: { etcBalanceVnd: 120_000 } });
  for (const [spot, icon] of [
    [SPOTS.carTurnBan, 'no_left_turn_car'],
    [SPOTS.toll35000, 'toll'],
  ] as const) {
    await device.parkAt(travel(spot, 80, 180));
    await device.advance(8);
    // Another marker of the same kind may come first, off the screen.
    await device.page
      .getByTestId(`marker-${icon}`)
      .first()
      .dispatchEvent('click');
    await device.text('Nguồn').waitFor();
    await shoot(device, `details-${icon}`);
    await device.button('Đóng').click();
  }
};

export const withoutLocation: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ permissions: { location: 'denied' } });
  for (const location of ['denied', 'approximate', 'off'] as const) {
    await device.changePermissions({ location });
    await shoot(device, `location-${location}`);
  }
  await device.setGps(false);
  await device.changePermissions({ location: 'granted' });
  await device.text('Đang tìm tín hiệu GPS').waitFor();
  await shoot(device, 'gps-waiting');
};

export const withoutRoadData: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ online: false });
  await device.text('Không có dữ liệu đường bộ').waitFor();
  await shoot(device, 'data-unavailable');

  await device.page.route('**/hazardsDelta', () => {});
  await device.setOnline(true);
  await device.text('Đang tải dữ liệu').waitFor();
  await shoot(device, 'data-loading');
};

export const advice: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({
    permissions: { backgroundLocation: 'denied', battery: 'denied' },
  });
  await device.button('Lái xe').click();
  await device.button('Cho phép chạy nền').waitFor();
  await shoot(device, 'foreground-only', { landscape: true });

  await device.page.evaluate(() =>
    window.preview.device.setState({ voice: false }),
  );
  await device.restart();
  await device.button('Bỏ giới hạn pin').waitFor();
  await shoot(device, 'interrupted');

  await device.button('Đóng').click();
  await device.button('Cài giọng tiếng Việt').waitFor();
  await shoot(device, 'no-voice');
};

export const crash: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice();
  await device.page.evaluate(() =>
    window.preview.display.setState({ mapBroken: true }),
  );
  await device.button('Mở lại bản đồ').waitFor();
  await shoot(device, 'crash');
};
