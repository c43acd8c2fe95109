import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Dark figures, for as long as a pale map is the screen in front. */
export function MapStatusBar() {
  return useIsFocused() && <StatusBar barStyle="dark-content" />;
}
