import { Platform } from 'react-native';
import { t } from '../../../src/i18n';
import { approachCamera, getSpokenTexts, setUpDriver } from '../phone/driver';
import { DESTINATION, ROUTE } from '../phone/server';

const CAMERA_SENTENCE = expect.stringContaining('camera phạt nguội');

const loadStore = (name: string) => require(`../../../src/store/${name}`);

const getNotifications = () =>
  phone.native.NotifeeApiModule.displayNotification.mock.calls.flat();

async function launchApp() {
  require('../../../index');
  await pass(1000);
}

async function setAppState(state: 'active' | 'background') {
  phone.setAppState(state);
  await pass();
}

async function startBackgroundDrive() {
  await launchApp();
  loadStore('drive/session').startDrive();
  await pass();
  await setAppState('background');
}

async function disableLocation() {
  phone.locationOn = false;
  // iOS reports every location permission as blocked while location is off.
  phone.permissions.LOCATION_ALWAYS = 'blocked';
  phone.emit('geolocationError', { code: 2, PERMISSION_DENIED: 1 });
  await pass(1000);
}

beforeEach(() => setUpDriver(phone));

test('a drive speaks alerts in the background', async () => {
  await startBackgroundDrive();
  await approachCamera(phone, 700, 550);
  expect(getSpokenTexts(phone)).toEqual([CAMERA_SENTENCE]);
});

test('one location watch serves the foreground and the background', async () => {
  await startBackgroundDrive();
  await approachCamera(phone, 700, 550);
  await setAppState('active');
  expect(phone.native.RNCGeolocation.startObserving).toHaveBeenCalledTimes(1);
  expect(phone.native.RNCGeolocation.stopObserving).not.toHaveBeenCalled();
});

test('the location watch stops in the background without a drive', async () => {
  await launchApp();
  await setAppState('background');
  expect(phone.native.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
});

test('without background location, a drive alerts only in the foreground', async () => {
  phone.permissions.ACCESS_BACKGROUND_LOCATION = 'denied';
  phone.permissions.LOCATION_ALWAYS = 'blocked';
  await startBackgroundDrive();
  await approachCamera(phone, 700, 550);
  expect(getSpokenTexts(phone)).toEqual([]);

  await setAppState('active');
  await approachCamera(phone, 540, 450);
  expect(getSpokenTexts(phone)).toEqual([CAMERA_SENTENCE]);
});

test('disabling location in the background is spoken within a second', async () => {
  await startBackgroundDrive();
  await disableLocation();
  expect(getSpokenTexts(phone)).toEqual([t('phone.outage.speech')]);
});

test('disabling location in the background leaves a notification', async () => {
  const { displayNotification, cancelNotification } =
    phone.native.NotifeeApiModule;
  const titlesById = new Map();
  displayNotification.mockImplementation(async ({ id, title }) =>
    titlesById.set(id, title),
  );
  cancelNotification.mockImplementation(async id => titlesById.delete(id));

  await startBackgroundDrive();
  await disableLocation();
  expect(titlesById.get('alert')).toBe(t('phone.outage.title'));
});

test('the app starts even if the permission check rejects', async () => {
  phone.native.LocationSwitch.isOn = () => Promise.reject(new Error('failed'));
  await launchApp();
  expect(loadStore('start').useStarted.getState()).toBe(true);
});

test('a trip that resumes after the process was killed is reported as interrupted', async () => {
  await launchApp();
  const journey = { destination: DESTINATION, waypoints: [], route: ROUTE };
  loadStore('trip').beginTrip(journey);
  await pass();

  restartProcess();
  setUpDriver(phone);
  await launchApp();
  expect(loadStore('drive/state').useDrive.getState()).toMatchObject({
    driving: true,
    interrupted: true,
  });
});

if (Platform.OS === 'android') {
  test('alerts resume in the background when location is enabled again', async () => {
    await startBackgroundDrive();
    await disableLocation();
    phone.locationOn = true;
    await pass(10_000);
    await approachCamera(phone, 700, 550);
    expect(getSpokenTexts(phone)).toContainEqual(CAMERA_SENTENCE);
  });

  test('the service notification shows the next alert', async () => {
    await startBackgroundDrive();
    await approachCamera(phone, 700, 550);
    expect(getNotifications().at(-1)).toMatchObject({
      id: 'drive',
      body: 'Camera phạt nguội · 550\u00a0m',
    });
  });

  test('the bubble shows in the background and hides in the foreground', async () => {
    const { isAllowed, show, hide } = phone.native.BubbleAndroid;
    isAllowed.mockReturnValue(true);
    await startBackgroundDrive();
    loadStore('settings').changeSettings({ bubbleOn: true });
    await approachCamera(phone, 700, 550);
    expect(show).toHaveBeenLastCalledWith(
      '36',
      '–',
      false,
      'Camera phạt nguội · 550\u00a0m',
    );
    expect(hide).not.toHaveBeenCalled();

    await setAppState('active');
    expect(hide).toHaveBeenCalledTimes(1);
  });
} else {
  test('an alert in the background posts a notification', async () => {
    await startBackgroundDrive();
    await approachCamera(phone, 700, 550);
    expect(getNotifications()).toMatchObject([{ title: 'Camera phạt nguội' }]);
  });
}
