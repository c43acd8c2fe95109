import type { Browser, Page, ViewportSize } from '@playwright/test';
import type { TestLogin } from '../../../dev/accounts/logins';
import { seedLogins } from '../../../dev/accounts/seed';
import {
  DRIVES,
  type DriveName,
  type PreparedDrive,
} from '../../../dev/sample/drives';
import type { LatLon } from '../../../src/core/geo/point';
import type { Settings } from '../../../src/core/settings/settings';
import type { PermissionState } from '../../../src/shared/services/device';
import type { PushMessage } from '../../../src/shared/services/remote';

export interface DeviceOptions {
  /** False stops at a fresh install's first screen. */
  onboarded?: boolean;
  settings?: Partial<Settings>;
  /** Onboarding grants the rest. */
  permissions?: Partial<PermissionState>;
  /** False starts the app with no network. */
  online?: boolean;
  /** Drawing them with no GPU is slow, and nothing in the app depends on them. */
  tiles?: boolean;
  /** With a status bar, a notch and a home bar. */
  framed?: boolean;
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
}

const ALL_GRANTED: PermissionState = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  overlay: 'granted',
  battery: 'granted',
};

/** A phone with the app on it: a browser context of its own, and the simulator's controls. */
export class Device {
  /** What the app threw and nothing caught. */
  readonly errors: string[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.errors.push(String(error.stack)));
  }

  static async open(
    browser: Browser,
    url: string,
    options: DeviceOptions = {},
  ) {
    const {
      onboarded = true,
      online = true,
      tiles = false,
      framed = false,
    } = options;
    const page = await browser.newPage({
      viewport: options.viewport ?? { width: 390, height: 844 },
      deviceScaleFactor: options.deviceScaleFactor,
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(45_000);
    const device = new Device(page);
    // Vite's socket would reload the page whenever a file is saved.
    await page.routeWebSocket(/./, () => {});
    await page.addInitScript(
      state => {
        localStorage['preview.device'] ??= JSON.stringify({
          state,
          version: 1,
        });
      },
      { online, tiles, framed, aloud: false },
    );
    await page.goto(`${url}/phone.html`);
    await page.waitForFunction(() => window.preview);
    // The map would otherwise follow the time of day.
    await device.changeSettings({ mapTheme: 'day', ...options.settings });
    if (onboarded) await device.skipOnboarding(options.permissions);
    return device;
  }

  private async skipOnboarding(permissions?: Partial<PermissionState>) {
    await this.changePermissions({ ...ALL_GRANTED, ...permissions });
    await this.page.evaluate(() =>
      window.preview.app.onboarding.setState({ done: true }),
    );
    await this.advance(2);
  }

  /** Kills the app and opens it again. */
  async restart() {
    await this.advance(0);
    await this.page.reload();
    await this.page.waitForFunction(() => window.preview);
    await this.advance(2);
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Only on the screen in front: those beneath it stay in the page, hidden. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Presses a button of the stand-in for a system dialog. */
  answer(name: string) {
    return this.page
      .locator('dialog')
      .getByText(name, { exact: true })
      .last()
      .click();
  }

  /** Answers the provider's sheet with any login, which is created with its role. Null cancels. */
  async chooseLogin(login: TestLogin | 'refuse' | null) {
    if (login === null) return this.answer('Cancel');
    if (login === 'refuse') return this.answer('Refuse');
    const { projectId } = await this.page.evaluate(() => window.preview.config);
    await seedLogins({ authUrl: new URL(this.page.url()).origin, projectId }, [
      login,
    ]);
    await this.page.locator('dialog').waitFor();
    await this.page.evaluate(it => window.preview.answerPrompt(it), login);
  }

  changeSettings(change: Partial<Settings>) {
    return this.page.evaluate(
      it => void window.preview.app.settings.setState(it),
      change,
    );
  }

  changePermissions(change: Partial<PermissionState>) {
    return this.page.evaluate(
      it => window.preview.changePermissions(it),
      change,
    );
  }

  setOnline(online: boolean) {
    return this.page.evaluate(it => window.preview.device.setState(it), {
      online,
    });
  }

  setForeground(foreground: boolean) {
    return this.page.evaluate(it => window.preview.display.setState(it), {
      foreground,
    });
  }

  setGps(gps: boolean) {
    return this.page.evaluate(it => window.preview.simulator.setState(it), {
      gps,
    });
  }

  share(text: string) {
    return this.page.evaluate(it => window.preview.shareIntoApp(it), text);
  }

  push(message: PushMessage) {
    return this.page.evaluate(it => window.preview.sendPush(it), message);
  }

  parkAt(point: LatLon) {
    return this.page.evaluate(it => window.preview.park(it), point);
  }

  /** From here on, time passes only through `advance` and `finishDrive`. */
  private pause() {
    return this.page.evaluate(() =>
      window.preview.simulator.setState({ paused: true }),
    );
  }

  /** Puts the vehicle at the start of a drive, and stops the clock. */
  async startDrive(drive: DriveName | PreparedDrive) {
    await this.pause();
    await this.page.evaluate(
      it => window.preview.playDrive(it),
      typeof drive === 'string' ? DRIVES[drive] : drive,
    );
  }

  /** Sets off along the app's route, and stops the clock. */
  async followRoute(speedKmh = 50) {
    await this.pause();
    await this.page.evaluate(
      it => {
        window.preview.simulator.setState(it);
        window.preview.followRoute();
      },
      { speedKmh },
    );
  }

  async leaveRoute() {
    await this.pause();
    await this.page.evaluate(() => window.preview.leaveRoute());
  }

  /** Each simulated second waits for the app's storage, calls and sounds to finish. */
  advance(seconds: number) {
    return this.page.evaluate(it => window.preview.advance(it), seconds);
  }

  finishDrive() {
    return this.page.evaluate(() =>
      window.preview.advance(
        Infinity,
        () => window.preview.simulator.getState().title === null,
      ),
    );
  }

  async drive(drive: DriveName | PreparedDrive) {
    await this.startDrive(drive);
    await this.finishDrive();
  }

  /** Every tone and sentence since the app started, with its volume and where it was heard. */
  heard() {
    return this.page.evaluate(() => window.preview.soundLog.getState().heard);
  }

  async sentences() {
    const heard = await this.heard();
    return heard
      .filter(({ kind }) => kind === 'speech')
      .map(({ text }) => text);
  }
}
