import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** The CLI keeps a `demo-` project away from real services. */
export const PROJECT_ID = 'demo-vung-lai';

/** The emulator starts a process of about 100 MB for each call in flight; the rest queue. */
const PARALLEL_CALLS = 6;

/**
 * Runs the emulators of the project in `dir`. They last as long as `cat`, which
 * reads a pipe from this process, so however this process ends, the CLI shuts
 * down in order. It is detached because a Ctrl-C that reached it while it
 * started could leave Java running.
 */
export function runCli(
  dir: string,
  logFile: string,
  env: Record<string, string>,
) {
  const log = openSync(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
      '--non-interactive',
      'touch ready && cat',
    ],
    {
      cwd: dir,
      detached: true,
      stdio: ['pipe', log, log],
      env: {
        ...process.env,
        ...env,
        FUNCTIONS_EMULATOR_PARALLEL: String(PARALLEL_CALLS),
        // Lists the functions through a file, not a port that two launches could both pick.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: dir,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  closeSync(log);
  let running = true;
  const exited = once(cli, 'exit').finally(() => (running = false));

  return {
    async ready(): Promise<void> {
      while (!existsSync(join(dir, 'ready'))) {
        if (!running) throw new Error('The emulators did not start');
        await sleep(100);
      }
    },
    async stop(): Promise<void> {
      cli.stdin?.destroy();
      await exited;
    },
  };
}
