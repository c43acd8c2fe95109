import { refusal, resolving } from './parts';

/** `phone.permissions` and `phone.answers` go by the last part of a permission's name. */
export function permissionModules(phone) {
  Object.assign(phone, {
    locationOn: true,
    accuracy: 'full',
    permissions: {},
    answers: {},
    prompts: [],
  });
  const nameOf = (permission: string) => permission.split('.').pop()!;
  const statusOf = permission =>
    phone.permissions[nameOf(permission)] ?? 'denied';

  // Android tells that a permission is blocked only when it is requested.
  const check = permission =>
    phone.os === 'android' && statusOf(permission) === 'blocked'
      ? 'denied'
      : statusOf(permission);

  function request(permission: string) {
    const name = nameOf(permission);
    if (statusOf(name) === 'denied') {
      phone.prompts.push(name);
      phone.permissions[name] = phone.answers[name] ?? 'granted';
    }
    return statusOf(name);
  }

  const each = ask => async permissions =>
    Object.fromEntries(permissions.map(name => [name, ask(name)]));

  return {
    LocationSwitch: { isOn: async () => phone.locationOn },
    RNPermissions: {
      check: async permission => check(permission),
      request: async permission => request(permission),
      checkMultiple: each(check),
      requestMultiple: each(request),
      checkNotifications: async () => ({ status: check('POST_NOTIFICATIONS') }),
      requestNotifications: async () => ({
        status: request('POST_NOTIFICATIONS'),
      }),
      async checkLocationAccuracy() {
        if (check('LOCATION_WHEN_IN_USE') === 'granted') return phone.accuracy;
        throw refusal('cannot_check_location_accuracy');
      },
      requestLocationAccuracy: jest.fn(async () => (phone.accuracy = 'full')),
      openSettings: resolving(),
    },
  };
}
