const unfinished = new Set<Promise<unknown>>();

export const sleep = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/**
 * Marks work that takes real time, such as a sentence or a download.
 * Fast-forward waits for it, or the vehicle would outrun its own alerts.
 */
export function takingRealTime<T>(work: Promise<T>): Promise<T> {
  const forget = () => unfinished.delete(work);
  unfinished.add(work);
  work.then(forget, forget);
  return work;
}

export async function caughtUp(): Promise<void> {
  do {
    await Promise.allSettled([...unfinished]);
    // Lets finished work start whatever follows it.
    await sleep(0);
  } while (unfinished.size > 0);
}
