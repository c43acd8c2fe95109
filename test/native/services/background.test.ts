import { Platform } from 'react-native';

const NOTICE = { title: 'Đang cảnh báo', body: 'Camera, 300 m' };
const EVENT = 'app.notifee.notification-event';
const pressOf = id => ({ type: 2, detail: { pressAction: { id } } });

let background, notifee;
beforeEach(() => {
  background = load('background').createBackground();
  notifee = phone.native.NotifeeApiModule;
});

const shown = () =>
  notifee.displayNotification.mock.calls.map(([notification]) => notification);
const startTask = (name, data) =>
  require('react-native').AppRegistry.startHeadlessTask(1, name, data);

test('a name with markup in it stays text', async () => {
  await background.notify({ title: 'Trạm <b>A</b> & B', body: '<1 km' });
  expect(shown()).toMatchObject([
    {
      android: { title: 'Trạm &lt;b&gt;A&lt;/b&gt; &amp; B', body: '&lt;1 km' },
      ios: { title: 'Trạm <b>A</b> & B', body: '<1 km' },
    }[phone.os],
  ]);
});

if (Platform.OS === 'ios') {
  test('a drive shows no notification of its own, and an alert gets through a focus', async () => {
    await background.start(NOTICE, jest.fn());
    await background.update(NOTICE);
    await background.notify(NOTICE);
    expect(shown()).toMatchObject([
      { id: 'alert', ios: { interruptionLevel: 'timeSensitive' } },
    ]);
    await background.stop();
    expect(notifee.cancelNotification).toHaveBeenCalledWith('alert');
  });
} else {
  test('starts a location service once, and updates its notification in place', async () => {
    await background.start(NOTICE, jest.fn());
    await background.update({ ...NOTICE, body: 'Camera, 200 m' });
    const [started, updated] = shown();
    expect(started.android).toMatchObject({
      channelId: notifee.createChannel.mock.lastCall[0].id,
      asForegroundService: true,
      foregroundServiceTypes: [8],
    });
    expect(updated).toMatchObject({
      id: started.id,
      body: 'Camera, 200 m',
      android: {
        asForegroundService: false,
        ongoing: true,
        actions: [{ title: 'Dừng' }],
      },
    });
  });

  test('the service’s task lasts until the drive stops, and nothing shows after', async () => {
    const { notifyTaskFinished } = phone.native.HeadlessJsTaskSupport;
    await background.start(NOTICE, jest.fn());
    startTask('app.notifee.foreground-service-headless-task', {});
    await pass(3_600_000);
    expect(notifyTaskFinished).not.toHaveBeenCalled();

    await background.stop();
    await background.update(NOTICE);
    expect(notifyTaskFinished).toHaveBeenCalled();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
    expect(shown()).toHaveLength(1);
  });

  test('a task that starts after the drive has stopped ends at once', async () => {
    await background.start(NOTICE, jest.fn());
    await background.stop();
    startTask('app.notifee.foreground-service-headless-task', {});
    await pass();
    expect(
      phone.native.HeadlessJsTaskSupport.notifyTaskFinished,
    ).toHaveBeenCalled();
  });

  test('holds a wake lock from start to stop', async () => {
    const { acquire, release } = phone.native.WakeLockAndroid;
    await background.start(NOTICE, jest.fn());
    expect(acquire).toHaveBeenCalledTimes(1);
    expect(release).not.toHaveBeenCalled();
    await background.stop();
    expect(release).toHaveBeenCalledTimes(1);
  });

  test('acquires no wake lock when the service fails to start', async () => {
    notifee.displayNotification.mockRejectedValue(new Error('invalid icon'));
    await expect(background.start(NOTICE, jest.fn())).rejects.toThrow();
    expect(phone.native.WakeLockAndroid.acquire).not.toHaveBeenCalled();
  });

  test('Stop is heard on screen and in the background', async () => {
    const onStop = jest.fn();
    await background.start(NOTICE, onStop);
    const { id } = shown()[0].android.actions[0].pressAction;
    phone.emit(EVENT, pressOf('default'));
    expect(onStop).not.toHaveBeenCalled();
    phone.emit(EVENT, pressOf(id));
    startTask(EVENT, pressOf(id));
    expect(onStop).toHaveBeenCalledTimes(2);
  });

  test('refuses to start once the app has left the screen', async () => {
    const starting = background.start(NOTICE, jest.fn());
    phone.setAppState('background');
    await expect(starting).rejects.toThrow('no longer on screen');
    expect(shown()).toEqual([]);
  });
}
