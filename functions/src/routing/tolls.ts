import { distanceM, type LatLon } from '../../../src/core/geo/point';
import type { Hazard } from '../../../src/core/hazards/hazard';
import {
  angleBetween,
  SAME_WAY_DEG,
  type Line,
} from '../../../src/core/roads/line';
import { VERGE_M } from '../../../src/core/roads/ownership';
import { indexCorridor, type Pass } from './corridor';

/** The booths of one station can be staggered this far along the road. */
export const STATION_LENGTH_M = 300;
/** A booth is a point of the road itself. */
const THROUGH_BOOTH_M = 0.5;

const charges = (station: Hazard, bearingDeg: number) =>
  station.bearingDeg === null ||
  angleBetween(station.bearingDeg, bearingDeg) <= SAME_WAY_DEG;

/**
 * Gives a function that lists the stations at which a line pays. The line must go through a booth,
 * so that a frontage road or an overpass does not pay. Only a station that was published after the
 * build has none, and there it is enough to pass close by.
 */
export function indexTolls(
  stations: readonly Hazard[],
  booths: readonly LatLon[],
) {
  const staffed = booths.map(booth => ({
    ...booth,
    stations: stations
      .filter(station => distanceM(booth, station) <= STATION_LENGTH_M)
      .sort((a, b) => distanceM(booth, a) - distanceM(booth, b)),
  }));
  const withBooths = new Set(staffed.flatMap(booth => booth.stations));
  const boothsOn = indexCorridor(staffed);
  const othersBeside = indexCorridor(
    stations.filter(station => !withBooths.has(station)),
  );

  return (line: Line): Pass<Hazard>[] => {
    const passes = boothsOn(line, THROUGH_BOOTH_M)
      .flatMap(pass => {
        const point = pass.point.stations.find(station =>
          charges(station, pass.bearingDeg),
        );
        return point ? { ...pass, point } : [];
      })
      .concat(
        othersBeside(line, VERGE_M).filter(pass =>
          charges(pass.point, pass.bearingDeg),
        ),
      )
      .sort((a, b) => a.alongM - b.alongM);
    // Gantries, booths and a row for each side of the road are all one payment.
    return passes.filter((pass, i) => {
      const before = passes[i - 1];
      const stationM =
        STATION_LENGTH_M * (before?.point === pass.point ? 2 : 1);
      return !before || pass.alongM - before.alongM > stationM;
    });
  };
}
