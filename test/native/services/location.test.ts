const COORDS = {
  latitude: 10.7769,
  longitude: 106.7009,
  accuracy: 5,
  speed: 12,
  heading: 90,
};
const sendError = async code => {
  phone.emit('geolocationError', {
    code,
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
  });
  await pass();
};

function watch() {
  const fixes = [];
  const onFailure = jest.fn();
  const stop = load('location').location.watch(
    fix => fixes.push(fix),
    onFailure,
  );
  return { fixes, onFailure, stop };
}

test('asks for a precise fix every second, in the background too, with no prompt', () => {
  watch();
  const { setConfiguration, startObserving } = phone.native.RNCGeolocation;
  expect(setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });
  expect(startObserving).toHaveBeenCalledWith(
    expect.objectContaining({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
    }),
  );
});

test('a negative speed or heading is unknown, and zero is stopped or north', () => {
  const { fixes } = watch();
  phone.sendPosition({ ...COORDS, speed: -1, heading: -1 }, 1000.4);
  phone.sendPosition({ ...COORDS, speed: 0, heading: 0 }, 2000);
  const place = { lat: 10.7769, lon: 106.7009, accuracyM: 5 };
  expect(fixes).toEqual([
    { ...place, timeMs: 1000, speedMps: null, courseDeg: null },
    { ...place, timeMs: 2000, speedMps: 0, courseDeg: 0 },
  ]);
});

test('a negative accuracy is unknown on Android, and no fix at all on iOS', () => {
  const { fixes } = watch();
  phone.sendPosition({ ...COORDS, accuracy: -1 });
  expect(fixes.map(fix => fix.accuracyM)).toEqual(
    { android: [null], ios: [] }[phone.os],
  );
});

test('a tunnel is no failure', async () => {
  const { fixes, onFailure } = watch();
  await sendError(2);
  phone.sendPosition(COORDS);
  expect(onFailure).not.toHaveBeenCalled();
  expect(fixes).toHaveLength(1);
});

test('fails when permission is withdrawn or location is switched off', async () => {
  const { onFailure } = watch();
  await sendError(1);
  expect(onFailure).toHaveBeenCalledTimes(1);
  phone.locationOn = false;
  await sendError(2);
  expect(onFailure).toHaveBeenCalledTimes(2);
});

test('stopping an old watch again leaves the new one running', () => {
  const old = watch();
  old.stop();
  const { fixes } = watch();
  old.stop();
  phone.sendPosition(COORDS);
  expect([old.fixes.length, fixes.length]).toEqual([0, 1]);
  expect(phone.native.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
});
