import {
  attachPhoto,
  choose,
  confirm,
  continueAs,
  field,
  goBack,
  newAccount,
  openSetting,
  signInAsNew,
} from '../../browser/support/accounts';
import { newSighting } from '../../emulators/account';
import type { Scene } from '../scene';

export const reporting: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice();
  await device.startDrive('quietStreet');
  await device.advance(10);
  await device.button('Báo cáo').click();
  await shoot(device, 'guest');

  await device.button('Đăng nhập').click();
  await continueAs(device, await newAccount(device));
  await device.button('Camera đèn đỏ').waitFor();
  await shoot(device, 'quick', { landscape: true });

  await device.button('Loại khác, ghi chú, ảnh').click();
  await choose(device, 'Biển báo');
  await shoot(device, 'types');
  await device.button('Hạn chế chiều cao').click();
  await field(device, 'Chiều cao trên biển').fill('35');
  await device.button('Gửi báo cáo').click();
  await shoot(device, 'form-error');
  await field(device, 'Chiều cao trên biển').fill('3,5');
  await field(device, 'Ghi chú').fill('Khung hạn chế mới dựng trước cầu');
  await attachPhoto(device);
  await device.button('Bỏ ảnh').scrollIntoViewIfNeeded();
  await shoot(device, 'form');
  await goBack(device);
  await shoot(device, 'discard');
  await confirm(device, 'Nhập tiếp');

  await device.setOnline(false);
  await device.button('Gửi báo cáo').click();
  await device.text('Chờ gửi').waitFor();
  await shoot(device, 'mine-offline');

  await goBack(device);
  await device.button('Lái xe').click();
  await device.button('Báo cáo').click();
  await device.button('Camera đèn đỏ').click();
  await shoot(device, 'thanks');
};

export const noPosition: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ permissions: { location: 'denied' } });
  await signInAsNew(device);
  await device.button('Báo cáo').click();
  await shoot(device, 'location-denied');
  await device.setGps(false);
  await device.changePermissions({ location: 'granted' });
  await device.text('Đang tìm vị trí').waitFor();
  await shoot(device, 'no-fix');
};

export const myReports: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice();
  const driver = await signInAsNew(device);
  const moderator = await newAccount(device, 'moderator');

  await device.page.route('**/listMyReports', () => {}, { times: 1 });
  await openSetting(device, 'Báo cáo của tôi');
  await shoot(device, 'mine-loading');
  await device.button('Thử lại').waitFor();
  await shoot(device, 'mine-error');
  await device.button('Thử lại').click();
  await device.text('Bạn chưa có báo cáo nào').waitFor();
  await shoot(device, 'mine-empty');

  const turnBan = newSighting({ kind: 'sign', subtype: 'no_left_turn' });
  await moderator.reject(await driver.report(turnBan), 'Đã có trên bản đồ');
  const limit = newSighting({ kind: 'speed_limit', subtype: '', value: 60 });
  await moderator.publish(await driver.report(limit));
  await driver.report(newSighting(), { note: 'Trên cột đèn sau ngã tư' });
  await device.button('Làm mới').click();
  await device.text('Chờ duyệt').waitFor();
  await shoot(device, 'mine');
  await driver.call('deleteAccount');
};
