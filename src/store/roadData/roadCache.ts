import type { RoadCellReply } from '../../core/api/roadData';
import { decodeRoadCell } from '../../core/roads/cellCodec';
import type { RoadEdge } from '../../core/roads/road';
import type { Storage } from '../../shared/services/device';
import { readIndex, removeOthers } from './rows';

const FORMAT = 1;
const PREFIX = 'roads:';
const INDEX_KEY = `${PREFIX}index`;

/** Several cities and the roads between them. */
export const ROAD_CACHE_BYTES = 40_000_000;
/** Each cell counts as at least this, which keeps the index under 500 KB. */
const MIN_CELL_BYTES = 5000;

interface Held {
  hash: string;
  bytes: number;
}

interface Index {
  format: number;
  cells: [cell: number, hash: string, bytes: number][];
}

/** Road cells on the phone, one to a row. Those unwanted for longest make way for new ones. */
export class RoadCache {
  readonly loaded: Promise<void>;
  /** Least recently wanted first. */
  private cells = new Map<number, Held>();

  constructor(
    private readonly storage: Storage,
    private readonly onDamage: (cell: number) => void,
  ) {
    this.loaded = readIndex<Index>(storage, INDEX_KEY, FORMAT).then(index =>
      index?.cells.forEach(([cell, hash, bytes]) =>
        this.cells.set(cell, { hash, bytes }),
      ),
    );
  }

  /** What is held of a cell, which is now the last to be evicted. */
  want(cell: number): Held | undefined {
    const held = this.cells.get(cell);
    if (held && this.cells.delete(cell)) this.cells.set(cell, held);
    return held;
  }

  async read(cell: number): Promise<RoadEdge[] | null> {
    await this.loaded;
    if (!this.cells.has(cell)) return null;
    try {
      const [text] = await this.storage.read([PREFIX + cell]);
      return decodeRoadCell(text ?? '');
    } catch {
      this.cells.delete(cell);
      this.onDamage(cell);
      return null;
    }
  }

  /** Resolves with the cells that changed. */
  async store(replies: readonly RoadCellReply[]): Promise<number[]> {
    const fresh = replies.flatMap(({ cell, hash, text }) =>
      hash && text ? [{ cell, hash, text }] : [],
    );
    const gone = replies.filter(
      ({ cell, hash }) => !hash && this.cells.has(cell),
    );
    if (fresh.length === 0 && gone.length === 0) return [];

    // Rows before the index: after a cut, a hash that is too old only costs a refetch.
    await this.storage.write(
      Object.fromEntries(fresh.map(({ cell, text }) => [PREFIX + cell, text])),
    );
    const next = new Map(this.cells);
    for (const { cell, hash, text } of fresh) {
      next.set(cell, { hash, bytes: text.length });
    }
    const sizeBefore = next.size;
    for (const { cell } of gone) next.delete(cell);
    evict(next);

    const index: Index = {
      format: FORMAT,
      cells: [...next].map(([cell, { hash, bytes }]) => [cell, hash, bytes]),
    };
    await this.storage.write({ [INDEX_KEY]: JSON.stringify(index) });
    this.cells = next;
    if (next.size < sizeBefore) {
      await removeOthers(
        this.storage,
        PREFIX,
        key => key === INDEX_KEY || next.has(Number(key.slice(PREFIX.length))),
      );
    }
    return [...fresh, ...gone].map(({ cell }) => cell);
  }
}

function evict(cells: Map<number, Held>): void {
  const cost = ({ bytes }: Held) => Math.max(bytes, MIN_CELL_BYTES);
  let excess = -ROAD_CACHE_BYTES;
  cells.forEach(held => (excess += cost(held)));
  for (const [cell, held] of cells) {
    if (excess <= 0) return;
    excess -= cost(held);
    cells.delete(cell);
  }
}
