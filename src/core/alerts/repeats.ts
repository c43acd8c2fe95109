import { isSizeLimit } from '../hazards/binds';
import type { Hazard, HazardSubtype } from '../hazards/hazard';

/** Two alike within this distance are one thing to a driver, such as a crossing with two tracks. */
const TWIN_M = 40;
/** A ban that runs along a road has its sign repeated at junctions, about this often at least. */
const RUN_M = 800;
const RUNNING_BANS: readonly HazardSubtype[] = ['no_entry', 'no_overtaking'];

/** Spots a sign that only says again what the one before it said. */
export class Repeats {
  /** For each subtype, the last one raised and the odometer's reading at it. */
  private readonly latest = new Map<string, { hazard: Hazard; atM: number }>();

  isRepeat(hazard: Hazard, atM: number): boolean {
    const { subtype, hours } = hazard;
    if (hazard.kind === 'camera' || isSizeLimit(hazard)) return false;
    if (subtype === 'no_overtaking_end') this.latest.delete('no_overtaking');
    const before = this.latest.get(subtype);
    this.latest.set(subtype, { hazard, atM });
    return (
      before?.hazard.hours === hours &&
      before.hazard.id !== hazard.id &&
      Math.abs(atM - before.atM) <=
        (RUNNING_BANS.includes(subtype) ? RUN_M : TWIN_M)
    );
  }
}
