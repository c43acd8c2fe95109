import { Command } from 'commander';
import { run } from '../cli/run';
import { writeIcons } from './icons';
import { writeMarkers } from './markers';
import { writeTones } from './tones';

run(
  new Command('assets')
    .description(
      'Rewrites the tones, app icons and map markers from their sources.',
    )
    .action(async () => {
      writeTones();
      writeIcons();
      await writeMarkers();
    }),
);
