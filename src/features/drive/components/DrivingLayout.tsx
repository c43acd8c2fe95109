import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxTextScale } from '../../../shared/components/Text';
import { sizes, space } from '../../../shared/constants/theme';
import { useHeight } from '../../../shared/hooks/useHeight';
import type { MapViewProps } from '../../../shared/services/mapView';
import { CREDIT_HEIGHT, MapCredit } from '../../map/components/MapCredit';
import { useScreenShape } from '../hooks/useScreenShape';
import { CurrentAlert, ThingsAhead } from './Ahead';
import { Gauge, GAUGE_HEIGHTS } from './Gauge';
import { Notices } from './Notices';

/** Caps the system font scale: these panels cannot scroll, and overlap above these values. */
const MAX_TEXT_SCALE = { compact: 1, regular: 1.2 };
/** How far above the lower panels the vehicle rides, as a share of the height. */
const PUCK_LIFT = { portrait: 0.07, landscape: 0.2 };
const SIDE_COLUMN = { share: 0.46, maxWidth: 360 };
const GAP = space.sm;

interface Props {
  /** What the camera shows: the country, the streets around the driver, or the road ahead. */
  scene: 'country' | 'around' | 'ahead';
  renderMap(padding: MapViewProps['padding']): ReactNode;
  header: ReactNode;
  buttons: ReactNode;
  footer: ReactNode;
  /** Takes the place of the buttons and the footer, so that it never covers a warning. */
  sheet: ReactNode;
}

/** Arranges the panels around the map, and tells the map which part of it they leave clear. */
export function DrivingLayout({
  scene,
  renderMap,
  header,
  buttons,
  footer,
  sheet,
}: Props) {
  const { width, height, landscape, compact } = useScreenShape();
  const insets = useSafeAreaInsets();
  const [topHeight, measureTop] = useHeight();
  const [footerHeight, measureFooter] = useHeight();

  const gaugeHeight = GAUGE_HEIGHTS[compact ? 'compact' : 'roomy'];
  const gauge = scene !== 'country' && <Gauge height={gaugeHeight} />;
  const footGap = {
    paddingBottom: Math.max(insets.bottom, CREDIT_HEIGHT + space.xs),
  };
  const sideWidth = Math.min(
    SIDE_COLUMN.maxWidth,
    (width - insets.left - insets.right) * SIDE_COLUMN.share,
  );
  const left = insets.left + (landscape ? sideWidth : 0);
  const right = insets.right + (landscape ? 2 * sizes.touch : 0);
  const lowerRow = (gauge ? gaugeHeight : sizes.touch) + GAP;
  const bottom = footerHeight + (landscape ? 0 : lowerRow);
  const lift = height * PUCK_LIFT[landscape ? 'landscape' : 'portrait'];
  const top = {
    country: insets.top + topHeight,
    around: insets.top + 2 * sizes.primaryTouch,
    ahead: Math.round(height - bottom - 2 * lift),
  }[scene];
  const padding = useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left],
  );

  return (
    <View style={styles.screen}>
      {renderMap(padding)}
      <MaxTextScale value={MAX_TEXT_SCALE[compact ? 'compact' : 'regular']}>
        <View
          style={[
            styles.overlay,
            {
              paddingTop: insets.top,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          {landscape && (
            <View
              style={[
                styles.side,
                {
                  width: sideWidth,
                  paddingBottom: Math.max(insets.bottom, GAP),
                },
              ]}
            >
              {header}
              <CurrentAlert />
              {!header && <ThingsAhead />}
              <View style={styles.sideGauge}>{gauge}</View>
            </View>
          )}
          <View style={styles.main}>
            <View
              style={[styles.top, !sheet && styles.yielding]}
              onLayout={measureTop}
            >
              {!landscape && header}
              {!landscape && <CurrentAlert />}
              {(!landscape || !!header) && (
                <ThingsAhead crowded={compact && !!header} />
              )}
              <Notices />
            </View>
            <View style={styles.middle}>
              {!landscape && gauge}
              {!sheet && (
                <View
                  style={[
                    styles.buttons,
                    (compact || !gauge) && styles.buttonRow,
                  ]}
                >
                  {buttons}
                </View>
              )}
            </View>
            {sheet || (
              <View style={[styles.footer, footGap]} onLayout={measureFooter}>
                {footer}
                <MapCredit
                  right={space.xl}
                  bottom={footGap.paddingBottom - CREDIT_HEIGHT - 2}
                />
              </View>
            )}
          </View>
        </View>
      </MaxTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { pointerEvents: 'box-none', flex: 1, flexDirection: 'row' },
  side: {
    pointerEvents: 'box-none',
    gap: space.xs,
    paddingTop: GAP,
    paddingLeft: GAP,
  },
  sideGauge: { pointerEvents: 'none', marginTop: 'auto' },
  main: { pointerEvents: 'box-none', flex: 1 },
  top: {
    pointerEvents: 'box-none',
    gap: 6,
    paddingTop: GAP,
    paddingHorizontal: GAP,
  },
  // However much there is to say, the footer stays on the screen. A sheet scrolls instead.
  yielding: { flexShrink: 1 },
  middle: {
    pointerEvents: 'box-none',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: GAP,
  },
  // Listed from the thumb outward: the first button is in the corner.
  buttons: {
    pointerEvents: 'box-none',
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: GAP,
  },
  buttonRow: { flexDirection: 'row-reverse', flexWrap: 'wrap-reverse' },
  footer: { pointerEvents: 'box-none', paddingHorizontal: GAP },
});
