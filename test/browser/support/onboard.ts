import type { FrameLocator, Page } from '@playwright/test';

/** Goes through onboarding as a driver would, allowing location and nothing else. */
export async function onboard(app: Page | FrameLocator, vehicleName: string) {
  const press = (name: string) =>
    app.getByRole('button', { name, exact: true }).click();
  await press('Bắt đầu');
  await app.getByRole('radio', { name: vehicleName }).click();
  await press('Tiếp tục');
  await press('Cho phép vị trí');
  await press('Allow');
  await press('Vào bản đồ');
}
