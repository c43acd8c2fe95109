import { useWindowDimensions } from 'react-native';

/** Below this, full-size panels would leave no map between them. */
const ROOMY_HEIGHT = 700;

export function useScreenShape() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    landscape: width > height,
    compact: height < ROOMY_HEIGHT,
  };
}
