import { useRef, useState } from 'react';
import { services } from '../../../shared/services';
import type { Provider } from '../../../shared/services/remote';

const SLOW_MS = 15_000;

type Setback = 'slow' | 'cancelled' | 'refused' | 'offline';

interface Attempt {
  provider: Provider;
  /** Null while it is under way. */
  setback: Setback | null;
}

/** A slow attempt is not stopped: if it succeeds late, the driver is signed in all the same. */
export function useSignIn() {
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const latest = useRef(0);

  async function start(provider: Provider): Promise<void> {
    const { signIn, online } = services();
    const turn = ++latest.current;
    const show = (setback: Setback | null) =>
      turn === latest.current && setAttempt({ provider, setback });

    show(null);
    const timer = setTimeout(() => show('slow'), SLOW_MS);
    try {
      if (!(await signIn.signIn(provider))) show('cancelled');
    } catch {
      show(online.get() ? 'refused' : 'offline');
    }
    clearTimeout(timer);
  }

  return { attempt, start };
}
