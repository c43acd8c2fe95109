import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { valhallaConfig } from '../../../functions/src/routing/valhallaConfig';
import { startProgress } from '../../cli/progress';
import { writeTimeZones } from './timezone';

/** Each thread takes a few hundred megabytes on the whole country. */
const MAX_THREADS = 4;
/** The builder logs one timing line as it ends each step. */
const STEPS = 20;
const LOG_LINES_SHOWN = 5;

/** The package's `valhalla` command reports success when the builder is killed, so it is only asked where that is. */
function builderPath(): string {
  const command = join(
    dirname(require.resolve('@valhallajs/valhallajs')),
    'bin/valhalla-cli.js',
  );
  const dir = execFileSync(process.execPath, [command, 'print_bin_path'], {
    encoding: 'utf8',
  });
  return join(dir.trim(), 'valhalla_build_tiles');
}

export async function buildTiles(
  extract: string,
  tileDir: string,
  workDir: string,
): Promise<void> {
  const timezone = join(workDir, 'timezones.sqlite');
  writeTimeZones(timezone);
  const config = join(workDir, 'config.json');
  const mjolnir = {
    ...valhallaConfig(tileDir).mjolnir,
    timezone,
    concurrency: Math.min(MAX_THREADS, availableParallelism()),
    // With no database of countries to ask, Valhalla would otherwise drive on the left.
    data_processing: { use_admin_db: false },
  };
  writeFileSync(
    config,
    JSON.stringify({ mjolnir, logging: { type: 'std_err', color: false } }),
  );

  const builder = spawn(builderPath(), ['--config', config, extract], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const progress = startProgress('Building routing tiles', STEPS);
  let lastLines: string[] = [];
  const steps = new Set<string>();
  createInterface(builder.stderr).on('line', line => {
    lastLines = [...lastLines, line].slice(-LOG_LINES_SHOWN);
    const step = /\[TIMING\] (\S+)/.exec(line)?.[1];
    if (step) steps.add(step);
    progress.update(Math.min(steps.size, STEPS));
  });
  const [code, signal] = await once(builder, 'close').finally(progress.stop);
  if (code !== 0) {
    throw new Error(
      `Valhalla could not build the routing tiles (${signal ?? `exit code ${code}`}):\n${lastLines.join('\n')}`,
    );
  }
}
