import { nanoid } from 'nanoid/non-secure';
import { decodeBlock } from '../../core/hazards/codec';
import type { Hazard } from '../../core/hazards/hazard';

/*
 * Each block of hazards is a row with a name of its own, and is never rewritten.
 * The index lists the rows of one whole version. An update gathers its rows in
 * a draft, and takes effect when the draft is written as the index.
 */
export const FORMAT = 1;
export const PREFIX = 'hazards:';
export const INDEX_KEY = `${PREFIX}index`;
export const DRAFT_KEY = `${PREFIX}draft`;

/** The names of each cell's rows. */
export type CellRows = Record<number, string[]>;

export interface Index {
  format: number;
  id: string;
  series: string;
  version: number;
  cells: CellRows;
}

export interface Draft extends Omit<Index, 'id'> {
  /** The id of the index that it will replace. */
  replaces: string | undefined;
  cursor: string | null;
}

export class DamagedRowError extends Error {}

export const newName = (): string => nanoid(7);

export const rowKey = (cell: number, name: string): string =>
  `${PREFIX}${cell}:${name}`;

export function listsRow(cells: CellRows, key: string): boolean {
  const [, cell, name = ''] = key.split(':');
  return cells[Number(cell)]?.includes(name) ?? false;
}

export function decodeRow(text: string | null | undefined): Hazard[] {
  try {
    return decodeBlock(text ?? '');
  } catch {
    throw new DamagedRowError('A row of the hazard cache is damaged.');
  }
}
