import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { DATA_PRODUCT, dataPaths } from '../../functions/src/dataset';

function isEmptyOrBuild(dir: string): boolean {
  if (!statSync(dir).isDirectory()) return false;
  const { manifest } = dataPaths(dir);
  return existsSync(manifest)
    ? readFileSync(manifest, 'utf8').includes(`"${DATA_PRODUCT}"`)
    : readdirSync(dir).length === 0;
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/** A build that was killed leaves its unfinished folder, which can hold gigabytes. */
function removeAbandoned(parent: string, prefix: string): void {
  for (const name of readdirSync(parent)) {
    const pid = name.startsWith(prefix) && Number(name.slice(prefix.length));
    if (pid && !isRunning(pid)) rmSync(join(parent, name), { recursive: true });
  }
}

function swap(target: string, fresh: string): void {
  if (!existsSync(target)) return renameSync(fresh, target);
  const old = `${fresh}-replaced`;
  renameSync(target, old);
  renameSync(fresh, target);
  const built = Object.values(dataPaths(''));
  for (const name of readdirSync(old)) {
    if (!built.includes(name)) renameSync(join(old, name), join(target, name));
  }
  rmSync(old, { recursive: true });
}

/**
 * Lets `write` fill a new folder beside `out`, and puts it in place only if that succeeds.
 * Files that someone added to an earlier build are kept, and any other folder is refused.
 */
export async function replaceFolder<T>(
  out: string,
  write: (dir: string) => Promise<T>,
): Promise<T> {
  const target = existsSync(out) ? realpathSync(out) : resolve(out);
  if (existsSync(target) && !isEmptyOrBuild(target)) {
    throw new Error(
      `${out} exists and is not an earlier build. Give --out a new or empty folder.`,
    );
  }
  const parent = dirname(target);
  const prefix = `.${basename(target)}.building-`;
  const fresh = join(parent, prefix + process.pid);
  mkdirSync(parent, { recursive: true });
  removeAbandoned(parent, prefix);
  try {
    mkdirSync(fresh);
    const result = await write(fresh);
    swap(target, fresh);
    return result;
  } finally {
    rmSync(fresh, { recursive: true, force: true });
  }
}
