import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import { colors } from '../../shared/constants/theme';
import type { MapLine } from '../../shared/services/mapView';
import { latLngOf } from './camera';

const WIDTH = { selected: 7, other: 5, casing: 4 };

/** A line in a dark casing, which keeps it legible on imagery. */
export function RouteLine({
  points,
  selected,
  onPress,
}: MapLine & { onPress(): void }) {
  const coordinates = useMemo(() => points.map(latLngOf), [points]);
  const width = selected ? WIDTH.selected : WIDTH.other;
  const level = selected ? 3 : 1;
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={colors.routeCasing}
        strokeWidth={width + WIDTH.casing}
        zIndex={level}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={selected ? colors.route : colors.routeOther}
        strokeWidth={width}
        zIndex={level + 1}
        onPress={onPress}
        tappable
      />
    </>
  );
}
