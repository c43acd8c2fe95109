import { create } from 'zustand';
import { errorCodeOf } from '../../core/api/errors';
import type { LatLon } from '../../core/geo/point';
import { DAY_MS, HOUR_MS } from '../../core/time';
import { services } from '../../shared/services';
import type { Unsubscribe } from '../../shared/services/device';
import { HazardCache } from './hazardCache';
import { createJob } from './job';
import { RoadCache } from './roadCache';
import { RoadFetcher } from './roadFetcher';

interface RoadDataState {
  /** `syncing` and `unavailable` mean that the phone holds no hazards yet. */
  status: 'loading' | 'syncing' | 'ready' | 'unavailable';
  /** There is no network, or the last call for road data did not get through. */
  offline: boolean;
  version: number;
  /** Of the download under way, 0 to 1. */
  progress: number;
}

interface CellsChange {
  roads?: number[];
  hazards?: number[] | 'all';
}

export const useRoadData = create<RoadDataState>(() => ({
  status: 'loading',
  offline: false,
  version: 0,
  progress: 0,
}));

const listeners = new Set<(change: CellsChange) => void>();
let hazards: HazardCache;
let roads: RoadCache;
let fetcher: RoadFetcher;

function announce(change: CellsChange): void {
  listeners.forEach(listener => listener(change));
}

function showStatus(withoutCache: 'syncing' | 'unavailable'): void {
  const { version } = hazards;
  useRoadData.setState({ version, status: version ? 'ready' : withoutCache });
}

function showReached(): void {
  useRoadData.setState({ offline: !services().online.get() });
}

function showFailure(error: unknown): void {
  const code = errorCodeOf(error);
  if (code === 'offline' || code === 'timeout') {
    useRoadData.setState({ offline: true });
  } else {
    showReached();
  }
}

/** Never rejects: a failure shows in `useRoadData`, and is retried. */
export const refreshHazards = createJob(
  async () => {
    await hazards.loaded;
    showStatus(services().online.get() ? 'syncing' : 'unavailable');
    await hazards.sync();
    showReached();
  },
  error => {
    showStatus('unavailable');
    showFailure(error);
  },
);

const fetchRoads = createJob(() => fetcher.fetch(), showFailure);

export async function fetchRoadsAround(point: LatLon): Promise<void> {
  if (fetcher.moveTo(point)) await fetchRoads();
}

export function fetchRoadsAlong(line: readonly LatLon[]): Promise<void> {
  fetcher.follow(line);
  return fetchRoads();
}

export const readHazardCell = (cell: number) => hazards.read(cell);

/** Null where the phone knows of no road. */
export const readRoadCell = (cell: number) => roads.read(cell);

export function onCellsChanged(
  listener: (change: CellsChange) => void,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The rest of this module works once this is called. It resolves after the first refresh. */
export function startRoadData(): Promise<void> {
  const { storage, backend, clock, online, foreground, push } = services();

  hazards = new HazardCache(storage, backend, {
    onChange(cells) {
      showStatus('syncing');
      announce({ hazards: cells });
    },
    onProgress: progress => useRoadData.setState({ progress }),
    onDamage: refreshHazards,
  });
  roads = new RoadCache(storage, cell => {
    fetcher.repair(cell);
    void fetchRoads();
  });
  fetcher = new RoadFetcher(roads, backend, cells => {
    showReached();
    if (cells.length > 0) announce({ roads: cells });
  });

  showReached();
  online.subscribe(isOnline => {
    showReached();
    if (isOnline) void Promise.all([refreshHazards(), fetchRoads()]);
  });
  push?.onMessage(({ type }) => type === 'hazards_changed' && refreshHazards());
  clock.every(HOUR_MS, refreshHazards);
  clock.every(DAY_MS, () => fetcher.recheck());
  // A suspended app's timers stand still, so coming back counts as a launch.
  foreground.subscribe(visible => visible && refreshHazards());

  return refreshHazards();
}
