import { Command } from 'commander';
import { readHazards } from '../../functions/src/dataset/folder';
import { connectToProject } from '../cli/connect';
import { run } from '../cli/run';
import { publishHazards, type PublishOptions } from './publish';

interface Options extends PublishOptions {
  data: string;
  project: string;
}

run(
  new Command('data:publish')
    .description(
      "Publishes a build's hazards and tolls as one new version. What the community added, corrected or removed stays so.",
    )
    .requiredOption('--data <dir>', 'the output of data:build')
    .requiredOption('--project <id>', 'the Firebase project')
    .option('--dry-run', 'print the counts and change nothing')
    .option(
      '--allow-mass-removal',
      'publish even if that removes 1,000 hazards or more, and a tenth of all',
    )
    .action(async ({ data, project, ...options }: Options) => {
      const built = readHazards(data);
      await connectToProject(project, 'FIRESTORE_EMULATOR_HOST');
      const { version, published, ...counts } = await publishHazards(
        built,
        options,
      );
      console.log(
        `${counts.added} added, ${counts.changed} changed, ${counts.removed} removed, ${counts.unchanged} unchanged, ${counts.overridden} overridden by the community`,
      );
      console.error(
        published
          ? `Published version ${version} to ${project}.`
          : `Nothing was published: ${project} stays at version ${version}.`,
      );
    }),
);
