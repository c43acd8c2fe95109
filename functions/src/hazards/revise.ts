import { randomUUID } from 'node:crypto';
import type { HazardPatch } from '../../../src/core/api/roadData';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import {
  applyChange,
  type CellChange,
} from '../../../src/core/hazards/cellChange';
import {
  asStored,
  encodeBlock,
  inBlocks,
} from '../../../src/core/hazards/codec';
import type { Hazard } from '../../../src/core/hazards/hazard';
import {
  hazardsOf,
  HEAD_FORMAT,
  holdsCell,
  keyAfter,
  keyOf,
  padded,
  readEntries,
  totalBytes,
  type Entry,
  type Head,
  type PageRef,
  type Published,
  type ReadPage,
} from './pages';

/** A page is one reply. Gzipped, it arrives within the app's 10 s at 200 kbit/s. */
const PAGE_BYTES = 300_000;
/** A page may grow to this before it splits, so that small changes leave no slivers. */
const GROWN_PAGE_BYTES = 400_000;
/** The log is kept while it is cheaper to download than the country, or smaller than this. */
const MIN_LOG_BYTES = 1_000_000;

/** An addition has no `before`, and a removal no `after`. */
export interface HazardChange {
  before: Hazard | null;
  after: Hazard | null;
}

export interface Revision {
  head: Head;
  /** Texts by page id. Store them no later than the head. */
  newPages: Map<string, string>;
  /** Remove them no earlier than the head is stored. */
  stalePageIds: string[];
}

type CellChanges = Map<number, CellChange>;
type AddPages = (entries: readonly Entry[]) => PageRef[];

export const emptyHead = (): Head => ({
  format: HEAD_FORMAT,
  series: randomUUID(),
  version: 0,
  hazards: [],
  tolls: [],
  log: [],
  logStart: keyAfter(1),
});

export const pageIdsOf = ({ hazards, tolls, log }: Head): Set<string> =>
  new Set([...hazards, ...tolls, ...log].map(ref => ref.id));

export const versionOfPage = (id: string): number => parseInt(id, 10);

const byText = (a: string, b: string) => (a < b ? -1 : 1);

function byCell(
  changes: readonly HazardChange[],
  wanted: (hazard: Hazard) => boolean,
): CellChanges {
  const cells: CellChanges = new Map();
  const changeAt = (hazard: Hazard) => {
    const cell = HAZARD_GRID.cellAt(hazard);
    const change = cells.get(cell) ?? { put: [], removed: [] };
    cells.set(cell, change);
    return change;
  };
  for (const { before, after } of changes) {
    const from = before && wanted(before) ? changeAt(before) : null;
    const to = after && wanted(after) ? changeAt(after) : null;
    if (before && from !== to) from?.removed.push(before.id);
    if (after) to?.put.push(after);
  }
  return cells;
}

function paginate(entries: readonly Entry[]): Entry[][] {
  const sizes = entries.map(entry => Buffer.byteLength(JSON.stringify(entry)));
  const total = sizes.reduce((sum, size) => sum + size, 0);
  const count = total > GROWN_PAGE_BYTES ? Math.ceil(total / PAGE_BYTES) : 1;
  const pages = Array.from({ length: count }, (): Entry[] => []);
  let offset = 0;
  entries.forEach((entry, index) => {
    pages[Math.floor((offset / total) * count)]!.push(entry);
    offset += sizes[index]!;
  });
  return pages.filter(page => page.length > 0);
}

/** Changes some cells of a run of neighbouring pages. */
function changeEntries(entries: Entry[], changes: CellChanges): Entry[] {
  const old = new Map([...changes.keys()].map(cell => [cell, [] as Entry[]]));
  const result: Entry[] = [];
  for (const entry of entries) {
    (old.get(entry.patch.cell) ?? result).push(entry);
  }
  for (const [cell, change] of changes) {
    const byId = new Map(hazardsOf(old.get(cell)!).map(h => [h.id, h]));
    applyChange(byId, change);
    const sorted = [...byId.values()].sort((a, b) => byText(a.id, b.id));
    for (const hazards of inBlocks(sorted)) {
      // Keyed by its last id, so a cursor skips no hazard when the blocks are cut afresh.
      const key = keyOf(cell, hazards.at(-1)!.id);
      result.push({ key, patch: { cell, block: encodeBlock(hazards) } });
    }
  }
  return result.sort((a, b) => byText(a.key, b.key));
}

/** Splits a list into runs of pages, each with the changes that fall to it. */
function intoRuns(refs: readonly PageRef[], changes: CellChanges) {
  const homes = new Map<number, number>();
  const touched = new Set<number>();
  for (const cell of changes.keys()) {
    const end = keyAfter(cell);
    let page = refs.findLastIndex((ref, i) => i === 0 || ref.firstKey < end);
    homes.set(cell, page);
    do touched.add(page);
    while (--page >= 0 && holdsCell(refs[page]!, cell));
  }

  const runs: { refs: PageRef[]; changes: CellChanges }[] = [];
  const runOfPage = refs.map((ref, page) => {
    if (!touched.has(page) || !touched.has(page - 1)) {
      runs.push({ refs: [], changes: new Map() });
    }
    const run = runs.at(-1)!;
    run.refs.push(ref);
    return run;
  });
  for (const [cell, change] of changes) {
    runOfPage[homes.get(cell)!]!.changes.set(cell, change);
  }
  return runs;
}

async function changeList(
  list: PageRef[],
  changes: CellChanges,
  readPage: ReadPage,
  addPages: AddPages,
): Promise<PageRef[]> {
  if (list.length === 0) return addPages(changeEntries([], changes));
  const runs = intoRuns(list, changes).map(async run =>
    run.changes.size === 0
      ? run.refs
      : addPages(
          changeEntries(await readEntries(readPage, run.refs), run.changes),
        ),
  );
  return (await Promise.all(runs)).flat();
}

function logEntries(version: number, changes: CellChanges): Entry[] {
  return [...changes]
    .flatMap(([cell, { put, removed }]): HazardPatch[] => [
      ...inBlocks(removed).map(ids => ({ cell, removed: ids })),
      ...inBlocks(put).map(hazards => ({ cell, block: encodeBlock(hazards) })),
    ])
    .map((patch, index) => ({ key: keyOf(version, padded(index)), patch }));
}

/** Works out the next version, rewriting only the pages that the changes touch. */
export async function revise(
  { head: old, readPage }: Published,
  changes: readonly HazardChange[],
): Promise<Revision> {
  const version = old.version + 1;
  const updatedAt = Date.now();
  const stamped = changes.map(({ before, after }) => ({
    before,
    after: after && asStored({ ...after, version, updatedAt }),
  }));
  const all = byCell(stamped, () => true);
  const tolls = byCell(stamped, hazard => hazard.kind === 'toll');

  const texts = new Map<string, string>();
  const addPages: AddPages = entries =>
    paginate(entries).map(page => {
      const id = `${version}-${randomUUID()}`;
      const text = JSON.stringify(page);
      texts.set(id, text);
      return {
        id,
        firstKey: page[0]!.key,
        lastKey: page.at(-1)!.key,
        bytes: Buffer.byteLength(text),
      };
    });

  const head: Head = {
    ...old,
    version,
    hazards: await changeList(old.hazards, all, readPage, addPages),
    tolls: await changeList(old.tolls, tolls, readPage, addPages),
  };

  // No phone holds version 0, so none needs the changes since then.
  if (old.version > 0) {
    const tail = await readEntries(readPage, old.log.slice(-1));
    head.log = [
      ...old.log.slice(0, -1),
      ...addPages([...tail, ...logEntries(version, all)]),
    ];
    const limit = Math.max(MIN_LOG_BYTES, totalBytes(head.hazards));
    while (totalBytes(head.log) > limit) {
      head.logStart = head.log.shift()!.lastKey;
    }
  }

  const live = pageIdsOf(head);
  return {
    head,
    newPages: new Map([...texts].filter(([id]) => live.has(id))),
    stalePageIds: [...pageIdsOf(old)].filter(id => !live.has(id)),
  };
}
