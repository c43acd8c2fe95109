import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { colors } from '../shared/constants/theme';
import type { BackgroundService, Notice } from '../shared/services/device';
import { foreground } from './signals';
import WakeLock from './specs/NativeWakeLockAndroid';

const STOP_ACTION = 'stop';

/** Each is one notification, replaced in place, on a silent channel of the same id. */
const IMPORTANCE = {
  drive: AndroidImportance.LOW,
  alert: AndroidImportance.HIGH,
};
type Kind = keyof typeof IMPORTANCE;

const createChannel = (id: Kind) =>
  notifee.createChannel({
    id,
    name: t(`phone.channel.${id}`),
    importance: IMPORTANCE[id],
    vibration: false,
  });

/** On Android, Notifee reads titles and bodies as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

async function display(id: Kind, notice: Notice, extra?: NotificationAndroid) {
  await notifee.displayNotification({
    id,
    title: asText(notice.title),
    body: asText(notice.body),
    android: {
      channelId: id,
      smallIcon: 'ic_notification',
      color: colors.accent,
      category: AndroidCategory.NAVIGATION,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default' },
      ...extra,
    },
    // Gets through the Driving focus.
    ios: { interruptionLevel: 'timeSensitive' },
  });
}

const displayDrive = (notice: Notice, extra?: NotificationAndroid) =>
  display('drive', notice, {
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    actions: [{ title: t('phone.stop'), pressAction: { id: STOP_ACTION } }],
    ...extra,
  });

async function notify(notice: Notice): Promise<void> {
  await createChannel('alert');
  await display('alert', notice);
}

function createForegroundService(): BackgroundService {
  let drive: { onStopPressed(): void; end(): void } | null = null;
  let ended = Promise.resolve();

  // The service, and JavaScript's timers in the background, last as long as this task.
  notifee.registerForegroundService(() => ended);

  async function takeEvent({ type, detail }: Event): Promise<void> {
    const pressed = type === EventType.ACTION_PRESS && detail.pressAction?.id;
    if (pressed === STOP_ACTION) drive?.onStopPressed();
  }
  notifee.onForegroundEvent(takeEvent);
  notifee.onBackgroundEvent(takeEvent);

  return {
    async start(notice, onStopPressed) {
      await createChannel('drive');
      // Android's own refusal would be a crash beyond the reach of JavaScript.
      if (!foreground.get()) throw new Error('The app is no longer on screen');
      ended = new Promise(end => (drive = { onStopPressed, end }));
      await displayDrive(notice, {
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
      });
      // The service holds no wake lock, so the CPU would suspend when fixes stop, as in a tunnel.
      WakeLock?.acquire();
    },

    // A plain notification with the same id, which cannot start the service from the background.
    async update(notice) {
      if (drive) await displayDrive(notice);
    },

    async stop() {
      drive?.end();
      drive = null;
      WakeLock?.release();
      await notifee.stopForegroundService();
      await notifee.cancelNotification('drive');
    },

    notify,
  };
}

const nothing = async () => {};

/** Call it as the bundle loads. iOS has no service: the location watch keeps the app running. */
export const createBackground = (): BackgroundService =>
  Platform.OS === 'android'
    ? createForegroundService()
    : {
        start: nothing,
        update: nothing,
        stop: () => notifee.cancelNotification('alert'),
        notify,
      };
