import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writeSampleRegion } from '../../dev/sample';
import { ROOT } from '../../tools/deploy/bundle';
import { startEmulators, type Emulators } from './launch';

export const npmRun = (
  script: string,
  args: string[],
  env: Record<string, string> = {},
) =>
  promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });

/** The emulators, with the sample region built and published by the real commands. */
export async function startSampleServer(): Promise<
  Emulators & { dataDir: string }
> {
  const dir = await mkdtemp(join(tmpdir(), 'vung-lai-'));
  const dataDir = join(dir, 'data');
  const { osm, survey } = writeSampleRegion(dir);
  const [emulators] = await Promise.all([
    startEmulators({ dataDir }),
    npmRun('data:build', ['--osm', osm, '--survey', survey, '--out', dataDir]),
  ]);
  await npmRun(
    'data:publish',
    ['--data', dataDir, '--project', emulators.projectId],
    emulators.env,
  );
  return {
    ...emulators,
    dataDir,
    async stop() {
      await emulators.stop();
      await rm(dir, { recursive: true });
    },
  };
}
