import type {
  PushChannel,
  PushMessage,
} from '../../src/shared/services/remote';
import { createEmitter } from './emitter';

const messages = createEmitter<PushMessage>();

export const TEST_PUSHES = {
  'Hazards changed': { type: 'hazards_changed' },
  'Flood alert': {
    type: 'alert',
    title: 'Đường ngập',
    body: 'Nguyễn Hữu Cảnh ngập sâu, hãy đi đường khác.',
  },
} satisfies Record<string, PushMessage>;

export const sendPush = messages.emit;

export const push: PushChannel = {
  register: () => Promise.resolve(),
  onMessage: messages.subscribe,
};
