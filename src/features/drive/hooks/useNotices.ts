import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import type { BannerProps } from '../../../shared/components/Banner';
import { services } from '../../../shared/services';
import { dismissInterrupted, useDrive } from '../../../store/drive/state';
import { useVoices } from '../../../store/drive/voice';
import { requestPermission, usePermissions } from '../../../store/permissions';
import { refreshHazards, useRoadData } from '../../../store/roadData';
import { useUnsavedNotice } from '../../settings/hooks/useUnsavedNotice';

type Notice = BannerProps | null;

function usePositionNotice(): Notice {
  const { t } = useTranslation();
  const location = usePermissions(permissions => permissions.location);
  const gps = useDrive(({ state }) => state.gps);
  if (location !== 'granted') {
    return {
      tone: 'danger',
      icon: 'map-marker-off-outline',
      text: t(`map.location.${location}`),
      action: {
        label: t('map.openSettings'),
        onPress: () => services().permissions.openSettings('location'),
      },
    };
  }
  if (gps === 'good') return null;
  return {
    tone: ({ waiting: 'info', coasting: 'caution', lost: 'danger' } as const)[
      gps
    ],
    icon: gps === 'lost' ? 'crosshairs-off' : 'crosshairs-question',
    text: t(`map.gps.${gps}`),
  };
}

function useDataNotice(): Notice {
  const { t } = useTranslation();
  const { status, offline, progress } = useRoadData();
  if (status === 'unavailable') {
    return {
      tone: 'danger',
      icon: 'database-off-outline',
      text: t('map.data.unavailable'),
      action: { label: t('common.retry'), onPress: refreshHazards },
    };
  }
  if (status === 'syncing') {
    const percent = Math.round(progress * 100);
    return {
      icon: 'cloud-download-outline',
      text: t('map.data.loading', { percent }),
    };
  }
  return offline
    ? {
        tone: 'caution',
        icon: 'cloud-off-outline',
        text: t('map.data.offline'),
      }
    : null;
}

/** Advice that was closed stays closed until the next launch. Settings always shows it. */
const useClosed = create(() => ({ background: false, voice: false }));

function useAdvice(): Notice {
  const { t } = useTranslation();
  const closed = useClosed();
  const { battery, backgroundLocation } = usePermissions();
  const interrupted = useDrive(drive => drive.interrupted);
  const driving = useDrive(drive => drive.driving);
  const voiceless = useVoices(({ voices }) => voices?.length === 0);
  if (interrupted) {
    const curable = battery === 'denied';
    const exempt = () => requestPermission('battery').then(dismissInterrupted);
    return {
      tone: 'caution',
      icon: 'battery-alert-variant-outline',
      text: t(curable ? 'map.advice.batterySaver' : 'map.advice.interrupted'),
      action: curable
        ? { label: t('settings.battery.ask'), onPress: exempt }
        : undefined,
      onDismiss: dismissInterrupted,
    };
  }
  if (driving && backgroundLocation === 'denied' && !closed.background) {
    return {
      tone: 'caution',
      icon: 'cellphone-lock',
      text: t('map.advice.foregroundOnly'),
      action: {
        label: t('settings.backgroundLocation.ask'),
        onPress: () => requestPermission('backgroundLocation'),
      },
      onDismiss: () => useClosed.setState({ background: true }),
    };
  }
  if (voiceless && !closed.voice) {
    return {
      icon: 'account-voice-off',
      text: t('settings.voice.missing'),
      action: {
        label: t('settings.voice.install'),
        onPress: () => services().speech.installVoice(),
      },
      onDismiss: () => useClosed.setState({ voice: true }),
    };
  }
  return null;
}

/** What weakens the alerts always shows. Anything else waits for a clear screen, one at a time. */
export function useNotices(): BannerProps[] {
  const faults = [usePositionNotice(), useDataNotice()].filter(
    notice => notice !== null,
  );
  const rest = [useUnsavedNotice(), useAdvice()].filter(
    notice => notice !== null,
  );
  const alerting = useDrive(
    ({ state, underWay }) => underWay && state.ahead.some(item => item.alerted),
  );
  return faults.length > 0 || alerting ? faults : rest.slice(0, 1);
}
