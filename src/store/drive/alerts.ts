import { AlertEngine, type EngineMemory } from '../../core/alerts/engine';
import {
  WAITING_FOR_GPS,
  type EngineOutput,
  type Fix,
} from '../../core/alerts/types';
import type { LatLon } from '../../core/geo/point';
import { engineOptionsFrom } from '../../core/settings/settings';
import { Announcer } from '../../core/speech/announcer';
import { MINUTE_MS } from '../../core/time';
import { alertSentence } from '../../i18n/speech/alertSentence';
import { services } from '../../shared/services';
import { useSettings } from '../settings';
import { createStored } from '../stored';
import { loadCellsAround, world } from './cells';
import { useDrive } from './state';
import { say, silence } from './voice';

/** Faster than a walk with the phone in hand. */
const MOVING_KMH = 10;
/** Outlasts the longest red light. */
const UNDER_WAY_MS = 3 * MINUTE_MS;
const REMEMBER_EVERY_MS = 10_000;

const useMemory = createStored<{ memory: EngineMemory | null }>(
  { name: 'engine', version: 1 },
  { memory: null },
);

const announcer = new Announcer(message =>
  alertSentence(message, useSettings.getState()),
);
let engine: AlertEngine;
let movedMs = -Infinity;

function publish({ state, events: raised }: EngineOutput): void {
  if (state.speedKmh >= MOVING_KMH) movedMs = state.timeMs;
  const underWay = state.timeMs - movedMs < UNDER_WAY_MS;
  // Someone who looks at the map indoors has no need to hear that GPS is lost.
  const onTheRoad = underWay || useDrive.getState().driving;
  const events = raised.filter(({ type }) => onTheRoad || type !== 'gps_lost');
  announcer.promptsFor({ state, events }).forEach(say);
  useDrive.setState({ state, events, underWay });
}

function remember(): void {
  const memory = engine.memory();
  if (memory || useMemory.getState().memory) useMemory.setState({ memory });
}

const hasFixes = () => useDrive.getState().fix !== null;

export function takeFix(fix: Fix): void {
  loadCellsAround(fix);
  useDrive.setState({ fix });
  publish(engine.update(fix));
}

/** The app has stopped listening by choice, which is no loss of GPS. */
export function pauseAlerts(): void {
  silence();
  useDrive.setState(({ state: { position } }) => ({
    fix: null,
    state: { ...WAITING_FOR_GPS, position },
    underWay: false,
  }));
}

export function followLine(line: readonly LatLon[] | null): void {
  engine.setRoute(line);
}

export function startAlerts(): void {
  const { clock } = services();
  engine = new AlertEngine(
    world,
    engineOptionsFrom(useSettings.getState()),
    useMemory.getState().memory,
  );
  useSettings.subscribe(settings =>
    engine.configure(engineOptionsFrom(settings)),
  );
  clock.every(1000, () => hasFixes() && publish(engine.tick(clock.now())));
  clock.every(REMEMBER_EVERY_MS, () => hasFixes() && remember());
}
