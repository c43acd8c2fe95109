import { dequal } from 'dequal';
import { useCallback, useEffect, useRef, useState } from 'react';
import { HAZARD_GRID } from '../../../core/geo/grid';
import { boundsAround } from '../../../core/geo/point';
import type { Hazard } from '../../../core/hazards/hazard';
import type { MapCamera } from '../../../shared/services/mapView';
import { onCellsChanged, readHazardCell } from '../../../store/roadData';
import { useVehicle } from '../../../store/settings';
import {
  hazardsInView,
  radiusAt,
  stillServes,
  viewOf,
  type View,
} from '../hazardsInView';

async function readAround({ centre, level }: View): Promise<Hazard[]> {
  const cells = HAZARD_GRID.cellsIn(boundsAround(centre, radiusAt(level)));
  return (await Promise.all(cells.map(cell => readHazardCell(cell)))).flat();
}

/**
 * The hazards around the view. `lookAt` is cheap enough to call on every frame,
 * and causes a render only when a hazard comes into range or leaves it.
 */
export function useNearbyHazards(first: MapCamera, enabled: boolean) {
  const vehicle = useVehicle();
  const [hazards, setHazards] = useState<readonly Hazard[]>([]);
  const marked = useRef({
    camera: first,
    view: viewOf(first),
    reachM: 0,
    hazards,
    loads: 0,
  }).current;

  const load = useCallback(() => {
    const turn = ++marked.loads;
    marked.reachM = radiusAt(marked.view.level);
    readAround(marked.view).then(candidates => {
      if (turn !== marked.loads) return;
      const found = hazardsInView(candidates, marked.view, vehicle);
      if (!dequal(found.hazards, marked.hazards)) setHazards(found.hazards);
      Object.assign(marked, found);
    }, console.warn);
  }, [marked, vehicle]);

  useEffect(() => {
    if (!enabled) return;
    load();
    return onCellsChanged(change => change.hazards && load());
  }, [enabled, load]);

  const lookAt = useCallback(
    (change: Partial<MapCamera>) => {
      marked.camera = { ...marked.camera, ...change };
      const view = viewOf(marked.camera);
      if (!enabled || stillServes(marked.view, marked.reachM, view)) return;
      marked.view = view;
      load();
    },
    [enabled, load, marked],
  );

  return { hazards, lookAt };
}
