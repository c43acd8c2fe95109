import type { HazardPatch } from '../../../src/core/api/roadData';
import { decodeBlock } from '../../../src/core/hazards/codec';
import type { Hazard } from '../../../src/core/hazards/hazard';

export const HEAD_FORMAT = 1;

/** The one document that changes. Each list is in key order, and a page is never edited. */
export interface Head {
  format: number;
  series: string;
  version: number;
  /** Every current hazard, keyed by cell and id. */
  hazards: PageRef[];
  /** The toll stations among them, so that routing reads no others. */
  tolls: PageRef[];
  /** Recent changes, keyed by version. It holds every change after `logStart`. */
  log: PageRef[];
  logStart: string;
}

export interface PageRef {
  id: string;
  firstKey: string;
  lastKey: string;
  bytes: number;
}

export interface Entry {
  key: string;
  patch: HazardPatch;
}

export type ReadPage = (ref: PageRef) => Promise<Entry[]>;

/** The head at one moment, and its pages. */
export interface Published {
  head: Head;
  readPage: ReadPage;
}

export const padded = (value: number): string =>
  String(value).padStart(10, '0');

/** Keys sort by their group, a cell or a version, and then by the rest. */
export const keyOf = (group: number, rest: string): string =>
  `${padded(group)}:${rest}`;
export const keyAfter = (group: number): string => keyOf(group, '~');

export const holdsCell = (ref: PageRef, cell: number): boolean =>
  parseInt(ref.firstKey, 10) <= cell && cell <= parseInt(ref.lastKey, 10);

export const totalBytes = (refs: readonly PageRef[]): number =>
  refs.reduce((sum, ref) => sum + ref.bytes, 0);

export const readEntries = async (
  readPage: ReadPage,
  refs: readonly PageRef[],
): Promise<Entry[]> => (await Promise.all(refs.map(readPage))).flat();

export const hazardsOf = (entries: readonly Entry[]): Hazard[] =>
  entries.flatMap(({ patch }) => (patch.block ? decodeBlock(patch.block) : []));
