import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import {
  formatClock,
  formatDistance,
  formatDuration,
} from '../../../i18n/format';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Text } from '../../../shared/components/Text';
import { services } from '../../../shared/services';
import { useTrip } from '../../../store/trip';
import { BottomBar } from '../../drive/components/BottomBar';

/** The arrival time and what is left, between Settings and the end of the trip. */
export function TripBar({ onEnd }: { onEnd(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    <BottomBar>
      <RoundButton
        kind="plain"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <View accessible style={styles.texts}>
        <Text variant="heading" centered numberOfLines={1}>
          {headline}
        </Text>
        {detail && (
          <Text color="secondary" centered>
            {detail}
          </Text>
        )}
      </View>
      <RoundButton
        kind="danger"
        icon="close"
        label={t('trip.navigation.end')}
        onPress={onEnd}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minHeight: 50, justifyContent: 'center' },
});
