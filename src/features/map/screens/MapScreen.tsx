import { useCallback } from 'react';
import type { LatLon } from '../../../core/geo/point';
import { pinAt } from '../../../core/locations/pin';
import type { ScreenProps } from '../../../shared/navigation';
import { useDrive } from '../../../store/drive/state';
import { DriveBar } from '../../drive/components/DriveBar';
import { DrivingView } from '../../drive/components/DrivingView';
import { useResumeTrip } from '../../navigation/hooks/useResumeTrip';
import { useIncomingPlaces } from '../../search/hooks/useIncomingPlaces';
import { HomeBar } from '../components/HomeBar';
import { SearchPill } from '../components/SearchPill';

export function MapScreen({ navigation }: ScreenProps<'Map'>) {
  useIncomingPlaces();
  useResumeTrip();
  const driving = useDrive(drive => drive.driving);

  const openPlace = useCallback(
    (point: LatLon) => navigation.navigate('Place', { place: pinAt(point) }),
    [navigation],
  );

  return (
    <DrivingView
      header={!driving && <SearchPill />}
      footer={driving ? <DriveBar /> : <HomeBar />}
      onLongPress={openPlace}
    />
  );
}
