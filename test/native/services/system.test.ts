function changesOf(signal) {
  const changes = [];
  signal.subscribe(value => changes.push(value));
  return changes;
}

test('the app is on screen under a system prompt, and each change is told once', () => {
  const changes = changesOf(load('signals').foreground);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    phone.setAppState,
  );
  expect(changes).toEqual([false, true]);
});

test('online follows the connection, and polls no address', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockImplementation();
  const changes = changesOf(load('signals').online);
  await pass(120_000);
  for (const isConnected of [false, true, null]) {
    phone.emit('netInfo.networkStatusDidChange', { isConnected });
  }
  expect(changes).toEqual([false, true]);
  expect(fetch).not.toHaveBeenCalled();
});

test('the clock repeats a task until it is stopped', async () => {
  const task = jest.fn();
  const stop = load('clock').clock.every(1000, task);
  await pass(2500);
  stop();
  await pass(2500);
  expect(task).toHaveBeenCalledTimes(2);
});

test('the screen is kept awake again on each return, until that is switched off', () => {
  const keepAwake = load('keepAwake').createKeepAwake();
  for (const awake of [true, false]) {
    keepAwake.set(awake);
    ['background', 'active'].forEach(phone.setAppState);
  }
  expect(phone.native.KeepAwake.activate).toHaveBeenCalledTimes(2);
  expect(phone.native.KeepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('the bubble reaches Android’s overlay, and is harmless on iOS', () => {
  const { bubble } = load('bubble');
  bubble.show({ speed: '58', limit: '50', speeding: true, alert: 'Camera' });
  bubble.hide();
  const { show, hide } = phone.native.BubbleAndroid ?? {};
  expect([show?.mock.calls, hide?.mock.calls]).toEqual(
    {
      android: [[['58', '50', true, 'Camera']], [[]]],
      ios: [undefined, undefined],
    }[phone.os],
  );
});

test('a share that the driver cancels resolves', async () => {
  const { open } = phone.native.RNShare;
  open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await load('sharing').sharing.share('Chợ Bến Thành');
  expect(open.mock.lastCall[0].message).toBe('Chợ Bến Thành');
});
