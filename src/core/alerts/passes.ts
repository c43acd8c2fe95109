import type { Sighting } from './sightings';

/** The shortest way round a block adds this much to the distance to a hazard. */
const DETOUR_M = 150;
/** A hazard out of sight for less than this was only lost among the guesses. */
const LOST_SIGHT_M = 80;
/** A hazard out of sight for this long is forgotten. */
const FORGET_M = 2500;

/** One approach to one hazard. */
export interface Pass {
  /** Since when it has been on a likely enough path, if it is on one. */
  likelySinceMs: number | null;
  shown: boolean;
  alerted: boolean;
  alertedNear: boolean;
  /** The first alert was raised from a dead-reckoned position. */
  alertedWhileCoasting: boolean;
}

interface Record extends Pass {
  /** The odometer's reading when the hazard was last in sight. */
  seenAtM: number;
  /** The reading that it should have on reaching the hazard. */
  dueAtM: number;
}

/**
 * Tells one pass of a hazard from the next. Stopping, drift, new data and a new
 * route all leave the vehicle about as far from a hazard as it expected to be.
 * It is a new pass only when the vehicle has gone by or turned away, and comes
 * back after a real detour.
 */
export class Passes {
  private readonly records = new Map<string, Record>();
  private sweptAtM = 0;

  of({ hazard, distanceM }: Sighting, odometerM: number): Pass {
    const dueAtM = odometerM + distanceM;
    let record = this.records.get(hazard.id);
    if (record && dueAtM > record.dueAtM + DETOUR_M) {
      const wentBy = odometerM > record.dueAtM - LOST_SIGHT_M / 4;
      if (wentBy || odometerM > record.seenAtM + LOST_SIGHT_M)
        record = undefined;
    }
    if (record) {
      record.seenAtM = odometerM;
      record.dueAtM = dueAtM;
      return record;
    }
    this.sweep(odometerM);
    record = {
      likelySinceMs: null,
      shown: false,
      alerted: false,
      alertedNear: false,
      alertedWhileCoasting: false,
      seenAtM: odometerM,
      dueAtM,
    };
    this.records.set(hazard.id, record);
    return record;
  }

  /**
   * Deletes the passes that dead reckoning both started and completed by `odometerM`.
   * A vehicle that slowed down in a tunnel may still have those hazards ahead.
   */
  deleteCoastedPasses(odometerM: number): void {
    this.records.forEach(({ alertedWhileCoasting, dueAtM }, id) => {
      if (alertedWhileCoasting && dueAtM < odometerM) this.records.delete(id);
    });
  }

  private sweep(odometerM: number): void {
    if (odometerM < this.sweptAtM + FORGET_M) return;
    this.sweptAtM = odometerM;
    this.records.forEach(({ seenAtM }, id) => {
      if (odometerM > seenAtM + FORGET_M) this.records.delete(id);
    });
  }
}
