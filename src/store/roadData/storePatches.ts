import type { HazardPatch, HazardsDelta } from '../../core/api/roadData';
import { applyChange } from '../../core/hazards/cellChange';
import { decodeBlock, encodeBlock, inBlocks } from '../../core/hazards/codec';
import type { Hazard } from '../../core/hazards/hazard';
import type { Storage } from '../../shared/services/device';
import { decodeRow, newName, rowKey, type CellRows } from './hazardRows';
import { createPause, type Pause } from './pause';

async function merge(
  rows: readonly (string | null)[],
  patches: readonly HazardPatch[],
  pause: Pause,
): Promise<string[]> {
  const hazards = new Map<string, Hazard>();
  for (const row of rows) {
    applyChange(hazards, { put: decodeRow(row), removed: [] });
    await pause();
  }
  for (const { block, removed = [] } of patches) {
    applyChange(hazards, { put: block ? decodeBlock(block) : [], removed });
    await pause();
  }
  const blocks = [];
  for (const group of inBlocks([...hazards.values()])) {
    blocks.push(encodeBlock(group));
    await pause();
  }
  return blocks;
}

/** Writes one reply as new rows, and lists them in `cells`. */
export async function storePatches(
  storage: Storage,
  cells: CellRows,
  { patches, allNew }: HazardsDelta,
): Promise<void> {
  const rows: Record<string, string> = {};
  function add(cell: number, block: string) {
    const name = newName();
    rows[rowKey(cell, name)] = block;
    cells[cell] = [...(cells[cell] ?? []), name];
  }

  const toMerge = new Map<number, HazardPatch[]>();
  for (const patch of patches) {
    if (allNew && patch.block) add(patch.cell, patch.block);
    else if (toMerge.has(patch.cell)) toMerge.get(patch.cell)?.push(patch);
    else toMerge.set(patch.cell, [patch]);
  }

  const held = await storage.read(
    [...toMerge.keys()].flatMap(cell =>
      (cells[cell] ?? []).map(name => rowKey(cell, name)),
    ),
  );
  const pause = createPause();
  for (const [cell, changes] of toMerge) {
    const old = held.splice(0, cells[cell]?.length ?? 0);
    delete cells[cell];
    for (const block of await merge(old, changes, pause)) add(cell, block);
  }

  try {
    await storage.write(rows);
  } catch (error) {
    // On a full disk, give back the space that part of the write may have taken.
    await storage.remove(Object.keys(rows));
    throw error;
  }
}
