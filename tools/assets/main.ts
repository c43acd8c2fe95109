import { Command } from 'commander';
import { run } from '../cli/run';
import { writeIcons } from './icons';
import { writeLicences } from './licences';
import { writeMarkers } from './markers';
import { writeTones } from './tones';

run(
  new Command('assets')
    .description(
      'Rewrites the tones, app icons, map markers and list of licences from their sources.',
    )
    .action(async () => {
      writeTones();
      writeIcons();
      await writeMarkers();
      writeLicences();
    }),
);
