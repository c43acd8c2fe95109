import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

/** Runs a program as a release build would, and gives what it printed. */
export async function run(
  file: string,
  args: string[],
  env = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      ...env,
    },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** A folder that lasts as long as the test file. */
export function scratchDir(): string {
  const dir = mkdtempSync(join(tmpdir(), 'vung-lai-native-'));
  afterAll(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** The first group of each match. */
export const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, group]) => group);
