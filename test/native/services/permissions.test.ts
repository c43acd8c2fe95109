import { Platform } from 'react-native';

let permissions, openSettings;
beforeEach(() => {
  permissions = load(`permissions/${phone.os}`)[`${phone.os}Permissions`];
  ({ openSettings } = phone.native.RNPermissions);
});

const PRECISE = {
  android: 'ACCESS_FINE_LOCATION',
  ios: 'LOCATION_WHEN_IN_USE',
}[Platform.OS];

test('a fresh install has nothing, and checking shows no prompt', async () => {
  const androidOnly = phone.os === 'android' ? 'denied' : 'unsupported';
  expect(await permissions.check()).toEqual({
    location: 'denied',
    backgroundLocation: 'denied',
    notifications: 'denied',
    overlay: androidOnly,
    battery: androidOnly,
  });
  expect(phone.prompts).toEqual([]);
});

test.each(['location', 'backgroundLocation', 'notifications'])(
  'the prompt grants %s',
  async name => {
    await permissions.request(name);
    expect(await permissions.check()).toMatchObject({ [name]: 'granted' });
    expect(openSettings).not.toHaveBeenCalled();
  },
);

test('a first refusal is left at that; with no prompt left, the settings open', async () => {
  phone.answers[PRECISE] = phone.os === 'ios' ? 'blocked' : 'denied';
  await permissions.request('location');
  expect(openSettings).not.toHaveBeenCalled();

  phone.permissions[PRECISE] = 'blocked';
  await permissions.request('location');
  expect(openSettings).toHaveBeenCalledWith('application');
});

test('approximate location is told apart, and can be made precise', async () => {
  phone.permissions = {
    ACCESS_COARSE_LOCATION: 'granted',
    LOCATION_WHEN_IN_USE: 'granted',
  };
  phone.accuracy = 'reduced';
  expect(await permissions.check()).toMatchObject({
    location: 'approximate',
    backgroundLocation: 'denied',
  });
  await permissions.request('location');
  expect(await permissions.check()).toMatchObject({ location: 'granted' });
});

test('location switched off is told apart, and leads to the settings', async () => {
  await permissions.request('location');
  phone.locationOn = false;
  expect(await permissions.check()).toMatchObject({ location: 'off' });
  await permissions.request('location');
  const opened = phone.native.IntentAndroid?.sendIntent ?? openSettings;
  expect(opened.mock.lastCall[0]).toBe(
    {
      android: 'android.settings.LOCATION_SOURCE_SETTINGS',
      ios: 'application',
    }[phone.os],
  );
});

if (Platform.OS === 'android') {
  test('background location is asked for after location, as Android demands', async () => {
    await permissions.request('backgroundLocation');
    expect(phone.prompts).toEqual([
      PRECISE,
      'ACCESS_COARSE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
    ]);
  });

  test('before Android 10, background location comes with location', async () => {
    phone.permissions.ACCESS_BACKGROUND_LOCATION = 'unavailable';
    expect(await permissions.check()).toMatchObject({
      backgroundLocation: 'denied',
    });
    await permissions.request('location');
    expect(await permissions.check()).toMatchObject({
      backgroundLocation: 'granted',
    });
  });

  test('the overlay and the battery exemption each have their page', async () => {
    const { IntentAndroid, NotifeeApiModule, BubbleAndroid } = phone.native;
    await permissions.request('overlay');
    await permissions.request('battery');
    expect(IntentAndroid.sendIntent.mock.lastCall[0]).toMatch(
      /MANAGE_OVERLAY_PERMISSION$/,
    );
    expect(NotifeeApiModule.openBatteryOptimizationSettings).toHaveBeenCalled();

    BubbleAndroid.isAllowed.mockReturnValue(true);
    NotifeeApiModule.isBatteryOptimizationEnabled.mockResolvedValue(false);
    expect(await permissions.check()).toMatchObject({
      overlay: 'granted',
      battery: 'granted',
    });
  });

  test('a phone with no overlay page opens the app’s own', async () => {
    phone.native.IntentAndroid.sendIntent.mockRejectedValue(
      new Error('Could not launch Intent'),
    );
    await permissions.openSettings('overlay');
    expect(openSettings).toHaveBeenCalledWith('application');
  });
}
