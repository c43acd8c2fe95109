import type { Hazard } from './hazard';

/** A hazard that moves across a cell border is removed from one cell and put in the other. */
export interface CellChange {
  put: Hazard[];
  removed: string[];
}

export function applyChange(
  hazardsById: Map<string, Hazard>,
  { put, removed }: CellChange,
): void {
  for (const id of removed) hazardsById.delete(id);
  for (const hazard of put) hazardsById.set(hazard.id, hazard);
}
