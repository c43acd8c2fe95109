import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { services } from '../shared/services';

/** The stores whose last save failed. Their state is whole in memory, and is saved again. */
export const useUnsaved = create<{ names: readonly string[] }>(() => ({
  names: [],
}));

function markSaved(name: string, saved: boolean): void {
  const { names } = useUnsaved.getState();
  if (names.includes(name) !== saved) return;
  useUnsaved.setState({
    names: saved ? names.filter(other => other !== name) : [...names, name],
  });
}

const rows = {
  getItem: async (name: string) =>
    (await services().storage.read([name]))[0] ?? null,
  setItem: (name: string, value: string) =>
    services()
      .storage.write({ [name]: value })
      .then(
        () => markSaved(name, true),
        () => markSaved(name, false),
      ),
  removeItem: (name: string) => services().storage.remove([name]),
};

interface Entry {
  load(): Promise<void> | void;
  save(): void;
  reset(): void;
}
const entries = new Map<string, Entry>();

/**
 * A store that outlasts a restart, as one row of `{ state, version }`. It holds
 * data only. A change of shape raises `version` and adds `migrate`.
 */
export function createStored<State extends object>(
  options: {
    name: string;
    version: number;
    migrate?: (old: unknown, version: number) => State;
  },
  initial: State,
) {
  const store = create<State>()(
    persist(() => initial, {
      ...options,
      storage: createJSONStorage(() => rows),
      skipHydration: true,
    }),
  );
  entries.set(options.name, {
    load: store.persist.rehydrate,
    save: () => store.setState({}),
    reset: () => store.setState(initial, true),
  });
  return store;
}

export async function loadStored(): Promise<void> {
  await Promise.all([...entries.values()].map(entry => entry.load()));
}

export function retryUnsaved(): void {
  useUnsaved.getState().names.forEach(name => entries.get(name)?.save());
}

/** Back to a fresh install. Road data belongs to no one, and stays. */
export function resetStored(): void {
  entries.forEach(entry => entry.reset());
}
