import { syncedRef, userRef } from '../../../functions/src/account/userDoc';
import { EMPTY_PROFILE } from '../../../src/core/sync/profile';
import { newSighting, outcome, PHOTO, signUp } from './people';
import { Phone } from './phone';

const place = name => ({ lat: 10.7, lon: 106.7, name, address: '' });
const queries = phone => phone.searches.map(search => search.query).sort();
const copies = async ({ id }) =>
  (await userRef(id).collection('synced').get()).size;

let driver, a, b;
beforeEach(async () => {
  driver = await signUp();
  [a, b] = [await Phone.of(driver), await Phone.of(driver)];
});
afterEach(() => {
  a.network = b.network = 'off';
});

async function settleBoth() {
  a.network = b.network = 'on';
  for (const phone of [a, b, a]) await phone.settle();
}

async function consentWithHome() {
  a.app.savePlace('home', place('Nhà A'));
  await a.app.giveConsent(driver.id);
  await settleBoth();
}

describe('consent', () => {
  test('starts off, and until then nothing is sent or accepted', async () => {
    a.app.savePlace('home', place('Nhà A'));
    await settleBoth();
    expect(JSON.stringify(a.sent)).not.toContain('Nhà A');
    expect(b.saved).toEqual({});
    const merge = { action: 'merge', profile: EMPTY_PROFILE };
    expect(await outcome(driver.call('syncProfile', merge))).toBe(
      'consent_required',
    );
  });

  test('is recorded with its time and wording', async () => {
    const before = Date.now();
    await consentWithHome();
    const { consent } = (await userRef(driver.id).get()).data();
    expect(consent).toEqual({
      at: b.app.useSync.getState().consentedAt,
      textVersion: 1,
    });
    expect(consent.at).toBeGreaterThanOrEqual(before);
    expect(b.saved.home).toEqual(place('Nhà A'));
  });

  test('withdrawn offline deletes the copies later, and the other phone cannot put them back', async () => {
    await consentWithHome();
    a.network = b.network = 'off';
    await a.app.withdrawConsent(driver.id);
    b.app.savePlace('work', place('Cơ quan B'));
    await a.launch();
    expect(await copies(driver)).toBe(1);

    await settleBoth();
    expect(await copies(driver)).toBe(0);
    expect(JSON.stringify(b.sent)).not.toContain('Cơ quan B');
    expect(b.app.useSync.getState().consentedAt).toBeNull();
    expect(Object.keys(b.saved).sort()).toEqual(['home', 'work']);
  });
});

describe('two phones', () => {
  beforeEach(consentWithHome);

  test('keep the changes that each made offline', async () => {
    a.network = b.network = 'off';
    a.app.recordSearch('chợ', place('Chợ'));
    a.app.changeSettings({ cameraWarnM: 900 });
    b.app.recordSearch('ga', place('Ga'));
    b.app.savePlace('work', place('Cơ quan'));
    b.app.changeSettings({ etcBalanceVnd: 50_000 });
    await settleBoth();

    for (const phone of [a, b]) {
      expect(queries(phone)).toEqual(['chợ', 'ga']);
      expect(phone.saved).toEqual({
        home: place('Nhà A'),
        work: place('Cơ quan'),
      });
      expect(phone.settings).toMatchObject({
        cameraWarnM: 900,
        etcBalanceVnd: 50_000,
      });
    }
  });

  test('do not revive what one deleted', async () => {
    a.app.recordSearch('chợ', place('Chợ'));
    await settleBoth();
    b.network = 'off';
    b.app.recordSearch('ga', place('Ga'));
    a.app.clearHistory();
    a.app.removePlace('home');
    await settleBoth();

    for (const phone of [a, b]) {
      expect(queries(phone)).toEqual(['ga']);
      expect(phone.saved.home).toBeNull();
    }
  });

  test("give a new phone the account's settings, over its onboarding choice", async () => {
    a.app.changeSettings({ vehicle: 'truck_heavy', heightM: 4.2 });
    await settleBoth();
    const newPhone = await Phone.of(null);
    newPhone.app.chooseVehicle('truck_heavy');
    await newPhone.signIn(driver);
    expect(newPhone.settings.heightM).toBe(4.2);
  });

  test('upload nothing once they agree', async () => {
    b.sent.length = 0;
    await b.settle();
    expect(new Set(b.sent.map(request => request.action))).toEqual(
      new Set(['read']),
    );
  });

  test('repair a server copy that was written in the wrong shape', async () => {
    await syncedRef(driver.id, 'history').set({
      searches: [7],
      removed: [],
      horizon: 0,
    });
    a.app.recordSearch('chợ', place('Chợ'));
    await settleBoth();
    expect(queries(b)).toEqual(['chợ']);
  });

  test('sync a full history of the longest entries', async () => {
    const long = 'ữ'.repeat(1000);
    for (let i = 0; i < 300; i++) {
      a.app.recordSearch(long, {
        lat: (i % 50) / 7,
        lon: 106.7,
        name: long,
        address: long,
      });
    }
    await settleBoth();
    expect(b.searches).toHaveLength(50);
  });
});

describe('one phone', () => {
  test("gives a guest's places to the account that signs in", async () => {
    const guest = await Phone.of(null);
    guest.app.savePlace('home', place('Nhà khách'));
    await guest.signIn(driver);
    expect(guest.saved.home).toEqual(place('Nhà khách'));
  });

  test('passes no place or report of one account to the next', async () => {
    a.app.recordSearch('chợ', place('Chợ'));
    await consentWithHome();
    a.network = 'off';
    await a.app.queueReport(driver.id, {
      sighting: newSighting(),
      note: '',
      photo: null,
    });
    await a.app.signOut();
    expect(a.secrets.clear).toHaveBeenCalled();

    const next = await signUp();
    a.network = 'on';
    await a.signIn(next);
    expect(a.app.useSync.getState().consentedAt).toBeNull();
    await a.app.giveConsent(next.id);
    expect([
      a.saved,
      a.searches,
      await copies(next),
      await next.reports(),
    ]).toEqual([{}, [], 0, []]);

    await a.signIn(driver);
    expect(await driver.reports()).toHaveLength(1);
  });

  test('takes back a report that is deleted while on its way', async () => {
    a.account = {
      ...driver,
      call(name, request) {
        if (name === 'submitReport') a.app.discardUnsent(request.clientId);
        return driver.call(name, request);
      },
    };
    await a.app.queueReport(driver.id, {
      sighting: newSighting(),
      note: 'nhầm',
      photo: null,
    });
    await a.settle();
    expect(JSON.stringify(a.sent)).toContain('nhầm');
    expect(await driver.reports()).toEqual([]);
  });

  test('keeps its data when signed out after a deletion that never arrived', async () => {
    a.app.savePlace('home', place('Nhà A'));
    a.network = 'off';
    expect(await outcome(a.app.deleteAccount())).toBe('offline');
    await settleBoth();
    await a.signIn(null);
    await a.signIn(driver);
    expect(a.saved.home).toEqual(place('Nhà A'));
  });

  test('sends a report exactly once through restarts and lost answers', async () => {
    a.network = 'off';
    await a.app.queueReport(driver.id, {
      sighting: newSighting(),
      note: 'ghi chú',
      photo: PHOTO,
    });
    for (a.network of ['off', 'lossy', 'lossy']) {
      await a.launch();
      expect(a.disk).toContain(PHOTO);
    }
    await settleBoth();
    expect(await driver.reports()).toMatchObject([
      { note: 'ghi chú', hasPhoto: true },
    ]);
    expect(a.disk).not.toMatch(/ghi chú|outbox-photo/);
  });
});

describe('a deletion', () => {
  beforeEach(async () => {
    await consentWithHome();
    a.network = 'off';
    await a.app.queueReport(driver.id, {
      sighting: newSighting(),
      note: '',
      photo: PHOTO,
    });
    await a.settle();
    a.network = 'lossy';
    expect(await outcome(a.app.deleteAccount())).toBe('timeout');
    a.network = 'on';
  });

  const expectClean = phone =>
    expect(phone.disk).not.toMatch(
      new RegExp(`${driver.id}|Nhà A|outbox-photo`),
    );

  test('whose answer was lost clears the phone on a retry', async () => {
    expect(a.saved.home).toEqual(place('Nhà A'));
    await a.app.deleteAccount();
    expectClean(a);
  });

  test('whose answer was lost clears the phone when Firebase signs the user out', async () => {
    a.account = null;
    await a.launch();
    expectClean(a);
  });

  test("signs the other phone out and erases the account's data there", async () => {
    await b.app.queueReport(driver.id, {
      sighting: newSighting(),
      note: '',
      photo: PHOTO,
    });
    await b.settle();
    expect(b.account).toBeNull();
    expectClean(b);
  });
});
