import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { services } from '../shared/services';

/**
 * Every stored row. They are listed because Metro evaluates a module only when it
 * is first used, so a store may not exist yet when the rows are read.
 */
const NAMES = [
  'account',
  'drive',
  'engine',
  'onboarding',
  'outbox',
  'places',
  'settings',
  'sync',
  'trip',
] as const;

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

const readAtLaunch = new Map<string, string | null>();

const rows = {
  getItem: (name: string) => readAtLaunch.get(name) ?? null,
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
  load(): void;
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
    name: (typeof NAMES)[number];
    version: number;
    migrate?: (old: unknown, version: number) => State;
  },
  initial: State,
) {
  const store = create<State>()(
    persist(() => initial, {
      ...options,
      storage: createJSONStorage(() => rows),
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
  const values = await services().storage.read(NAMES);
  NAMES.forEach((name, index) => readAtLaunch.set(name, values[index] ?? null));
  entries.forEach(entry => entry.load());
}

export function retryUnsaved(): void {
  useUnsaved.getState().names.forEach(name => entries.get(name)?.save());
}

/** Resets every persisted store to its initial state. The road data cache is kept. */
export function resetStored(): void {
  readAtLaunch.clear();
  entries.forEach(entry => entry.reset());
  // A store whose module Metro has not evaluated yet has a row but no entry.
  const unloadedNames = NAMES.filter(name => !entries.has(name));
  services().storage.remove(unloadedNames).catch(console.warn);
}
