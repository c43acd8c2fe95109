import { dequal } from 'dequal';
import { useRef } from 'react';

/** Like zustand's `useShallow`, for a selector that builds nested values. */
export function useDeep<State, Value>(
  select: (state: State) => Value,
): (state: State) => Value {
  const last = useRef<{ value: Value }>(null);
  return state => {
    const value = select(state);
    if (!last.current || !dequal(last.current.value, value))
      last.current = { value };
    return last.current.value;
  };
}
