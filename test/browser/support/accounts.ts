import { Resvg } from '@resvg/resvg-js';
import { newTestLogin, type TestLogin } from '../../../dev/accounts/logins';
import { accountOf } from '../../emulators/account';
import type { Device } from './device';

/** A new account, which the test can also act as without a screen. */
export async function newAccount(
  { page }: Device,
  ...kind: Parameters<typeof newTestLogin>
) {
  const { origin } = new URL(page.url());
  const { projectId } = await page.evaluate(() => window.preview.config);
  const server = {
    projectId,
    authUrl: origin,
    functionsUrl: `${origin}/callables`,
  };
  return accountOf(server, newTestLogin(...kind));
}

export const goBack = (device: Device) => device.button('Quay lại').click();

/** On the sign-in screen. */
export async function continueAs(
  device: Device,
  { id, name, email, provider, role }: TestLogin,
) {
  await device.button(new RegExp(`với ${provider}`, 'i')).click();
  await device.chooseLogin({ id, name, email, provider, role });
}

/** From the map, opens a row of Settings. */
export async function openSetting(device: Device, row: string) {
  await device.button('Cài đặt').click();
  await device.button(new RegExp(`^${row}`)).click();
}

/** From the map, and back to it. */
export async function signIn(device: Device, login: TestLogin) {
  await openSetting(device, 'Đăng nhập');
  await continueAs(device, login);
  await device.text(login.email).waitFor();
  await goBack(device);
}

export async function signInAsNew(
  device: Device,
  ...kind: Parameters<typeof newTestLogin>
) {
  const account = await newAccount(device, ...kind);
  await signIn(device, account);
  return account;
}

/** Presses a button of the app's own dialog. */
export const confirm = (device: Device, name: string) =>
  device.page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();

export const choose = (device: Device, name: string | RegExp) =>
  device.page.getByRole('radio', { name, exact: true }).click();

export const field = (device: Device, name: string) =>
  device.page.getByRole('textbox', { name, exact: true });

export const syncSwitch = (device: Device) =>
  device.page.getByRole('switch', { name: 'Đồng bộ' });

const ROADSIDE = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 160 120">
  <path fill="#9CCBEE" d="M0 0h160v70H0z"/><path fill="#6E9A5B" d="M0 70h160v50H0z"/>
  <path fill="#555B63" d="M72 70h10l48 50H10z"/><path stroke="#FFF" stroke-dasharray="6" d="M77 72l-6 48"/>
  <path fill="none" stroke="#39404A" stroke-width="2.5" d="M128 108V24H74"/>
  <path fill="#EEE" d="M76 26h14v10H76z"/><circle cx="83" cy="31" r="3"/>
</svg>`;

export async function attachPhoto(device: Device) {
  const chooser = device.page.waitForEvent('filechooser');
  await device.button('Chọn ảnh').click();
  const buffer = new Resvg(ROADSIDE).render().asPng();
  await (
    await chooser
  ).setFiles({ name: 'roadside.png', mimeType: 'image/png', buffer });
  await device.button('Bỏ ảnh').waitFor();
}

/** Other tests' reports share the queue, so this goes straight to one's own. */
export const openCase = ({ page }: Device, caseId: string) =>
  page.evaluate(
    it => window.preview.app.navigation.navigate('ModerationReview', it),
    { caseId },
  );
