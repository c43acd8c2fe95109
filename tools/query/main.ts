import { Command, InvalidArgumentError, Option } from 'commander';
import { latLonSchema } from '../../src/core/api/common';
import type { LatLon } from '../../src/core/geo/point';
import { VEHICLE_CATEGORIES } from '../../src/core/vehicles/vehicles';
import { run } from '../cli/run';
import { queryPlaces } from './place';
import { queryRoute } from './route';

function parsePoint(text: string): LatLon {
  const [lat, lon, surplus] = text
    .split(',')
    .map(part => Number(part.trim() || NaN));
  const point = latLonSchema.safeParse({ lat, lon }).data;
  if (point && surplus === undefined) return point;
  throw new InvalidArgumentError(
    'Expected a latitude and a longitude, such as 10.7769,106.7009.',
  );
}

function parseTime(text: string): number {
  const timeMs = Date.parse(`${text}+07:00`);
  if (/^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(text) && timeMs) return timeMs;
  throw new InvalidArgumentError('Expected a time such as 2027-01-31T17:30.');
}

function collectText(text: string, texts: string[] = []): string[] {
  if (/^--[a-z]+$/.test(text))
    throw new InvalidArgumentError('Unknown option.');
  return [...texts, text];
}

const query = new Command('query')
  .description(
    'Asks a data folder what the search box and the routes callable would answer.',
  )
  .requiredOption('--data <dir>', 'the output of data:build')
  .option('--json', 'print one JSON object a line')
  .configureHelp({ showGlobalOptions: true });

query
  .command('place')
  .description(
    'finds each text: a name, an address, coordinates, a plus code or a link',
  )
  .argument('<text...>', 'what a driver types or shares', collectText)
  // A negative latitude, or any text with a leading hyphen, is an argument.
  .allowUnknownOption()
  .option('--near <lat,lon>', 'where the driver is', parsePoint)
  .action((texts: string[], _, command: Command) =>
    queryPlaces(texts, command.optsWithGlobals()),
  );

query
  .command('route')
  .description('finds up to three routes')
  .argument('<from>', 'LAT,LON', parsePoint)
  .argument('<to>', 'LAT,LON', parsePoint)
  .allowUnknownOption()
  .addOption(
    new Option('--vehicle <category>')
      .choices(VEHICLE_CATEGORIES)
      .makeOptionMandatory(),
  )
  .option(
    '--via <lat,lon>',
    'a waypoint; may be repeated',
    (text, earlier: LatLon[] = []) => [...earlier, parsePoint(text)],
  )
  .option(
    '--depart <time>',
    'in Vietnam, as 2027-01-31T17:30 (default: now)',
    parseTime,
  )
  .action((from: LatLon, to: LatLon, _, command: Command) =>
    queryRoute(from, to, command.optsWithGlobals()),
  );

run(query);
