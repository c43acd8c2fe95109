import { Argument, Command } from 'commander';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { run } from '../cli/run';
import { findFaults, xcodeSettings, type Build, type Keys } from './check';

const readKeys = (file: string): Keys =>
  existsSync(file) ? (parseEnv(readFileSync(file, 'utf8')) as Keys) : {};

function writeXcconfig(file: string, keys: Keys): void {
  const settings = Object.entries(xcodeSettings(keys));
  writeFileSync(file, settings.map(pair => `${pair.join(' = ')}\n`).join(''));
  // Xcode has read the file before any build phase runs, and passes what it read.
  if (
    settings.some(([name, value]) => (process.env[name] ?? value) !== value)
  ) {
    throw new Error(
      'error: .env has changed since this build began. Build again.',
    );
  }
}

function checkKeys(
  platform: Build['platform'],
  { release, xcconfig }: { release?: boolean; xcconfig?: string },
): void {
  const keys = readKeys(process.env.ENVFILE || '.env');
  const faults = findFaults(keys, readKeys('.env.example'), {
    platform,
    release,
  });
  if (release && process.env.ENTRY_FILE) {
    faults.push('ENTRY_FILE is set. Unset it: a release starts from index.js.');
  }
  // Xcode lists only the lines that begin with "error:".
  if (faults.length > 0) {
    throw new Error(faults.map(fault => `error: ${fault}`).join('\n'));
  }
  if (xcconfig) writeXcconfig(xcconfig, keys);
}

run(
  new Command('keys')
    .description(
      'Checks .env, or $ENVFILE. Gradle, CocoaPods and Xcode run it.',
    )
    .addArgument(new Argument('<platform>').choices(['android', 'ios']))
    .option('--release', 'require every key of the platform')
    .option('--xcconfig <file>', 'write the settings that Info.plist reads')
    .action(checkKeys),
);
