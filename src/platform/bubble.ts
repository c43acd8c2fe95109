import type { Bubble } from '../shared/services/device';
import NativeBubble from './specs/NativeBubbleAndroid';

export const bubble: Bubble = {
  show: ({ speed, limit, speeding, alert }) =>
    NativeBubble?.show(speed, limit, speeding, alert),
  hide: () => NativeBubble?.hide(),
};
