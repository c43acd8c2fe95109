import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  boundsOf,
  travel,
  type Bounds,
  type LatLon,
} from '../../../core/geo/point';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Sheet } from '../../../shared/components/Sheet';
import { space } from '../../../shared/constants/theme';
import { useHeight } from '../../../shared/hooks/useHeight';
import type { MapHandle, MapViewProps } from '../../../shared/services/mapView';
import { CurrentAlert } from '../../drive/components/Ahead';
import { useScreenShape } from '../../drive/hooks/useScreenShape';
import { AppMap } from '../../map/components/AppMap';

interface Props
  extends
    Pick<ComponentProps<typeof Sheet>, 'title' | 'footer' | 'children'>,
    Pick<MapViewProps, 'markers'>,
    Partial<Pick<MapViewProps, 'lines' | 'onLinePress'>> {}

/** Enough streets around a marker to tell where it is. */
const SURROUNDINGS_M = 300;
/** Keeps the ends of a route clear of the screen's edge and the back button. */
const MARGIN_SHARE = 0.18;

function viewOf(markers: Props['markers'], lines: Props['lines'] = []): Bounds {
  const points: LatLon[] = markers.flatMap(at =>
    [45, 225].map(bearing => travel(at, SURROUNDINGS_M, bearing)),
  );
  const { south, west, north, east } = boundsOf(
    points.concat(...lines.map(line => line.points)),
  );
  const margin = MARGIN_SHARE * Math.max(north - south, east - west);
  return {
    south: south - margin,
    west: west - margin,
    north: north + margin,
    east: east + margin,
  };
}

/** A map that shows all its markers and lines in the part that the sheet leaves clear. */
export function MapWithSheet({ title, footer, children, ...mapProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const { top, left, right } = useSafeAreaInsets();
  const { width, landscape } = useScreenShape();
  const [sheetHeight, measureSheet] = useHeight();
  const columnWidth = width / 2;

  const padding = useMemo(
    () =>
      landscape
        ? { top, right, bottom: 0, left: columnWidth }
        : { top, right, bottom: sheetHeight, left },
    [landscape, top, right, left, columnWidth, sheetHeight],
  );
  const { markers, lines } = mapProps;
  useEffect(() => {
    map.current?.fit(viewOf(markers, lines));
  }, [markers, lines, padding]);

  return (
    <View style={styles.screen}>
      <AppMap ref={map} puck padding={padding} {...mapProps} />
      <View
        style={[
          styles.overlay,
          landscape && styles.sideBySide,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.top}>
          <RoundButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <View style={styles.alert}>
            <CurrentAlert />
          </View>
        </View>
        <Sheet
          title={title}
          footer={footer}
          style={landscape && [styles.sideSheet, { width: columnWidth - left }]}
          onClose={() => navigation.navigate('Map', undefined, { pop: true })}
          onLayout={measureSheet}
        >
          {children}
        </Sheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { pointerEvents: 'box-none', flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  sideSheet: { maxHeight: '100%', flexShrink: 0 },
  top: {
    pointerEvents: 'box-none',
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.sm,
  },
  alert: { pointerEvents: 'none', flex: 1 },
});
