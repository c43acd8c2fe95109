import { dequal } from 'dequal';
import type { HazardChange } from '../../functions/src/hazards/revise';
import { asStored } from '../../src/core/hazards/codec';
import type { Hazard } from '../../src/core/hazards/hazard';

export interface Counts {
  added: number;
  changed: number;
  removed: number;
  unchanged: number;
  /** Built hazards that the community has corrected or removed. */
  overridden: number;
}

/** What turns the published hazards into the built ones, the community's work aside. */
export function planPublish(
  built: readonly Hazard[],
  published: readonly Hazard[],
  removedByCommunity: ReadonlySet<string>,
): { changes: HazardChange[]; counts: Counts } {
  const unmatched = new Map(published.map(hazard => [hazard.id, hazard]));
  const seen = new Set<string>();
  const changes: HazardChange[] = [];
  const counts = {
    added: 0,
    changed: 0,
    removed: 0,
    unchanged: 0,
    overridden: 0,
  };

  for (const hazard of built) {
    const after = asStored(hazard);
    if (seen.has(after.id)) {
      throw new Error(`Two hazards have the id ${after.id}.`);
    }
    seen.add(after.id);
    const before = unmatched.get(after.id) ?? null;
    unmatched.delete(after.id);

    if (before?.source === 'community' || removedByCommunity.has(after.id)) {
      counts.overridden++;
    } else if (before && sameContent(before, after)) {
      counts.unchanged++;
    } else {
      counts[before ? 'changed' : 'added']++;
      changes.push({ before, after });
    }
  }

  for (const before of unmatched.values()) {
    if (before.source === 'community') continue;
    counts.removed++;
    changes.push({ before, after: null });
  }
  return { changes, counts };
}

const sameContent = (published: Hazard, built: Hazard) =>
  dequal(published, {
    ...built,
    version: published.version,
    updatedAt: published.updatedAt,
  });
