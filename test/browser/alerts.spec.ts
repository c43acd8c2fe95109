import { SPOTS } from '../../dev/sample/drives';
import { distanceM } from '../../src/core/geo/point';
import { expect, test, type Device } from './fixtures';
import { onboard } from './support/onboard';

/** How far from a spot each matching sound was heard. */
async function distancesOf(device: Device, sound: RegExp, spot) {
  const heard = await device.heard();
  return heard
    .filter(({ text }) => sound.test(text))
    .map(({ at }) => distanceM(at, spot));
}

/** At 60 km/h, fixes are 17 m apart. */
function expectOnceAt(distances: number[], metres: number) {
  expect(distances).toHaveLength(1);
  expect(Math.abs(distances[0] - metres)).toBeLessThan(20);
}

test('check 1: a camera sounds at 600 m and again at 150 m', async ({
  openDevice,
}) => {
  const device = await openDevice({ onboarded: false });
  await onboard(device.page, 'Ô tô con');
  const card = device.page.getByTestId('alert-card');

  await device.startDrive('camera');
  await device.advance(16);
  await expect(card).toContainText('Camera phạt nguội');
  await expect(card).toContainText(/(48|49|50)0\sm/);
  await device.advance(12);
  await expect(card).toContainText(/(28|29|30)0\sm/);
  await device.finishDrive();
  await expect(card).toBeHidden();

  const sentence = /^Phía trước sáu trăm mét có camera phạt nguội/;
  expectOnceAt(await distancesOf(device, sentence, SPOTS.camera), 600);
  expectOnceAt(await distancesOf(device, /^camera$/, SPOTS.camera), 600);
  expectOnceAt(await distancesOf(device, /^camera_near$/, SPOTS.camera), 150);
});

test('check 2: a motorbike passes a turn ban for cars in silence', async ({
  openDevice,
}) => {
  const device = await openDevice({ onboarded: false });
  await onboard(device.page, 'Xe mô tô');

  await device.startDrive('turnBan');
  await device.advance(25);
  await expect(device.page.getByTestId('speed')).toContainText('40');
  await expect(device.text('Cấm rẽ trái')).toHaveCount(0);
  await device.finishDrive();
  expect(await distancesOf(device, /cấm/i, SPOTS.carTurnBan)).toEqual([]);

  await device.button(/^Đổi xe/).click();
  await device.page.getByRole('radio', { name: 'Ô tô con' }).click();
  await device.drive('turnBan');
  expectOnceAt(await distancesOf(device, /cấm rẽ trái/, SPOTS.carTurnBan), 200);
});

test('check 3: a truck 4 m high is warned of 3.5 m of headroom', async ({
  openDevice,
}) => {
  const device = await openDevice({ onboarded: false });
  await onboard(device.page, 'Xe tải trung');
  // Its usual height is exactly the limit, which passes.
  await device.drive('lowBridge');
  expect(await distancesOf(device, /chiều cao/, SPOTS.lowBridge)).toEqual([]);

  await device.button('Cài đặt').click();
  await device.page.getByRole('textbox', { name: 'Chiều cao' }).fill('4,0');
  await device.button('Quay lại').click();
  await device.startDrive('lowBridge');
  await device.advance(20);
  await expect(device.page.getByTestId('alert-card')).toContainText(
    'Hạn chế chiều cao 3,5 m',
  );
  const sentence = /hạn chế chiều cao ba phẩy năm mét/;
  expectOnceAt(await distancesOf(device, sentence, SPOTS.lowBridge), 500);
});

test('check 4: speeding is heard, and at volume 0 only shown', async ({
  device,
}) => {
  const warning = device.page.getByRole('img', {
    name: /^Quá tốc độ: đang chạy 58/,
  });
  const sounds = async () =>
    (await device.heard()).filter(({ text }) =>
      /speeding|quá tốc độ/.test(text),
    );

  // The first fix starts the count, so five fixes span four seconds.
  await device.startDrive('speeding');
  await device.advance(3);
  expect(await sounds()).toEqual([]);
  await device.advance(2);
  await expect(warning).toBeVisible();
  await expect(device.page.getByTestId('limit')).toHaveAccessibleName(
    /50 km\/h/,
  );
  expect(await sounds()).toMatchObject([
    { kind: 'tone', volume: 1 },
    { text: 'Bạn đang chạy quá tốc độ, tối đa năm mươi.', volume: 1 },
  ]);

  await device.button('Cài đặt').click();
  const slider = device.page.getByRole('slider', {
    name: 'Âm lượng: Quá tốc độ',
  });
  await slider.click({ position: { x: 1, y: 20 } });
  await device.button('Quay lại').click();
  await device.parkAt(SPOTS.limit50);
  await device.advance(20);
  await expect(warning).toBeHidden();

  await device.startDrive('speeding');
  await device.advance(25);
  await expect(warning).toBeVisible();
  expect(await sounds()).toHaveLength(2);
});

test('check 7: the toll alert at 1 km says that the balance falls short', async ({
  device,
}) => {
  await device.button('Cài đặt').click();
  await device.page.getByRole('textbox', { name: 'Số dư ETC' }).fill('10.000');
  await device.button('Quay lại').click();

  await device.startDrive('toll');
  await device.advance(16);
  const card = device.page.getByTestId('alert-card');
  await expect(card).toContainText('Phí 35.000');
  await expect(card).toContainText('Số dư không đủ, còn 10.000');
  const sentence = /ba mươi lăm nghìn đồng.*Số dư không đủ/;
  expectOnceAt(await distancesOf(device, sentence, SPOTS.toll35000), 1000);
});

test('a camera just past a tunnel is announced with no GPS', async ({
  device,
}) => {
  await device.startDrive('tunnel');
  await device.advance(80);
  await expect(device.text('GPS yếu, vị trí là ước tính')).toBeVisible();
  await expect(device.page.getByTestId('alert-card')).toContainText('Camera');
  expect(await device.sentences()).toContainEqual(
    expect.stringContaining('camera phạt nguội'),
  );
});
