import { Command } from 'commander';
import { run } from '../cli/run';
import { buildData, type BuildResult } from './build';

interface Options {
  osm: string;
  survey?: string[];
  out: string;
  alertsOnly?: boolean;
}

const counted = (count: number, what: string) =>
  `${count.toLocaleString('en').padStart(11)}  ${what}`;

function summarise(out: string, result: BuildResult): string[] {
  const { manifest, hazards, omissions, notes } = result;
  const { counts } = manifest;
  const byType = new Map<string, number>();
  for (const { kind, subtype } of hazards) {
    const type = `${kind} ${subtype}`.trim();
    byType.set(type, (byType.get(type) ?? 0) + 1);
  }
  return [
    ...notes,
    ...(omissions.length > 0
      ? ['Unreadable or unusable in OSM, and left out:']
      : []),
    ...omissions.map(({ subject, count, example }) =>
      counted(count, `${subject}, such as ${example}`),
    ),
    `Built ${out}${manifest.alertsOnly ? ', without routing and search' : ''}:`,
    counted(counts.roadEdges, 'road edges'),
    counted(counts.roadCells, 'road cells'),
    ...(manifest.alertsOnly ? [] : [counted(counts.places, 'places')]),
    counted(counts.hazards, 'hazards'),
    ...[...byType].sort().map(([type, count]) => counted(count, `  ${type}`)),
  ];
}

run(
  new Command('data:build')
    .description(
      'Builds hazards, road cells, routing tiles and the place index from an OSM extract and survey sheets. See docs/road-data.md.',
    )
    .requiredOption('--osm <file>', 'an .osm.pbf or OSM XML file')
    .option('--survey <csv...>', 'survey sheets; may be given more than once')
    .requiredOption(
      '--out <dir>',
      'a new folder, or an earlier build to replace',
    )
    .option('--alerts-only', 'leave out routing and search')
    .action(async ({ survey, ...options }: Options) => {
      const result = await buildData({ ...options, surveys: survey });
      console.error(summarise(options.out, result).join('\n'));
    }),
);
