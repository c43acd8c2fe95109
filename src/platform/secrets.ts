import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../shared/services/device';

/** Readable during a drive with the screen locked, with no fingerprint, and never backed up. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

async function clear(): Promise<void> {
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
}

/** The iOS keychain outlives an uninstall, and would sign the last owner back in. */
async function clearAfterInstall(): Promise<void> {
  const install = createAsyncStorage('install');
  if (await install.getItem('launched')) return;
  await clear();
  await install.setItem('launched', 'yes');
}

/** Each key is a `service` of its own, since the keychain holds one value for each. */
export function createSecrets(): Secrets {
  const ready = clearAfterInstall();
  return {
    async getItem(service) {
      await ready;
      const item = await getGenericPassword({ service });
      return item ? item.password : null;
    },
    async setItem(service, value) {
      await ready;
      await setGenericPassword(service, value, { service, ...PROTECTION });
    },
    async removeItem(service) {
      await ready;
      await resetGenericPassword({ service });
    },
    clear,
  };
}
