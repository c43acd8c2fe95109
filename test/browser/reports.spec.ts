import { distanceM, travel } from '../../src/core/geo/point';
import { newSighting } from '../emulators/account';
import { expect, test, type Device } from './fixtures';
import {
  attachPhoto,
  choose,
  confirm,
  continueAs,
  field,
  goBack,
  newAccount,
  openCase,
  openSetting,
  signInAsNew,
} from './support/accounts';
import { auditScreen } from './support/audit';

/** Eastwards through open country, where what these tests publish disturbs no other test. */
const driveFrom = start => ({
  title: 'East',
  hint: '',
  speedKmh: 60,
  path: [start, travel(start, 950, 90)],
});

const positionOf = ({ page }: Device) =>
  page.evaluate(() => window.preview.app.drive.getState().fix);

const photo = ({ page }: Device) =>
  page.getByRole('img', { name: 'Ảnh kèm báo cáo' }).first();

async function openForm(device: Device, group: string, type: string) {
  await device.button('Báo cáo').click();
  await device.button('Loại khác, ghi chú, ảnh').click();
  await choose(device, group);
  await device.button(type).click();
}

test('check 8: a reported camera is published, and a second phone hears it', async ({
  device,
  openDevice,
}) => {
  const drive = driveFrom(newSighting());
  const second = await openDevice();
  await second.drive(drive);
  expect((await second.sentences()).join()).not.toContain('camera');

  await signInAsNew(device);
  await device.startDrive(drive);
  await device.advance(50);
  await device.button('Báo cáo').click();
  await device.button('Camera đèn đỏ').click();
  await expect(device.text('Chờ duyệt')).toBeVisible();

  const moderator = await openDevice();
  await signInAsNew(moderator, 'moderator');
  await openSetting(moderator, 'Kiểm duyệt');
  await moderator
    .button(/^Camera đèn đỏ/)
    .last()
    .click();
  await moderator.button('Đăng').click();
  await expect(moderator.button('Làm mới')).toBeVisible();

  await device.button('Làm mới').click();
  await expect(device.text('Đã đăng')).toBeVisible();

  // Setting off fetches the changes.
  await second.startDrive(drive);
  await second.button('Lái xe').click();
  await second.advance(25);
  await expect(second.page.getByTestId('alert-card')).toContainText(
    'Camera đèn đỏ',
  );
  expect((await second.sentences()).join()).toContain('camera đèn đỏ');
});

test('a driver on the road hears a new camera after a push', async ({
  device,
}) => {
  const start = newSighting();
  await device.startDrive(driveFrom(start));
  await device.button('Lái xe').click();
  await device.advance(5);

  const moderator = await newAccount(device, 'moderator');
  await moderator.publish(
    await moderator.report({ ...start, ...travel(start, 850, 90) }),
  );
  await device.push({ type: 'hazards_changed' });
  await device.advance(20);
  expect((await device.sentences()).join()).toContain('camera phạt nguội');
});

test('position and direction are those at the tap, even for a guest who signs in first', async ({
  device,
}) => {
  const driver = await newAccount(device);
  await device.startDrive(driveFrom(newSighting()));
  await device.advance(10);
  const tappedAt = await positionOf(device);
  await device.button('Báo cáo').click();
  await device.advance(20);

  await device.button('Đăng nhập').click();
  await continueAs(device, driver);
  await device.button('Loại khác, ghi chú, ảnh').click();
  await choose(device, 'Biển báo');
  await device.button('Hạn chế chiều cao').click();
  await field(device, 'Chiều cao trên biển').fill('35');
  await device.button('Gửi báo cáo').click();
  await expect(device.text('Nhập số từ 1 đến 10.')).toBeVisible();
  await field(device, 'Chiều cao trên biển').fill('3,5');
  await choose(device, 'Chiều ngược lại');
  await device.button('Gửi báo cáo').click();
  await expect(device.text('Chờ duyệt')).toBeVisible();

  const [{ sighting }] = await driver.reports();
  expect(sighting).toMatchObject({
    subtype: 'max_height',
    value: 3.5,
    bearingDeg: 270,
  });
  expect(distanceM(sighting, tappedAt)).toBeLessThan(1);

  await device.button(/^Xóa báo cáo/).click();
  await confirm(device, 'Xóa');
  await expect(device.text('Bạn chưa có báo cáo nào')).toBeVisible();
  expect(await driver.reports()).toEqual([]);
});

test('during a drive, a report takes two taps and the road comes back', async ({
  device,
}) => {
  const driver = await signInAsNew(device);
  await device.startDrive(driveFrom(newSighting()));
  await device.button('Lái xe').click();
  await device.advance(5);
  await device.button('Báo cáo').click();
  await device.button('Tốc độ tối đa 60').click();
  await expect(device.button('Kết thúc')).toBeVisible();
  await expect
    .poll(driver.reports)
    .toMatchObject([{ sighting: { value: 60 } }]);
  await driver.call('deleteAccount');
});

test('a report made offline outlasts a restart and a lost answer, and is stored once', async ({
  device,
}) => {
  const driver = await signInAsNew(device);
  await device.setOnline(false);
  await openForm(device, 'Camera', 'Camera giám sát');
  await field(device, 'Ghi chú').fill('Trên cột đèn');
  await attachPhoto(device);
  await device.button('Gửi báo cáo').click();
  await expect(device.text('Chờ gửi')).toBeVisible();

  await device.restart();
  await openSetting(device, 'Báo cáo của tôi');
  await expect(device.text('Trên cột đèn')).toBeVisible();

  await device.page.route(
    '**/submitReport',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  const lost = device.page.waitForEvent('requestfailed', request =>
    request.url().endsWith('submitReport'),
  );
  await device.setOnline(true);
  await lost;
  await device.advance(61);

  await expect(device.text('Chờ duyệt')).toHaveCount(1);
  await expect(device.text('Chờ gửi')).toHaveCount(0);
  expect(await driver.reports()).toMatchObject([
    { note: 'Trên cột đèn', hasPhoto: true },
  ]);
  await device.button('Xem ảnh').click();
  await expect(photo(device)).toBeVisible();
  await driver.call('deleteAccount');
});

test('the 21st report of a day is refused in Vietnamese, and kept', async ({
  device,
}) => {
  const driver = await signInAsNew(device);
  const sighting = newSighting();
  for (let sent = 0; sent < 20; sent++) await driver.report(sighting);
  await device.button('Báo cáo').click();
  await device.button('Camera giám sát').click();
  await expect(device.text('Hôm nay bạn đã gửi đủ 20 báo cáo')).toBeVisible();
  await expect(device.button('Gửi lại')).toBeVisible();
  await driver.call('deleteAccount');
});

test('a typed note is not lost without a question', async ({ device }) => {
  await signInAsNew(device);
  await openForm(device, 'Thay đổi', 'Thay đổi khác');
  await field(device, 'Ghi chú').fill('Đã thành một chiều');
  await goBack(device);
  await confirm(device, 'Nhập tiếp');
  await expect(field(device, 'Ghi chú')).toHaveValue('Đã thành một chiều');
  await goBack(device);
  await confirm(device, 'Bỏ và thoát');
  await expect(device.button('Lái xe')).toBeVisible();
});

test('a moderator completes a report, then corrects and removes its hazard', async ({
  device,
}) => {
  const moderator = await signInAsNew(device, 'moderator');
  const driver = await newAccount(device);
  const sighting = newSighting({ kind: 'speed_limit', subtype: '' });
  const reportChange = subtype =>
    driver.report({ ...sighting, kind: 'change', subtype });
  const nearby = async ({ id }) =>
    (await moderator.call('moderationCase', { id })).nearby;
  async function publish(label) {
    await device.button(label).click();
    await device.button('Lái xe').waitFor();
  }

  await openCase(device, (await driver.report(sighting)).id);
  await field(device, 'Khung giờ').fill('buổi sáng');
  await device.button('Đăng').click();
  await expect(device.text('Hãy viết theo mẫu')).toBeVisible();
  await field(device, 'Khung giờ').fill('T2-T6 6h-9h');
  await expect(device.text('Nhập số từ 5 đến 120.')).toBeVisible();
  await field(device, 'Tốc độ trên biển').fill('60');
  await choose(device, 'Một số loại xe');
  await device.page.getByRole('checkbox', { name: 'Xe tải nặng' }).click();
  await publish('Đăng');

  const kept = { appliesTo: ['truck_heavy'], hours: 'Mo-Fr 06:00-09:00' };
  const wrong = await reportChange('incorrect');
  expect(await nearby(wrong)).toMatchObject([{ valueKmh: 60, ...kept }]);
  await openCase(device, wrong.id);
  await choose(device, /^Tốc độ tối đa 60/);
  await field(device, 'Tốc độ trên biển').fill('50');
  await choose(device, /^Cảnh báo mới/);
  await choose(device, /^Tốc độ tối đa 60/);
  await publish('Cập nhật');

  const gone = await reportChange('removed');
  expect(await nearby(gone)).toMatchObject([{ valueKmh: 50, ...kept }]);
  await openCase(device, gone.id);
  await choose(device, /^Tốc độ tối đa 50/);
  await publish('Gỡ bỏ');
  expect(await nearby(await reportChange('other'))).toEqual([]);
  await driver.call('deleteAccount');
});

test('a moderator sees the note and photo, and the driver sees why it was rejected', async ({
  device,
  openDevice,
}) => {
  const driver = await signInAsNew(device);
  await openForm(device, 'Biển báo', 'Cấm đỗ xe');
  await field(device, 'Ghi chú').fill('Bị cây che');
  await attachPhoto(device);
  await device.button('Gửi báo cáo').click();
  await expect(device.text('Chờ duyệt')).toBeVisible();

  const moderator = await openDevice();
  await signInAsNew(moderator, 'moderator');
  await openCase(moderator, (await driver.reports())[0].id);
  await expect(moderator.text('Bị cây che')).toBeVisible();
  await expect(photo(moderator)).toBeVisible();
  await moderator.button('Từ chối').click();
  await moderator.button('Từ chối báo cáo').click();
  await expect(moderator.text('Hãy nhập hoặc chọn một lý do.')).toBeVisible();
  await choose(moderator, 'Sai vị trí');
  await moderator.button('Từ chối báo cáo').click();
  await moderator.button('Lái xe').waitFor();

  await device.button('Làm mới').click();
  await expect(device.text('Lý do: Sai vị trí')).toBeVisible();
  await expect(device.button(/^Xóa báo cáo/)).toHaveCount(0);
});

test('the screens are labelled, and fit a small phone with its keyboard open', async ({
  device,
}) => {
  const { page } = device;
  async function audit() {
    for (const [width, height] of [
      [320, 310],
      [430, 932],
    ]) {
      await page.setViewportSize({ width, height });
      await expect.poll(() => auditScreen(page)).toEqual([]);
    }
  }
  const moderator = await newAccount(device, 'moderator');
  await device.button('Báo cáo').click();
  await device.button('Đăng nhập').click();
  await audit();
  await continueAs(device, moderator);
  await device.button('Camera đèn đỏ').waitFor();
  await audit();

  await goBack(device);
  await openForm(device, 'Tốc độ', 'Giới hạn tốc độ');
  await page.setViewportSize({ width: 320, height: 310 });
  await field(device, 'Ghi chú').fill('ữ'.repeat(200));
  await expect(field(device, 'Ghi chú')).toBeInViewport();
  await expect(device.button('Gửi báo cáo')).toBeInViewport({ ratio: 1 });
  await attachPhoto(device);
  await audit();
  await device.button('Gửi báo cáo').click();
  await device.text('Chờ duyệt').waitFor();
  await audit();

  await goBack(device);
  await openSetting(device, 'Kiểm duyệt');
  await audit();
  await openCase(device, (await moderator.reports())[0].id);
  await choose(device, 'Một số loại xe');
  await audit();
  await device.button('Từ chối').click();
  await audit();
  await moderator.call('deleteAccount');
});
