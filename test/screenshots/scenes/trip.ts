import {
  compareRoutes,
  driveUntil,
  openPlace,
  routeCards,
  setOff,
} from '../../browser/support/trips';
import type { Scene } from '../scene';

export const toTheCoast: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ settings: { etcBalanceVnd: 30_000 } });
  await compareRoutes(device, 'vung tau', 'Vũng Tàu');
  await shoot(device, 'compare', { landscape: true });
  await device.button('Thêm điểm dừng').click();
  await device
    .text(/cách tuyến/)
    .first()
    .waitFor();
  await shoot(device, 'stops');
  await device
    .button(/^Thêm .+/)
    .first()
    .click();
  await device.text(/^Ghé /).waitFor();
  await routeCards(device).first().waitFor();
  await shoot(device, 'compare-with-stop');

  await setOff(device);
  await device.advance(10);
  await shoot(device, 'navigation', { landscape: true });
  await device.setOnline(false);
  await driveUntil(device, 'camera');
  await shoot(device, 'navigation-offline', { landscape: true });
  await device.leaveRoute();
  await driveUntil(device, 'lệch tuyến');
  await shoot(device, 'off-route');
  await device.button('Kết thúc dẫn đường').click();
  await shoot(device, 'end');
};

export const acrossTown: Scene = async ({ openDevice, shoot }) => {
  const device = await openDevice({ settings: { mapTheme: 'night' } });
  await openPlace(device, 'dinh doc lap', 'Dinh Độc Lập');
  await device.setOnline(false);
  await device.button('Chỉ đường').click();
  await device.text('Chưa tìm được đường').waitFor();
  await shoot(device, 'compare-offline');
  await device.setOnline(true);
  await device.button('Thử lại').click();
  await setOff(device);
  await driveUntil(device, 'Bạn đã đến nơi');
  await shoot(device, 'arrived');
};
