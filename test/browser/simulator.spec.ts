import { DRIVES } from '../../dev/sample/drives';
import { travel } from '../../src/core/geo/point';
import { expect, test } from './fixtures';
import { onboard } from './support/onboard';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const csv = (name: string, rows: string[]) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(['time,lat,lon', ...rows].join('\n')),
});

test('one click after onboarding, a camera alert sounds', async ({ page }) => {
  await page.goto(process.env.PREVIEW_URL);
  await expect(page.getByText(/^Sample data/)).toBeVisible();
  await onboard(page.frameLocator('iframe'), 'Ô tô con');

  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('list')).toContainText(
    /camera phạt nguội\.100%/,
    { timeout: 90_000 },
  );
});

test('the preview serves the road tiles that the map requests', async ({
  page,
}) => {
  await page.goto(process.env.PREVIEW_URL);
  const tileResponse = page.waitForResponse(/\/tiles\//, { timeout: 90_000 });
  await onboard(page.frameLocator('iframe'), 'Ô tô con');

  expect((await tileResponse).status()).toBe(200);
});

test('on a phone the simulator is a drawer, which plays a track or names its fault', async ({
  page,
}) => {
  const screen = { width: 360, height: 740 };
  await page.setViewportSize(screen);
  await page.goto(process.env.PREVIEW_URL);
  await onboard(page.frameLocator('iframe'), 'Xe mô tô');
  expect(await page.locator('iframe').boundingBox()).toMatchObject(screen);

  await page.getByRole('button', { name: 'Simulator · sample data' }).click();
  const picker = page.getByLabel('Load a track');
  await picker.setInputFiles(
    csv('bad.csv', ['2027-01-07T03:00:00Z,north,106']),
  );
  await expect(page.getByRole('alert')).toContainText('bad.csv, line 2');

  const rows = Array.from({ length: 30 }, (_, second) => {
    const { lat, lon } = travel(DRIVES.camera.path[0], 14 * second, 45);
    return [new Date(second * 1000).toISOString(), lat, lon].join();
  });
  await page.getByRole('button', { name: '×16' }).click();
  await picker.setInputFiles(csv('ride.csv', rows));
  await expect(page.getByRole('list')).toContainText('camera phạt nguội');
  await expect(page.getByRole('alert')).toBeHidden();
});
