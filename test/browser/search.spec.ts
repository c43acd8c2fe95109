import { expect, test } from './fixtures';
import { openPlace, search, searchBox } from './support/trips';

test('check 5: coordinates open the place, and an unknown link is refused', async ({
  device,
}) => {
  await device.setOnline(false);
  await search(device, '10.7769,106.7009');
  await expect(
    device.page.getByRole('heading', { name: /10\.7769\d*, 106\.7009/ }),
  ).toBeVisible();
  await expect(device.button('Chỉ đường')).toBeVisible();

  await device.button('Quay lại').click();
  await searchBox(device).fill('abc://x');
  await expect(device.text('Không đọc được vị trí này')).toBeVisible();
});

test('home and the search history outlast a restart', async ({ device }) => {
  await openPlace(device, 'cho ben thanh', 'Chợ Bến Thành');
  await device.page.getByRole('checkbox', { name: 'Nhà' }).click();
  await device.restart();

  await device.button('Bạn muốn đi đâu?').click();
  await expect(device.button(/^Nhà Chợ Bến Thành/)).toBeVisible();
  await device.button('Xóa Chợ Bến Thành').click();
  await expect(device.text('Tìm gần đây')).toBeHidden();
});

test('a place shared during onboarding opens once it ends', async ({
  openDevice,
}) => {
  const device = await openDevice({ onboarded: false });
  await device.share('Hẹn ở đây nhé geo:0,0?q=10.7725,106.6980(Quán quen)');
  await device.button('Bắt đầu').click();
  await device.page.getByRole('radio', { name: /Ô tô con/ }).click();
  await device.button('Tiếp tục').click();
  await device.button('Để sau').click();
  await device.button('Vào bản đồ').click();
  await expect(
    device.page.getByRole('heading', { name: 'Quán quen' }),
  ).toBeVisible();

  await device.button('Chỉ đường').click();
  await expect(device.text('Cần vị trí của bạn để tìm đường')).toBeVisible();
});

test('a slow reply never replaces a newer one', async ({ device }) => {
  const held = new Promise(hold =>
    device.page.route('**/searchPlaces', hold, { times: 1 }),
  );
  await search(device, 'vung tau');
  const slow = await held;
  await searchBox(device).fill('dinh doc lap');
  await expect(device.button(/^Dinh Độc Lập/)).toBeVisible();

  await slow.continue();
  await (await slow.request().response()).finished();
  await device.advance(1);
  await expect(device.button(/^Dinh Độc Lập/)).toBeVisible();
  await expect(device.button(/^Vũng Tàu/)).toBeHidden();
});
