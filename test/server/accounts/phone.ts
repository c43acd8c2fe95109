import { createEmitter } from '../../../dev/simulator/emitter';
import { MemoryStorage } from '../../unit/roadData/standIns';

/** Fresh copies of the app's modules, as on a launch. */
function loadApp() {
  let app;
  jest.isolateModules(() => {
    app = {
      ...require('../../../src/core/api/errors'),
      ...require('../../../src/shared/services'),
      ...require('../../../src/store/account'),
      ...require('../../../src/store/account/state'),
      ...require('../../../src/store/account/sync'),
      ...require('../../../src/store/places'),
      ...require('../../../src/store/reports'),
      ...require('../../../src/store/reports/outbox'),
      ...require('../../../src/store/settings'),
      ...require('../../../src/store/stored'),
    };
  });
  return app;
}

/** The app's real stores against the emulated server, with no screen. */
export class Phone {
  app;
  account = null;
  /** `lossy` delivers each request and loses its answer. */
  network: 'on' | 'off' | 'lossy' = 'on';
  readonly sent = [];
  readonly storage = new MemoryStorage();
  readonly secrets = { clear: jest.fn() };
  private users = createEmitter();

  static async of(account) {
    const phone = new Phone();
    await phone.launch();
    if (account) await phone.signIn(account);
    return phone;
  }

  async launch() {
    const app = (this.app = loadApp());
    const steady = { get: () => true, subscribe: () => {} };
    this.users = createEmitter();
    app.provideServices({
      storage: this.storage,
      secrets: this.secrets,
      online: steady,
      foreground: steady,
      clock: { every: () => {} },
      signIn: {
        subscribe: this.users.subscribe,
        signOut: async () => this.announce(null),
      },
      backend: { call: (name, request) => this.call(app, name, request) },
    });
    await app.loadStored();
    app.startAccount();
    app.startReports();
    await this.signIn(this.account);
  }

  private async call(app, name, request) {
    // An app that was killed by a later launch may still have a timer running.
    if (this.network === 'off' || app !== this.app)
      throw new app.ApiError('offline');
    this.sent.push(request);
    const answer = await this.account.call(name, request).catch(({ code }) => {
      throw new app.ApiError(code);
    });
    if (this.network === 'lossy') throw new app.ApiError('timeout');
    // Jest's fetch makes objects of another realm, which never equal the app's own.
    return JSON.parse(JSON.stringify(answer));
  }

  private announce(account) {
    this.account = account;
    this.users.emit(account);
  }

  async signIn(account) {
    this.announce(account);
    await this.settle();
  }

  /** Does what the app does when the network returns, and waits for it. */
  async settle() {
    await Promise.all([this.app.syncNow(), this.app.sendOutbox()]);
  }

  get saved() {
    return this.app.usePlaces.getState().places.values;
  }

  get searches() {
    return this.app.usePlaces.getState().history.searches;
  }

  get settings() {
    return this.app.useSettings.getState();
  }

  get disk() {
    return JSON.stringify([...this.storage.rows]);
  }
}
