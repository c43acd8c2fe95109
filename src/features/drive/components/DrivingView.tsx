import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Hazard } from '../../../core/hazards/hazard';
import { RoundButton } from '../../../shared/components/RoundButton';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import type { MapHandle, MapViewProps } from '../../../shared/services/mapView';
import { useDrive } from '../../../store/drive/state';
import { usePermissions } from '../../../store/permissions';
import { AppMap } from '../../map/components/AppMap';
import { HazardSheet } from '../../map/components/HazardSheet';
import { LayersSheet } from '../../map/components/LayersSheet';
import { COUNTRY_BOUNDS } from '../../map/country';
import { useFollow } from '../hooks/useFollow';
import { DrivingLayout } from './DrivingLayout';

interface Props extends Partial<
  Pick<MapViewProps, 'lines' | 'markers' | 'onLongPress'>
> {
  header: ReactNode;
  footer: ReactNode;
  /** Round buttons, beside Report and Layers. */
  extraButtons?: ReactNode;
}

/** Keeps the whole country in the part of the map that is clear. */
function CountryCamera({
  map,
  padding,
}: { map: RefObject<MapHandle | null> } & Pick<MapViewProps, 'padding'>) {
  useEffect(() => {
    map.current?.setPuck(null);
    map.current?.fit(COUNTRY_BOUNDS);
  }, [map, padding]);
  return null;
}

/**
 * The map with everything that warns. Each panel watches its own part of the
 * drive, so keep `lines`, `markers` and `onLongPress` stable from fix to fix.
 */
export function DrivingView({
  header,
  footer,
  extraButtons,
  ...mapProps
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const allowed = usePermissions(({ location }) => location === 'granted');
  const scene = useDrive(({ state, driving }) => {
    if (!state.position) return 'country';
    if (driving) return 'ahead';
    return allowed ? 'around' : 'country';
  });
  const located = scene !== 'country';
  const { following, release, recentre } = useFollow(map, located);

  const [opened, setOpened] = useState<Hazard | 'layers' | null>(null);
  const close = () => setOpened(null);
  useBackButton(opened && close);

  return (
    <DrivingLayout
      scene={scene}
      header={header}
      footer={footer}
      renderMap={padding => (
        <>
          <AppMap
            ref={map}
            hazards
            credit={false}
            padding={padding}
            onGesture={release}
            onHazardPress={setOpened}
            {...mapProps}
          />
          {!located && <CountryCamera map={map} padding={padding} />}
        </>
      )}
      buttons={
        <>
          <RoundButton
            kind="caution"
            icon="map-marker-plus"
            label={t('map.report')}
            onPress={() => navigation.navigate('Report')}
          />
          <RoundButton
            icon="layers-outline"
            label={t('map.layers.title')}
            onPress={() => setOpened('layers')}
          />
          {extraButtons}
          {located && !following && (
            <RoundButton
              kind="primary"
              icon="crosshairs-gps"
              label={t('map.recentre')}
              onPress={recentre}
            />
          )}
        </>
      }
      sheet={
        opened === 'layers' ? (
          <LayersSheet onClose={close} />
        ) : (
          opened && <HazardSheet hazard={opened} onClose={close} />
        )
      }
    />
  );
}
