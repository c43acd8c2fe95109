import { dequal } from 'dequal';
import { useCallback, useEffect, useRef, useState } from 'react';
import { HAZARD_GRID } from '../../../core/geo/grid';
import { boundsAround, distanceM } from '../../../core/geo/point';
import type { Hazard } from '../../../core/hazards/hazard';
import type { MapCamera } from '../../../shared/services/mapView';
import { onCellsChanged, readHazardCell } from '../../../store/roadData';
import { useVehicle } from '../../../store/settings';
import { hazardsInView, levelOf, radiusAt, type View } from '../hazardsInView';

/** The share of the marked area that the view may cross before it is marked afresh. */
const SLACK = 1 / 3;

async function readAround({ centre, level }: View): Promise<Hazard[]> {
  const cells = HAZARD_GRID.cellsIn(boundsAround(centre, radiusAt(level)));
  return (await Promise.all(cells.map(cell => readHazardCell(cell)))).flat();
}

/** The hazards around the view. `lookAt` is cheap enough to call on every frame. */
export function useNearbyHazards(first: MapCamera, enabled: boolean) {
  const vehicle = useVehicle();
  const [hazards, setHazards] = useState<readonly Hazard[]>([]);
  const [view, setView] = useState<View>({
    centre: first.centre,
    level: levelOf(first.zoom),
  });
  const marked = useRef({ view, reachM: radiusAt(view.level) });

  useEffect(() => {
    if (!enabled) return;
    let latest = 0;
    const load = async () => {
      const turn = ++latest;
      const found = hazardsInView(await readAround(view), view, vehicle);
      if (turn !== latest) return;
      marked.current.reachM = found.reachM;
      setHazards(shown =>
        dequal(shown, found.hazards) ? shown : found.hazards,
      );
    };
    const reload = () => void load().catch(console.warn);
    reload();
    const stop = onCellsChanged(change => change.hazards && reload());
    return () => {
      latest++;
      stop();
    };
  }, [enabled, view, vehicle]);

  const lookAt = useCallback(
    ({ centre, zoom }: Partial<MapCamera>) => {
      const { view: before, reachM } = marked.current;
      const next = {
        centre: centre ?? before.centre,
        level: zoom === undefined ? before.level : levelOf(zoom),
      };
      const moved =
        next.level !== before.level ||
        distanceM(before.centre, next.centre) > reachM * SLACK;
      if (!enabled || !moved) return;
      marked.current = { view: next, reachM: radiusAt(next.level) };
      setView(next);
    },
    [enabled],
  );

  return { hazards, lookAt };
}
