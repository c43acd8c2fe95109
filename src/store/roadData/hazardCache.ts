import type { HazardsDelta } from '../../core/api/roadData';
import type { Hazard } from '../../core/hazards/hazard';
import type { Storage } from '../../shared/services/device';
import type { Backend } from '../../shared/services/remote';
import {
  DamagedRowError,
  decodeRow,
  DRAFT_KEY,
  FORMAT,
  INDEX_KEY,
  listsRow,
  newName,
  PREFIX,
  rowKey,
  type Draft,
  type Index,
} from './hazardRows';
import { readIndex, removeOthers } from './rows';
import { storePatches } from './storePatches';

interface HazardEvents {
  onChange(cells: number[] | 'all'): void;
  onProgress(fraction: number): void;
  /** The next `sync` will fetch everything again. */
  onDamage(): void;
}

/** The whole country's hazards on the phone. Only their index is held in memory. */
export class HazardCache {
  readonly loaded: Promise<void>;
  private index: Index | null = null;
  /** One repair to a launch, so that data this app cannot read is not fetched without end. */
  private repair: 'unneeded' | 'wanted' | 'done' = 'unneeded';

  constructor(
    private readonly storage: Storage,
    private readonly backend: Backend,
    private readonly events: HazardEvents,
  ) {
    this.loaded = readIndex<Index>(storage, INDEX_KEY, FORMAT).then(index => {
      this.index = index;
    });
  }

  /** 0 until a first sync has ended. */
  get version(): number {
    return this.index?.version ?? 0;
  }

  async read(cell: number): Promise<Hazard[]> {
    await this.loaded;
    const { index } = this;
    const hazards: Hazard[] = [];
    // A row at a time, so that a crowded cell is not one long step.
    for (const name of index?.cells[cell] ?? []) {
      try {
        const [text] = await this.storage.read([rowKey(cell, name)]);
        hazards.push(...decodeRow(text));
      } catch {
        if (this.index === index && this.wantRepair()) this.events.onDamage();
      }
    }
    return this.index === index ? hazards : this.read(cell);
  }

  /** One at a time. If it fails, the old version stays whole and the next one resumes. */
  async sync(): Promise<void> {
    await this.loaded;
    const saved = await readIndex<Draft>(this.storage, DRAFT_KEY, FORMAT);
    try {
      await this.update(saved?.replaces === this.index?.id ? saved : null);
    } catch (error) {
      if (!(error instanceof DamagedRowError && this.wantRepair())) throw error;
      await this.update(null);
    }
  }

  private wantRepair(): boolean {
    if (this.repair === 'unneeded') this.repair = 'wanted';
    return this.repair === 'wanted';
  }

  private async update(resumed: Draft | null): Promise<void> {
    const repairing = this.repair === 'wanted';
    const base = repairing ? null : this.index;
    let draft = resumed;
    let changed: number[] | 'all' = resumed ? 'all' : [];
    do {
      const reply: HazardsDelta = await this.backend.call('hazardsDelta', {
        sinceVersion: (draft ?? base)?.version ?? 0,
        series: (draft ?? base)?.series,
        cursor: draft?.cursor,
      });
      const { series, version, cursor, reset, patches } = reply;
      if (!draft && !reset && !cursor && version === base?.version) return;

      const cells = reset ? {} : (draft?.cells ?? { ...base?.cells });
      await storePatches(this.storage, cells, reply);
      const replaces = this.index?.id;
      draft = { format: FORMAT, series, version, cells, replaces, cursor };
      if (cursor) {
        await this.storage.write({ [DRAFT_KEY]: JSON.stringify(draft) });
      }

      if (reset) changed = 'all';
      if (changed !== 'all') changed.push(...patches.map(({ cell }) => cell));
      this.events.onProgress(reply.progress);
    } while (draft.cursor);

    const { series, version, cells } = draft;
    const index = { format: FORMAT, id: newName(), series, version, cells };
    await this.storage.write({ [INDEX_KEY]: JSON.stringify(index) });
    this.index = index;
    // A resumed update may have kept the damaged row, so it does not use up the repair.
    if (repairing) this.repair = resumed ? 'unneeded' : 'done';
    this.events.onChange(changed === 'all' ? changed : [...new Set(changed)]);

    await removeOthers(
      this.storage,
      PREFIX,
      key => key === INDEX_KEY || listsRow(cells, key),
    );
  }
}
