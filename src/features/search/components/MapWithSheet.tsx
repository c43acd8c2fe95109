import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { boundsOf, travel } from '../../../core/geo/point';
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
const SURROUNDINGS_M = 400;

/** A map that shows all its markers and lines in the part that the sheet leaves clear. */
export function MapWithSheet({ title, footer, children, ...mapProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const { top, left, right } = useSafeAreaInsets();
  const { width, landscape } = useScreenShape();
  const [sheetHeight, measureSheet] = useHeight();
  const columnWidth = landscape ? width / 2 : width;

  const padding = useMemo(
    () =>
      landscape
        ? { top, right, bottom: 0, left: columnWidth }
        : { top, right, bottom: sheetHeight, left },
    [landscape, top, right, left, columnWidth, sheetHeight],
  );
  const { markers, lines } = mapProps;
  useEffect(() => {
    const corners = markers.flatMap(at =>
      [45, 225].map(bearing => travel(at, SURROUNDINGS_M, bearing)),
    );
    map.current?.fit(
      boundsOf(corners.concat(...(lines ?? []).map(line => line.points))),
    );
  }, [markers, lines, padding]);

  return (
    <View style={styles.screen}>
      <AppMap ref={map} puck padding={padding} {...mapProps} />
      <View
        style={[
          styles.column,
          { width: columnWidth, paddingTop: top, paddingLeft: left },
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
  column: {
    pointerEvents: 'box-none',
    flex: 1,
    justifyContent: 'space-between',
  },
  top: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.sm,
  },
  alert: { pointerEvents: 'none', flex: 1 },
});
