import { expect, test } from './fixtures';
import { compareRoutes, driveUntil, routeCards, setOff } from './support/trips';

const count = async (device, words) =>
  (await device.sentences()).filter(text => text.includes(words)).length;

test('check 6: a route with two tolls, one with no fee data, says that the fee is unknown', async ({
  device,
}) => {
  await device.changeSettings({ etcBalanceVnd: 50_000 });
  await compareRoutes(device, 'vung tau', 'Vũng Tàu');
  const expressway = routeCards(device).first();
  await expect(expressway).toContainText('2 trạm thu phí');
  await expect(expressway).toContainText('≥ 40.000 đ, chưa rõ phí');
  await expect(device.text(/không đủ/)).toBeHidden();

  const highway = routeCards(device).filter({ hasText: '55.000 đ' }).first();
  await highway.click();
  await expect(highway).toBeChecked();
  await expect(device.text(/không đủ .* 5\.000/)).toBeVisible();
});

test('a motorbike is routed free of tolls', async ({ device }) => {
  await device.changeSettings({ vehicle: 'motorbike' });
  await compareRoutes(device, 'vung tau', 'Vũng Tàu');
  await expect(routeCards(device).first()).toContainText('Không mất phí');
});

test('check 10: offline, navigation keeps its route and its camera alerts', async ({
  device,
}) => {
  await compareRoutes(device, 'vung tau', 'Vũng Tàu');
  await setOff(device);
  await device.setOnline(false);
  await expect(device.text(/Ngoại tuyến.*dữ liệu đã lưu/)).toBeVisible();

  const before = await count(device, 'camera phạt nguội');
  await driveUntil(device, 'camera phạt nguội');
  expect(await count(device, 'camera phạt nguội')).toBe(before + 1);
  await expect(
    device.page.getByTestId('alert-card').filter({ visible: true }),
  ).toContainText('Camera');
  await expect(device.text(/Đến lúc/)).toBeVisible();
});

test('a trip goes from search through comparison and an added stop to arrival', async ({
  device,
}) => {
  await compareRoutes(device, 'landmark', 'Landmark 81');
  await setOff(device);
  await device.button('Thêm điểm dừng').click();
  await device.page.getByRole('checkbox', { name: 'Trạm sạc VinFast' }).click();
  await device
    .button(/^Thêm .+/)
    .first()
    .click();
  await device.button('Kết thúc dẫn đường').waitFor();

  await device.followRoute();
  await driveUntil(device, 'Bạn đã đến nơi');
  expect(await count(device, 'Bạn đã đến điểm dừng')).toBe(1);
  expect(await count(device, 'rẽ')).toBeGreaterThan(0);
  expect(await count(device, 'lệch tuyến')).toBe(0);
  await device.button('Xong').click();
  await expect(device.button('Lái xe')).toBeVisible();
});

test('leaving the route is said once, and a new route follows', async ({
  device,
}) => {
  await compareRoutes(device, 'landmark', 'Landmark 81');
  await setOff(device, 30);
  await device.advance(20);
  await device.leaveRoute();
  await driveUntil(device, 'lệch tuyến');
  await expect(device.text(/Đến lúc/)).toBeVisible();

  await device.followRoute();
  await driveUntil(device, 'Bạn đã đến nơi');
  expect(await count(device, 'lệch tuyến')).toBe(1);
  expect(await count(device, 'Bạn đã đến nơi')).toBe(1);
});

test('a trip outlasts a restart with no network, until the driver ends it', async ({
  device,
}) => {
  await compareRoutes(device, 'landmark', 'Landmark 81');
  await setOff(device);
  await device.advance(30);
  await device.setOnline(false);
  await device.restart();
  await expect(device.text(/Đến lúc/)).toBeVisible();

  await device.button('Kết thúc dẫn đường').click();
  await device.button('Kết thúc').click();
  await device.restart();
  await expect(device.button('Lái xe')).toBeVisible();
});
