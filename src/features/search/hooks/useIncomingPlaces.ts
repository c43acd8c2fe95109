import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIncoming } from '../../../store/incoming';

/** Opens what another app shared, on top of whatever the driver was doing. */
export function useIncomingPlaces(): void {
  const navigation = useNavigation();
  const text = useIncoming(incoming => incoming.text);
  useEffect(() => {
    if (text === null) return;
    useIncoming.setState({ text: null });
    navigation.dispatch(StackActions.push('Search', { text }));
  }, [navigation, text]);
}
