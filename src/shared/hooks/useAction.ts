import { useState } from 'react';
import { errorCodeOf, type ErrorCode } from '../../core/api/errors';

/** Tracks a write that a button starts. `run` resolves to whether it worked. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ErrorCode | null>(null);

  async function run(action: () => Promise<unknown>): Promise<boolean> {
    setBusy(true);
    setError(null);
    const failure = await action().then(() => null, errorCodeOf);
    setError(failure);
    setBusy(false);
    return failure === null;
  }

  return { busy, error, run };
}
