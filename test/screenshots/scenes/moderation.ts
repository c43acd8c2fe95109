import { SPOTS } from '../../../dev/sample/drives';
import { travel } from '../../../src/core/geo/point';
import {
  attachPhoto,
  choose,
  field,
  goBack,
  openSetting,
  signInAsNew,
} from '../../browser/support/accounts';
import { newSighting } from '../../emulators/account';
import type { Scene } from '../scene';

export const moderation: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice();
  const moderator = await signInAsNew(device, 'moderator');

  await device.parkAt(travel(SPOTS.camera, 90, 45));
  await device.advance(5);
  await device.button('Báo cáo').click();
  await device.button('Loại khác, ghi chú, ảnh').click();
  await device.button('Camera giám sát').click();
  await field(device, 'Ghi chú').fill('Mới lắp trên cột đèn bên phải');
  await attachPhoto(device);
  await device.button('Gửi báo cáo').click();
  await device.text('Chờ duyệt').waitFor();
  await goBack(device);
  await moderator.report(
    newSighting({
      ...travel(SPOTS.limit50, 50, 45),
      kind: 'change',
      subtype: 'incorrect',
    }),
    { note: 'Biển đã đổi thành 60' },
  );
  await moderator.report(
    newSighting({
      ...SPOTS.benThanhMarket,
      kind: 'sign',
      subtype: 'no_u_turn',
    }),
  );

  // The two sizes are photographed at once and share the queue, so it is never really empty.
  const nothing = { json: { result: { items: [], more: false } } };
  await device.page.route(
    '**/moderationQueue',
    route => route.fulfill(nothing),
    { times: 1 },
  );
  await openSetting(device, 'Kiểm duyệt');
  await device.text('Đã duyệt hết báo cáo').waitFor();
  await shoot(device, 'queue-empty');
  await device.setOnline(false);
  await device.button('Làm mới').click();
  await shoot(device, 'queue-offline');
  await device.setOnline(true);
  const camera = device.button(/^Camera giám sát/).last();
  await camera.waitFor();
  await shoot(device, 'queue');

  await camera.click();
  await device.page.getByLabel('Ảnh kèm báo cáo').first().waitFor();
  await shoot(device, 'review');
  await device.button('Từ chối').click();
  await shoot(device, 'reject');
  await goBack(device);
  await goBack(device);

  await device
    .button(/^Cảnh báo bị sai/)
    .last()
    .click();
  await choose(device, /^Tốc độ tối đa 50/);
  await shoot(device, 'review-nearby');
  await field(device, 'Tốc độ trên biển').fill('60');
  await field(device, 'Khung giờ').scrollIntoViewIfNeeded();
  await shoot(device, 'review-details');
};
