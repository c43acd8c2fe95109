import { expect, test, type Device } from './fixtures';
import {
  confirm,
  continueAs,
  goBack,
  newAccount,
  openSetting,
  signIn,
  signInAsNew,
  syncSwitch,
} from './support/accounts';
import { onboard } from './support/onboard';
import { search } from './support/trips';

const savedHome = (device: Device) => device.button('Xóa Nhà');
const history = (device: Device) => device.text('Tìm gần đây');

/** Also leaves one search in the history. */
async function setHome(device: Device) {
  await search(device, '10.7769,106.7009');
  await device.page.getByRole('checkbox', { name: 'Nhà' }).click();
  await device.button('Đóng').click();
}

async function expectPlaces(device: Device, present: boolean) {
  await device.button('Bạn muốn đi đâu?').click();
  await expect(device.text('Địa điểm đã lưu')).toBeVisible();
  await expect(savedHome(device)).toBeVisible({ visible: present });
  await expect(history(device)).toBeVisible({ visible: present });
  await goBack(device);
}

async function switchSync(device: Device, answer: string) {
  await device.button('Cài đặt').click();
  await syncSwitch(device).click();
  await confirm(device, answer);
  await expect(device.page.getByRole('dialog')).toHaveCount(0);
}

test('check 9: without consent, Home stays off a second phone; with it, Home arrives', async ({
  device,
  openDevice,
}) => {
  const driver = await signInAsNew(device);
  const sent: string[] = [];
  device.page.on(
    'request',
    request =>
      request.url().endsWith('syncProfile') && sent.push(request.postData()),
  );
  await setHome(device);
  await device.restart();
  await expectPlaces(device, true);

  const second = await openDevice();
  await signIn(second, driver);
  await second.advance(2);
  await expectPlaces(second, false);
  expect(new Set(sent)).toEqual(new Set(['{"data":{"action":"read"}}']));

  await switchSync(device, 'Tôi đồng ý');
  await expect(device.text(/^Đã đồng ý lúc/)).toBeVisible();
  await second.restart();
  await expectPlaces(second, true);
});

test('sync turned off with no network deletes the copies when it returns', async ({
  device,
}) => {
  const driver = await signInAsNew(device);
  const stored = () => driver.call('syncProfile', { action: 'read' });
  await setHome(device);
  await switchSync(device, 'Tôi đồng ý');
  await goBack(device);

  await device.setOnline(false);
  await switchSync(device, 'Tắt và xóa bản sao');
  await expect(device.text('sẽ bị xóa khi có mạng')).toBeVisible();
  await device.restart();
  expect((await stored()).profile.places.values.home).toMatchObject({
    lat: 10.7769,
  });

  await device.setOnline(true);
  await expect.poll(stored).toBeNull();
  await expectPlaces(device, true);
});

test('check 11: deleting the account returns to onboarding, with no places or history', async ({
  device,
}) => {
  const driver = await signInAsNew(device, 'driver', 'apple');
  await setHome(device);
  await expectPlaces(device, true);

  await device.setOnline(false);
  await openSetting(device, 'Xóa tài khoản');
  await confirm(device, 'Xóa vĩnh viễn');
  await expect(device.text('Không có kết nối mạng')).toBeVisible();
  await device.setOnline(true);
  await confirm(device, 'Xóa vĩnh viễn');
  await expect(device.button('Bắt đầu')).toBeVisible();
  await expect(driver.reports()).rejects.toMatchObject({
    code: 'account_deleted',
  });

  await device.changePermissions({ location: 'denied' });
  await device.restart();
  await onboard(device.page, 'Ô tô con');
  await expectPlaces(device, false);
  await device.button('Cài đặt').click();
  await expect(device.button(/^Đăng nhập/)).toBeVisible();
});

test("one account's places are hidden from the next, and return with their owner", async ({
  device,
}) => {
  async function signOut() {
    await openSetting(device, 'Đăng xuất');
    await confirm(device, 'Đăng xuất');
    await goBack(device);
  }
  const first = await signInAsNew(device);
  await setHome(device);
  await signOut();
  await expectPlaces(device, false);
  await signInAsNew(device);
  await expectPlaces(device, false);
  await signOut();
  await signIn(device, first);
  await expectPlaces(device, true);
});

test('a cancelled, refused or slow sign-in leaves a guest who can try again', async ({
  device,
}) => {
  await device.page.clock.install();
  await device.restart();
  const google = device.button('Tiếp tục với Google');
  await openSetting(device, 'Đăng nhập');

  await google.click();
  await device.chooseLogin(null);
  await expect(
    device.text('Đã hủy đăng nhập. Bạn vẫn ở chế độ khách.'),
  ).toBeVisible();
  await google.click();
  await device.chooseLogin('refuse');
  await expect(
    device.text('Không đăng nhập được. Bạn vẫn ở chế độ khách.'),
  ).toBeVisible();

  const driver = await newAccount(device);
  await device.page.route(/signInWithIdp/, () => {}, { times: 1 });
  await continueAs(device, driver);
  await expect(google).toHaveAttribute('aria-busy', 'true');
  await device.page.clock.fastForward(15_000);
  await expect(device.text('Đăng nhập lâu hơn bình thường')).toBeVisible();

  await continueAs(device, driver);
  await expect(device.button('Báo cáo của tôi')).toBeVisible();
  await expect(device.button('Kiểm duyệt')).toHaveCount(0);
});
