import { execFile } from 'node:child_process';
import { cp, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { dataPaths, readManifest } from '../../functions/src/dataset/folder';
import { bundleCodebase, CODEBASES, ROOT } from './bundle';

/** Where Google's build puts a function's folder. */
const DEPLOYED_DIR = '/workspace';

export interface DeployOptions {
  /** The output of `data:build`. */
  data: string;
  /** Where the running functions find a copy of it, if not in their package. */
  dataAt?: string;
  /** Shared libraries that the runtime lacks. */
  libs?: string;
}

/** npm prunes the project's own lock file, so the versions deployed are the ones tested. */
async function writeLockFile(dir: string): Promise<void> {
  for (const file of ['package-lock.json', '.npmrc']) {
    await cp(join(ROOT, file), join(dir, file));
  }
  await promisify(execFile)(
    'npm',
    ['install', '--package-lock-only', '--prefer-offline', '--no-audit'],
    { cwd: dir },
  );
}

async function addRoadFiles(
  dir: string,
  { data, dataAt, libs }: DeployOptions,
): Promise<void> {
  const copy = (from: string, to: string) =>
    cp(resolve(from), join(dir, to), {
      recursive: true,
      dereference: true,
      // Hazards are served from Firestore.
      filter: file => file !== resolve(dataPaths(data).hazards),
    });

  let settings = '';
  if (dataAt) settings += `ROAD_DATA_DIR=${JSON.stringify(dataAt)}\n`;
  else await copy(data, 'data');
  if (libs) {
    await copy(libs, 'lib');
    settings += `LD_LIBRARY_PATH=${DEPLOYED_DIR}/lib\n`;
  }
  if (settings) await writeFile(join(dir, '.env'), settings);
}

/** Replaces `out` with a folder for each codebase, once both are whole. */
export async function prepareDeploy(
  out: string,
  options: DeployOptions,
): Promise<void> {
  if (readManifest(options.data).alertsOnly) {
    throw new Error(
      `${options.data} was built with --alerts-only, so it has no routes or places. Build it in full.`,
    );
  }
  const fresh = `${out}.new`;
  const remove = (dir: string) => rm(dir, { recursive: true, force: true });
  try {
    await remove(fresh);
    for (const codebase of CODEBASES) {
      await bundleCodebase(codebase, join(fresh, codebase));
      await writeLockFile(join(fresh, codebase));
    }
    await addRoadFiles(join(fresh, 'geo'), options);
    await remove(out);
    await rename(fresh, out);
  } finally {
    await remove(fresh);
  }
}
