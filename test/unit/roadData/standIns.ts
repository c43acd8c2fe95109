import { nextDelta } from '../../../functions/src/hazards/delta';
import {
  hazardsOf,
  readEntries,
  type Published,
} from '../../../functions/src/hazards/pages';
import {
  emptyHead,
  revise,
  type HazardChange,
} from '../../../functions/src/hazards/revise';
import { roadDataRequests } from '../../../src/core/api/roadData';
import type { Storage } from '../../../src/shared/services/device';
import type { Backend } from '../../../src/shared/services/remote';

export const UNHEARD = { onChange() {}, onProgress() {}, onDamage() {} };

/** A disk that writes a row at a time, so that a failure can fall inside a batch. */
export class MemoryStorage implements Storage {
  /** Called before each row is written or removed. Throw to fail there. */
  beforeChange = (_key: string, _text: string | null) => {};

  constructor(readonly rows = new Map<string, string>()) {}

  async read(keys: readonly string[]) {
    return keys.map(key => this.rows.get(key) ?? null);
  }

  async write(rows: Record<string, string>) {
    for (const [key, text] of Object.entries(rows)) {
      this.beforeChange(key, text);
      this.rows.set(key, text);
    }
  }

  async remove(keys: readonly string[]) {
    for (const key of keys) {
      this.beforeChange(key, null);
      this.rows.delete(key);
    }
  }

  async keys() {
    return [...this.rows.keys()];
  }
}

/** The server's own paging and versioning, over a map in place of Firestore. */
export class MemoryServer implements Published {
  head = emptyHead();
  readonly pages = new Map<string, string>();

  readPage: Published['readPage'] = async ({ id }) =>
    JSON.parse(this.pages.get(id)!);

  readonly backend = {
    call: (_name: string, request: unknown) =>
      nextDelta(this, roadDataRequests.hazardsDelta.parse(request)),
  } as Backend;

  async change(changes: readonly HazardChange[]) {
    const { head, newPages, stalePageIds } = await revise(this, changes);
    newPages.forEach((text, id) => this.pages.set(id, text));
    stalePageIds.forEach(id => this.pages.delete(id));
    this.head = head;
  }

  async hazards() {
    return hazardsOf(await readEntries(this.readPage, this.head.hazards));
  }
}
