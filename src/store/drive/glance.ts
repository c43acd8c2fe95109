import { dequal } from 'dequal';
import type { AlertEvent, DriveState } from '../../core/alerts/types';
import { vehicleFrom } from '../../core/settings/settings';
import { t } from '../../i18n';
import { formatRoughDistance } from '../../i18n/format';
import { hazardTitle } from '../../i18n/hazardText';
import { services } from '../../shared/services';
import type { BubbleContent } from '../../shared/services/device';
import { usePermissions } from '../permissions';
import { useSettings } from '../settings';
import { useDrive } from './state';

const vehicle = () => vehicleFrom(useSettings.getState());

/** The next alert in a few words, or nothing. */
export function nextAlertText({ gps, ahead }: DriveState): string {
  if (gps === 'lost') return t('alerts.notice.gpsLost');
  const onRoad = ahead.filter(({ sideRoad }) => !sideRoad);
  const next = onRoad.find(({ alerted }) => alerted) ?? onRoad[0];
  if (!next) return '';
  return t('alerts.notice.next', {
    title: hazardTitle(next.hazard, vehicle()),
    distance: formatRoughDistance(next.distanceM),
  });
}

const drivingUnseen = () =>
  useDrive.getState().driving &&
  !services().foreground.get() &&
  usePermissions.getState().backgroundLocation === 'granted';

function bubbleContent(): BubbleContent | null {
  const wanted =
    drivingUnseen() &&
    useSettings.getState().bubbleOn &&
    usePermissions.getState().overlay === 'granted';
  if (!wanted) return null;
  const { state } = useDrive.getState();
  const located = state.gps === 'good' || state.gps === 'coasting';
  return {
    speed: located ? String(Math.round(state.speedKmh)) : '–',
    limit: String(state.limit?.kmh ?? '–'),
    speeding: state.speeding,
    alert: nextAlertText(state),
  };
}

let shown: BubbleContent | null = null;

function updateBubble(): void {
  const content = bubbleContent();
  if (dequal(content, shown)) return;
  shown = content;
  if (content) services().bubble.show(content);
  else services().bubble.hide();
}

function notifyOf({ type, hazard, distanceM, spoken }: AlertEvent): void {
  const warnsAhead = type === 'camera' || type === 'sign' || type === 'toll';
  if (!spoken || !warnsAhead || !hazard || distanceM === null) return;
  if (hazard.subtype === 'monitoring') return;
  void services().background.notify({
    title: hazardTitle(hazard, vehicle()),
    body: t('alerts.notice.distance', {
      distance: formatRoughDistance(distanceM),
    }),
  });
}

/** What a driver sees from behind another app: the bubble, or notifications where there can be none. */
export function startGlance(): void {
  services().foreground.subscribe(updateBubble);
  useDrive.subscribe(({ events }, before) => {
    updateBubble();
    const noOverlays = usePermissions.getState().overlay === 'unsupported';
    if (events !== before.events && noOverlays && drivingUnseen()) {
      events.forEach(notifyOf);
    }
  });
}
