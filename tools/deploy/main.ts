import { join } from 'node:path';
import { Command } from 'commander';
import { run } from '../cli/run';
import { CODEBASES, ROOT } from './bundle';
import { getSizeBytes } from './fileSize';
import { prepareDeploy, type DeployOptions } from './prepare';

run(
  new Command('deploy:prepare')
    .description(
      'Writes dist/api and dist/geo, which "firebase deploy" uploads.',
    )
    .requiredOption('--data <dir>', 'the output of data:build')
    .option(
      '--data-at <path>',
      'leave the data out of the package, and read it at this path once deployed',
    )
    .option('--libs <dir>', 'shared libraries to ship with the geo functions')
    .action(async (options: DeployOptions) => {
      await prepareDeploy(join(ROOT, 'dist'), options);
      for (const codebase of CODEBASES) {
        const bytes = getSizeBytes(join(ROOT, 'dist', codebase));
        console.error(`dist/${codebase}: ${(bytes / 1e6).toFixed(1)} MB`);
      }
    }),
);
