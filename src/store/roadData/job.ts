import { MINUTE_MS } from '../../core/time';
import { services } from '../../shared/services';
import type { Unsubscribe } from '../../shared/services/device';

const FIRST_RETRY_MS = 5000;
const SLOWEST_RETRY_MS = 5 * MINUTE_MS;

/**
 * Runs a task on request, one run at a time, and again after a failure, less
 * and less often. A request during a run gets a run of its own afterwards.
 */
export function createJob(
  task: () => Promise<void>,
  onFailure: (error: unknown) => void,
): () => Promise<void> {
  let latest = Promise.resolve();
  let queued = false;
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry: Unsubscribe | undefined;

  async function run() {
    queued = false;
    cancelRetry?.();
    try {
      await task();
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      cancelRetry = services().clock.every(retryMs, request);
      retryMs = Math.min(2 * retryMs, SLOWEST_RETRY_MS);
      onFailure(error);
    }
  }

  function request() {
    if (!queued) latest = latest.then(run);
    queued = true;
    return latest;
  }

  return request;
}
