import type { Situation } from '../alerts/locator';
import type { Sighting } from '../alerts/sightings';
import type { Surroundings } from '../alerts/surroundings';
import type { EngineMemory } from '../alerts/types';
import { bearingDeg, distanceM } from '../geo/point';
import { setsLimit } from '../hazards/binds';
import type { Hazard } from '../hazards/hazard';
import { angleBetween } from '../roads/line';
import { VERGE_M } from '../roads/ownership';
import type { Leg, Place, Trail } from '../roads/path';
import type { Road } from '../roads/road';
import { SignReader, type Known } from './signReader';
import { afterSign, expired, NO_SIGNS, type Signs } from './signs';

/** A vehicle that turns up further than this from where it was last seen may have left its town unnoticed. */
const SAME_SPOT_M = 500;
const UNSEEN_M = 2000;
/** With no road to go by, a turn off it is a change of heading this sharp within this distance. */
const TURN_OFF_DEG = 65;
const TURN_OFF_M = 40;

/** From `startM` ahead of the vehicle, until the next stretch starts. */
export interface Stretch {
  startM: number;
  road: Road | null;
  signs: Signs;
  /** The sign at its start, if it starts at one. */
  sign: Hazard | null;
}

/**
 * Keeps track of the limit and zone signs passed. Each guess at the vehicle's
 * road has its own, so signs read on a wrong guess go when the guess does.
 */
export class SignTracker {
  private signs = NO_SIGNS;
  /** What was in force where each arc of a trail was entered. */
  private readonly onEntry = new WeakMap<Trail, Known>();
  private known: Known | null = null;
  private previous: Situation | null = null;
  private inSight: readonly Sighting[] = [];
  private headings: Situation[] = [];

  constructor(private readonly remembered: EngineMemory | null) {}

  memory(): EngineMemory | null {
    if (!this.previous) return this.remembered;
    const { populated } = this.signs;
    return populated === null ? null : { ...this.previous.position, populated };
  }

  /** The stretch that the vehicle is on, then those within a distance ahead. */
  update(
    now: Situation,
    around: Surroundings,
    path: readonly Leg[],
    sightings: readonly Sighting[],
    withinM: number,
  ): Stretch[] {
    const reader = new SignReader(around, now.timeMs);
    const [place] = now.places;
    this.checkContinuity(now);
    if (place) this.followRoad(place, reader);
    else this.followHeading(now);
    this.previous = now;
    this.inSight = sightings;

    const road = place?.trail.arc.road ?? null;
    let last: Stretch = { startM: 0, road, signs: this.signs, sign: null };
    const stretches = [last];
    const pass = (sign: Hazard, startM: number) => {
      last = {
        startM,
        road: last.road,
        signs: afterSign(last.signs, sign),
        sign,
      };
      stretches.push(last);
    };
    if (!place) {
      sightings.forEach(({ hazard, distanceM: aheadM }) => {
        if (setsLimit(hazard)) pass(hazard, aheadM);
      });
    }
    for (let i = 0; i < path.length && path[i]!.startM <= withinM; i++) {
      const { arc, startM } = path[i]!;
      const signs =
        i > 0 ? reader.across(last.signs, path[i - 1]!.arc, arc) : last.signs;
      if (signs !== last.signs || arc.road !== last.road) {
        stretches.push((last = { startM, road: arc.road, signs, sign: null }));
      }
      reader
        .on(arc, i > 0 ? -Infinity : -startM, withinM - startM)
        .forEach(({ hazard, alongM }) => pass(hazard, startM + alongM));
    }
    return stretches;
  }

  private checkContinuity({ position }: Situation): void {
    const { previous, remembered } = this;
    if (previous && distanceM(previous.position, position) > UNSEEN_M) {
      this.signs = NO_SIGNS;
    } else if (
      !previous &&
      remembered &&
      distanceM(remembered, position) <= SAME_SPOT_M
    ) {
      this.signs = { ...NO_SIGNS, populated: remembered.populated };
    }
  }

  private followRoad({ trail, alongM }: Place, reader: SignReader): void {
    const entry = this.entering(trail, reader);
    this.signs = reader.along(entry.signs, trail.arc, entry.alongM, alongM);
    this.known = { arc: trail.arc, alongM, signs: this.signs };
    this.headings = [];
  }

  private entering(trail: Trail, reader: SignReader): Known {
    let entry = this.onEntry.get(trail);
    if (entry) return entry;
    const { arc, previous, fromM } = trail;
    if (previous) {
      const before = this.entering(previous, reader);
      const atEnd = reader.along(
        before.signs,
        before.arc,
        before.alongM,
        Infinity,
      );
      entry = {
        arc,
        alongM: -Infinity,
        signs: reader.across(atEnd, before.arc, arc),
      };
    } else {
      const behind = reader.behind(arc, fromM, this.known, 'all');
      const signs =
        behind.populated === null
          ? { ...this.signs, last: behind.last }
          : behind;
      entry = { arc, alongM: fromM, signs };
    }
    this.onEntry.set(trail, entry);
    return entry;
  }

  /** Where no road is known, a sign is passed when it goes from ahead to behind. */
  private followHeading(now: Situation): void {
    const { position, odometerM } = now;
    const headingDeg = now.headingDeg ?? 0;
    const turnedOff = this.headings.some(
      old => angleBetween(old.headingDeg ?? 0, headingDeg) >= TURN_OFF_DEG,
    );
    if (turnedOff) this.signs = expired(this.signs);
    this.headings = this.headings.filter(
      old =>
        !turnedOff &&
        old.odometerM < odometerM &&
        old.odometerM > odometerM - TURN_OFF_M,
    );
    this.headings.push(now);

    const movedM = odometerM - (this.previous?.odometerM ?? odometerM);
    this.inSight.forEach(({ hazard, distanceM: aheadM }) => {
      const passed =
        setsLimit(hazard) &&
        aheadM <= movedM + VERGE_M &&
        angleBetween(headingDeg, bearingDeg(position, hazard)) >= 90;
      if (passed) this.signs = afterSign(this.signs, hazard);
    });
  }
}
