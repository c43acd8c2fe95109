import { AlertEngine } from '../../src/core/alerts/engine';
import type { EngineOutput, Fix } from '../../src/core/alerts/types';
import { cellsNeeded, World } from '../../src/core/alerts/world';
import { CellWindow } from '../../src/core/geo/cellWindow';
import type { LatLon } from '../../src/core/geo/point';
import type { Hazard } from '../../src/core/hazards/hazard';
import type { RoadEdge } from '../../src/core/roads/road';
import {
  engineOptionsFrom,
  type Settings,
} from '../../src/core/settings/settings';
import { deliveryOf, messageOf } from '../../src/core/speech/message';
import { volumeOf } from '../../src/core/speech/queue';
import { MINUTE_MS } from '../../src/core/time';
import { alertSentence } from '../../src/i18n/speech/alertSentence';
import { Narrator } from './narrator';

/** The app's timer, which carries the engine through a gap in the fixes. */
const TICK_MS = 1000;
/** GPS counts as lost long before this, and later ticks change nothing. */
const LONGEST_GAP_MS = 15 * MINUTE_MS;

export interface Cells {
  roads(cell: number): RoadEdge[] | null;
  hazards(cell: number): readonly Hazard[] | null;
}

export interface ReplayEvent {
  t: number;
  event: string;
  hazardId: string | null;
  distanceM: number | null;
  limitKmh: number | null;
  audible: boolean;
  text: string;
  subtype?: string;
  /** False for what the app only shows. */
  spoken?: boolean;
  /** For `speech` and `tone`: every hazard told of, and how long it sounds. */
  hazardIds?: readonly string[];
  durationS?: number;
}

const seconds = (ms: number) => Math.round(ms) / 1000;
const metres = (m: number | null = null) => (m === null ? null : Math.round(m));

/** Drives one track through the app's engine and speech queue, from a fresh state. */
export async function* replay(
  cells: Cells,
  settings: Settings,
  fixes: Iterable<Fix>,
  routeLine: readonly LatLon[] | null = null,
): AsyncGenerator<ReplayEvent> {
  const world = new World();
  const roads = new CellWindow(cells.roads, world.setRoads.bind(world));
  const hazards = new CellWindow(cells.hazards, world.setHazards.bind(world));
  const engine = new AlertEngine(world, engineOptionsFrom(settings));
  const narrator = new Narrator(settings);
  engine.setRoute(routeLine);
  let firstMs: number | undefined;
  let tickMs: number | undefined;
  const since = (timeMs: number) => seconds(timeMs - (firstMs ??= timeMs));

  function* heardBefore(timeMs: number): Generator<ReplayEvent> {
    for (const heard of narrator.heardBefore(timeMs)) {
      yield {
        t: since(heard.startMs),
        event: heard.text ? 'speech' : 'tone',
        hazardId: heard.hazardIds?.[0] ?? null,
        distanceM: metres(heard.distanceM),
        limitKmh: heard.limitKmh,
        audible: true,
        text: heard.text ?? '',
        hazardIds: heard.hazardIds ?? [],
        durationS: seconds(heard.durationMs),
      };
    }
  }

  function* step(output: EngineOutput, timeMs: number): Generator<ReplayEvent> {
    const t = since(timeMs);
    yield* heardBefore(timeMs);
    narrator.add(output, timeMs);
    for (const event of output.events) {
      yield {
        t,
        event: event.type,
        hazardId: event.hazard?.id ?? null,
        distanceM: metres(event.distanceM),
        limitKmh: event.limitKmh,
        audible: volumeOf(deliveryOf(event).group, settings) > 0,
        text: alertSentence(messageOf(event, output.state), settings),
        subtype: event.hazard?.subtype || undefined,
        spoken: event.spoken,
      };
    }
  }

  for (const fix of fixes) {
    // As in the app, the timer also runs while fixes arrive, because the engine may reject them all.
    tickMs ??= fix.timeMs;
    const gapEndMs = Math.min(fix.timeMs, tickMs + LONGEST_GAP_MS);
    for (; tickMs < gapEndMs; tickMs += TICK_MS) {
      yield* step(engine.tick(tickMs), tickMs);
    }
    tickMs = Math.max(tickMs, fix.timeMs);
    const needed = cellsNeeded(fix);
    await Promise.all([
      roads.moveTo(needed.roads),
      hazards.moveTo(needed.hazards),
    ]);
    yield* step(engine.update(fix), fix.timeMs);
  }
  yield* heardBefore(Infinity);
}
