import type { Situation } from '../alerts/locator';
import type { Sighting } from '../alerts/sightings';
import type { Surroundings } from '../alerts/surroundings';
import type { EngineMemory } from '../alerts/types';
import { distanceM } from '../geo/point';
import type { Place, Trail } from '../roads/path';
import type { Known, SignReader } from './signReader';
import { NO_SIGNS, type Signs } from './signs';
import { applySignsBehind, UnmappedSigns } from './unmappedSigns';

/** A remembered zone holds if the vehicle starts again within this distance. */
const SAME_SPOT_M = 500;
/** A vehicle that goes further than this unseen may have passed any sign. */
const UNSEEN_M = 2000;
/** A sign this far behind stays passed, however the position drifts. */
const WELL_BEHIND_M = 100;
/** The cells around the start of a drive may still be arriving for this long. */
const STARTING_M = 1000;

/**
 * Keeps track of the limit and zone signs passed. Each guess at the vehicle's
 * road has its own, so signs read on a wrong guess go when the guess does.
 */
export class SignTracker {
  private signs = NO_SIGNS;
  /** For each arc of a trail, a spot on it that is behind the vehicle. */
  private readonly checkpoints = new WeakMap<Trail, Known>();
  private readonly unmapped = new UnmappedSigns();
  private lastOnRoad: Known | null = null;
  private previous: {
    now: Situation;
    around: Surroundings;
    sightings: readonly Sighting[];
  } | null = null;

  constructor(private readonly remembered: EngineMemory | null) {}

  memory(): EngineMemory | null {
    if (!this.previous) return this.remembered;
    const { populated } = this.signs;
    return populated === null
      ? null
      : { ...this.previous.now.position, populated };
  }

  update(
    now: Situation,
    reader: SignReader,
    sightings: readonly Sighting[],
  ): Signs {
    const { previous, remembered } = this;
    const starting = now.odometerM < STARTING_M;
    const hasNewData = previous?.around !== reader.around;
    if (!previous) {
      if (remembered && distanceM(remembered, now.position) <= SAME_SPOT_M) {
        this.signs = { ...NO_SIGNS, populated: remembered.populated };
      }
    } else if (distanceM(previous.now.position, now.position) > UNSEEN_M) {
      this.signs = NO_SIGNS;
      this.lastOnRoad = null;
    } else if (hasNewData) {
      now.places.forEach(place => this.readAgain(place, reader, starting));
    }

    const [place] = now.places;
    if (place) {
      this.lastOnRoad = this.at(place, reader);
      this.signs = this.lastOnRoad.signs;
    } else if (previous) {
      const movedM = now.odometerM - previous.now.odometerM;
      const signs = this.unmapped.follow(
        this.signs,
        now,
        previous.sightings,
        movedM,
      );
      if (signs !== this.signs) this.lastOnRoad = null;
      this.signs = signs;
    }
    if (!place && starting && hasNewData && !this.signs.last) {
      this.signs = applySignsBehind(this.signs, now, reader.around);
    }
    this.previous = { now, around: reader.around, sightings };
    return this.signs;
  }

  private at({ trail, alongM }: Place, reader: SignReader): Known {
    let checkpoint = this.checkpoint(trail, reader);
    // It keeps up with the vehicle, because the cells behind are let go.
    if (alongM > checkpoint.alongM + 2 * WELL_BEHIND_M) {
      checkpoint = reader.onTo(checkpoint, alongM - WELL_BEHIND_M);
      this.checkpoints.set(trail, checkpoint);
    }
    return reader.onTo(checkpoint, alongM);
  }

  private checkpoint(trail: Trail, reader: SignReader): Known {
    let known = this.checkpoints.get(trail);
    if (known) return known;
    const { arc, previous, fromM } = trail;
    if (!previous) {
      const behind = reader.behind(arc, fromM, this.lastOnRoad);
      const signs =
        behind.populated === null
          ? { ...this.signs, last: behind.last }
          : behind;
      known = { arc, alongM: fromM, signs };
    } else if (previous.arc.sameAs(arc)) {
      known = { ...this.checkpoint(previous, reader), arc };
    } else {
      known = reader.into(this.checkpoint(previous, reader), arc);
    }
    this.checkpoints.set(trail, known);
    return known;
  }

  /** New data may add, correct or withdraw a sign that is already behind. */
  private readAgain(place: Place, reader: SignReader, starting: boolean): void {
    const { arc, alongM, signs } = this.at(place, reader);
    const last =
      reader.stillStanding(signs.last, arc.line.pointAt(alongM)) ??
      reader.limitSignBehind(arc, alongM);
    const zoned =
      starting && signs.populated === null
        ? reader.behind(arc, alongM, null)
        : signs;
    this.checkpoints.set(place.trail, {
      arc,
      alongM,
      signs: { ...zoned, last },
    });
  }
}
