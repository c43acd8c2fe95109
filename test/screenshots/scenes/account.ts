import {
  confirm,
  continueAs,
  newAccount,
  openSetting,
  syncSwitch,
} from '../../browser/support/accounts';
import type { Scene } from '../scene';

export const account: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice();
  const login = await newAccount(device, 'moderator');
  await openSetting(device, 'Đăng nhập');
  await shoot(device, 'sign-in');

  await device.page.route(/signInWithIdp/, () => {}, { times: 1 });
  await continueAs(device, login);
  await shoot(device, 'sign-in-waiting');
  await device.button('Thử lại').waitFor();
  await shoot(device, 'sign-in-slow');

  await continueAs(device, login);
  await device.button('Xóa tài khoản').scrollIntoViewIfNeeded();
  await shoot(device, 'signed-in');

  await syncSwitch(device).click();
  await shoot(device, 'sync-consent');
  await confirm(device, 'Tôi đồng ý');
  await syncSwitch(device).click();
  await shoot(device, 'sync-withdraw');
  await device.setOnline(false);
  await confirm(device, 'Tắt và xóa bản sao');

  await device.button('Đăng xuất').click();
  await shoot(device, 'sign-out-offline');
  await confirm(device, 'Hủy');

  await device.button('Xóa tài khoản').click();
  await shoot(device, 'delete');
  await confirm(device, 'Xóa vĩnh viễn');
  await shoot(device, 'delete-offline');
};
