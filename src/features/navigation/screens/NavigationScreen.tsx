import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineOf } from '../../../core/guidance/journey';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { RoundButton } from '../../../shared/components/RoundButton';
import type { ScreenProps } from '../../../shared/navigation';
import { endTrip, useTrip } from '../../../store/trip';
import { DrivingView } from '../../drive/components/DrivingView';
import { planMarkers } from '../../search/markers';
import { NextToll } from '../components/NextToll';
import { TripBar } from '../components/TripBar';
import { TurnBanner } from '../components/TurnBanner';

export function NavigationScreen({ navigation }: ScreenProps<'Navigation'>) {
  const { t } = useTranslation();
  const journey = useTrip(trip => trip.journey);
  const arrived = useTrip(trip => trip.arrivedAt !== null);
  const focused = useIsFocused();
  const [ending, setEnding] = useState(false);

  usePreventRemove(focused && journey !== null, () =>
    arrived ? endTrip() : setEnding(true),
  );
  useEffect(() => {
    if (!journey && focused) navigation.popTo('Map');
  }, [journey, focused, navigation]);

  const drawn = useMemo(
    () =>
      journey && {
        lines: [
          {
            id: journey.route.id,
            points: lineOf(journey.route),
            selected: true,
          },
        ],
        markers: planMarkers(journey),
      },
    [journey],
  );
  if (!drawn) return null;

  return (
    <>
      <DrivingView
        {...drawn}
        header={<TurnBanner />}
        extraButtons={
          !arrived && (
            <RoundButton
              icon="gas-station"
              label={t('trip.stops.add')}
              onPress={() => navigation.push('Stops')}
            />
          )
        }
        footer={
          arrived ? (
            <Button
              icon="check"
              label={t('trip.navigation.done')}
              onPress={endTrip}
            />
          ) : (
            <>
              <NextToll />
              <TripBar onEnd={() => setEnding(true)} />
            </>
          )
        }
      />
      <ConfirmDialog
        danger
        visible={ending}
        title={t('trip.navigation.endTitle')}
        message={t('trip.navigation.endMessage')}
        confirmLabel={t('trip.navigation.endConfirm')}
        cancelLabel={t('trip.navigation.carryOn')}
        onConfirm={endTrip}
        onCancel={() => setEnding(false)}
      />
    </>
  );
}
