/** The fields that a driver has set, each with the time of its last change. */
interface Stamped<Fields> {
  values: Partial<Fields>;
  changedAt: Partial<Record<keyof Fields, number>>;
}

export const NOTHING_SET = { values: {}, changedAt: {} };

const keysOf = <Fields>(values: Partial<Fields>) =>
  Object.keys(values) as (keyof Fields)[];

/** A change outranks the value that it replaces, even when this phone's clock is behind. */
export function withChange<Fields>(
  before: Stamped<Fields>,
  change: Partial<Fields>,
  nowMs: number,
): Stamped<Fields> {
  const changedAt = { ...before.changedAt };
  for (const key of keysOf(change)) {
    changedAt[key] = Math.max(nowMs, (changedAt[key] ?? 0) + 1);
  }
  return { values: { ...before.values, ...change }, changedAt };
}

/** The later change of each field wins; `first` wins a tie. */
export function mergeStamped<Fields>(
  first: Stamped<Fields>,
  second: Stamped<Fields>,
): Stamped<Fields> {
  const values = { ...first.values };
  const changedAt = { ...first.changedAt };
  for (const key of keysOf(second.values)) {
    if ((second.changedAt[key] ?? 0) > (changedAt[key] ?? 0)) {
      values[key] = second.values[key];
      changedAt[key] = second.changedAt[key];
    }
  }
  return { values, changedAt };
}
