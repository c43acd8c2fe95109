import { SingleBar } from 'cli-progress';

/** Work that ends sooner than this shows nothing. */
const QUIET_MS = 1500;
/** A log file gets a line this often, where a terminal gets a moving bar. */
const LOG_INTERVAL_MS = 10_000;

export interface Progress {
  update(done: number): void;
  stop(): void;
}

/** Shows the progress of long work on standard error. */
export function startProgress(label: string, total: number): Progress {
  const showAt = Date.now() + QUIET_MS;
  const bar = new SingleBar({
    format: `${label.padEnd(24)} {bar} {percentage}%`,
    stream: process.stderr,
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
    fps: 5,
    linewrap: true,
    clearOnComplete: true,
  });
  let latest = 0;
  let renderedAt = 0;
  bar.on('redraw-post', () => (renderedAt = Date.now()));

  function showBar(): void {
    if (bar.isActive) bar.update(latest);
    else bar.start(total, latest);
    // Without a TTY, cli-progress renders only on a timer, which synchronous work blocks.
    if (Date.now() - renderedAt >= LOG_INTERVAL_MS) bar.render();
  }

  // A child process can run for minutes before its first update.
  const timer = setTimeout(showBar, QUIET_MS);
  return {
    update(done) {
      latest = done;
      if (Date.now() >= showAt) showBar();
    },
    stop() {
      clearTimeout(timer);
      bar.stop();
    },
  };
}

/** Goes through a list, showing how far it has got. */
export function* withProgress<T>(
  label: string,
  items: readonly T[],
): Generator<T> {
  const progress = startProgress(label, items.length);
  const stride = Math.ceil(items.length / 1000);
  try {
    for (let i = 0; i < items.length; i++) {
      yield items[i]!;
      if (i % stride === 0) progress.update(i + 1);
    }
  } finally {
    progress.stop();
  }
}
