import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import {
  formatClock,
  formatDistance,
  formatDuration,
} from '../../../i18n/format';
import { Text } from '../../../shared/components/Text';
import { services } from '../../../shared/services';
import { useTrip } from '../../../store/trip';
import { DriveControlBar } from '../../drive/components/DriveControlBar';

/** The arrival time and what is left, between Settings and the end of the trip. */
export function TripBar({ onEnd }: { onEnd(): void }) {
  const { t } = useTranslation();
  const [headline, detail] = useTrip(
    useShallow(({ progress, journey }) =>
      progress
        ? [
            t('trip.navigation.arrival', {
              clock: formatClock(
                services().clock.now() + progress.remainingS * 1000,
              ),
            }),
            t('trip.navigation.remaining', {
              duration: formatDuration(progress.remainingS),
              distance: formatDistance(progress.remainingM),
            }),
          ]
        : [journey?.destination.name],
    ),
  );
  return (
    <DriveControlBar endLabel={t('trip.navigation.end')} onEnd={onEnd}>
      <Text variant="heading" centered numberOfLines={1}>
        {headline}
      </Text>
      {detail && (
        <Text color="secondary" centered>
          {detail}
        </Text>
      )}
    </DriveControlBar>
  );
}
