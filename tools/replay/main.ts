import { join, parse } from 'node:path';
import { Command, Option } from 'commander';
import {
  VEHICLE_CATEGORIES,
  type VehicleCategory,
} from '../../src/core/vehicles/vehicles';
import { run } from '../cli/run';
import { openCells } from './cells';
import { parseSettings, readRouteLine, readText } from './inputs';
import { replay, type ReplayEvent } from './replay';
import { parseTrack } from './track';

interface Options {
  data: string;
  vehicle: VehicleCategory;
  settings?: string;
  routes?: string;
  json?: boolean;
}

function readable({ t, event, text, audible, spoken }: ReplayEvent): string {
  const clock = new Date(Math.max(0, t) * 1000).toISOString().slice(11, 19);
  const note = spoken === false ? ' (shown only)' : audible ? '' : ' (muted)';
  return `${clock}  ${event.padEnd(11)}  ${text}${note}`.trimEnd();
}

async function replayTracks(files: string[], options: Options): Promise<void> {
  const { vehicle, routes } = options;
  const settings = { ...parseSettings(options.settings ?? '{}'), vehicle };
  const cells = openCells(options.data);
  // Every file is read first, so that a bad one stops the run before it prints anything.
  const drives = files.map(file => {
    const drive = parse(file).name;
    const fixes = parseTrack(readText(file), file);
    const line = routes
      ? readRouteLine(join(routes, `${drive}.geojson`))
      : null;
    return { drive, fixes, line };
  });

  for (const [index, { drive, fixes, line }] of drives.entries()) {
    console.error(
      `${drive}: ${fixes.length} fixes (${index + 1} of ${drives.length})`,
    );
    for await (const event of replay(cells, settings, fixes, line)) {
      console.log(
        options.json
          ? JSON.stringify({ drive, ...event })
          : `${drive}  ${readable(event)}`,
      );
    }
  }
}

run(
  new Command('replay')
    .description(
      'Runs recorded drives through the alert engine, and prints what a driver would see and hear.',
    )
    .argument('<track...>', 'CSV or GPX files')
    .requiredOption('--data <dir>', 'the output of data:build')
    .addOption(
      new Option('--vehicle <category>')
        .choices(VEHICLE_CATEGORIES)
        .makeOptionMandatory(),
    )
    .option('--settings <json>', 'such as {"cameraWarnM":800,"heightM":4.1}')
    .option(
      '--routes <dir>',
      'holds NAME.geojson, the route of each track NAME.csv',
    )
    .option('--json', 'print one JSON object a line')
    .action(replayTracks),
);
