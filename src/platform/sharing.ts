import Share from 'react-native-share';
import type { Sharing } from '../shared/services/device';

export const sharing: Sharing = {
  async share(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
