import { fetch } from 'expo/fetch';
import type { Redirects } from '../shared/services/device';

/** Uses Expo's fetch, because React Native's follows every redirect whatever it is told. */
export const redirects: Redirects = {
  async next(url) {
    const { status, headers } = await fetch(url, {
      method: 'HEAD',
      redirect: 'manual',
      credentials: 'omit',
    });
    return status >= 300 && status < 400 ? headers.get('location') : null;
  },
};
