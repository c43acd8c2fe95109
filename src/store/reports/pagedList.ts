import { create } from 'zustand';
import { errorCodeOf, type ErrorCode } from '../../core/api/errors';
import type { Cursor, Page } from '../../core/api/reports';

interface PagedList<Item> extends Page<Item> {
  /** False until the server has answered once. */
  loaded: boolean;
  loading: boolean;
  error: ErrorCode | null;
}

export interface PagedListHandle {
  use(): PagedList<unknown>;
  refresh(): Promise<void>;
  loadMore(): Promise<void>;
}

/** A list that the server sends a page at a time. What it has stays in view when a load fails. */
export function createPagedList<Item extends Cursor>(
  fetchPage: (after: Cursor | null) => Promise<Page<Item>>,
) {
  const empty: PagedList<Item> = {
    items: [],
    more: false,
    loaded: false,
    loading: false,
    error: null,
  };
  const use = create(() => empty);
  let latestLoad = 0;

  async function loadAfter(kept: Item[]): Promise<void> {
    const load = ++latestLoad;
    const last = kept[kept.length - 1];
    use.setState({ loading: true, error: null });
    const outcome = await fetchPage(
      last ? { id: last.id, createdAt: last.createdAt } : null,
    ).then(
      ({ items, more }) => ({ items: [...kept, ...items], more, loaded: true }),
      error => ({ error: errorCodeOf(error) }),
    );
    if (load === latestLoad) use.setState({ ...outcome, loading: false });
  }

  const refresh = () => loadAfter([]);

  return {
    use,
    refresh,
    loadMore: () => loadAfter(use.getState().items),

    /** Shows a change that the server has confirmed. A load under way may predate it, so it starts again. */
    update(change: (items: Item[]) => Item[]): void {
      use.setState(({ items }) => ({ items: change(items) }));
      if (use.getState().loading) void refresh();
    },

    clear(): void {
      latestLoad++;
      use.setState(empty);
    },
  };
}
