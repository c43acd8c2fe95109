import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTrip } from '../../../store/trip';

/** A trip outlives its screen, as after a restart: the Map hands over to it. */
export function useResumeTrip(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (useTrip.getState().journey) navigation.navigate('Navigation');
    }, [navigation]),
  );
}
