/** Half a screen frame. */
const SLICE_MS = 8;

export type Pause = () => Promise<void>;

/** Awaited between steps of long work, it lets fixes and touches through. */
export function createPause(): Pause {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < SLICE_MS) return;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}
