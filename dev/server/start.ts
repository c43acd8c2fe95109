import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { openRoadCells, type RoadCells } from '../../functions/src/dataset';
import type { LatLon } from '../../src/core/geo/point';
import { decodeRoadCell } from '../../src/core/roads/cellCodec';
import { startEmulators } from '../../test/emulators/launch';
import { claimPort, HOST } from '../../test/emulators/ports';
import { checkPrerequisites } from '../../test/emulators/prerequisites';
import { buildData } from '../../tools/build/build';
import { publishData } from '../../tools/publish/publish';
import { seedLogins } from '../accounts/seed';
import { sampleScenery, SPOTS, writeSampleRegion } from '../sample';
import { serveSite } from './web';

export interface PreviewOptions {
  /** Without it, the sample region. */
  osm?: string;
  survey?: string[];
  /** Without it, any free port. */
  port?: number;
  /** A production bundle loads several times faster, but does not follow edits. */
  bundled?: boolean;
}

function inputsOf({ osm, survey = [] }: PreviewOptions, dir: string) {
  if (osm) return { osm, surveys: survey };
  const sample = writeSampleRegion(dir);
  return { osm: sample.osm, surveys: [sample.survey, ...survey] };
}

/** A point on a road in the cell that has the most. */
function downtown(cells: RoadCells): LatLon {
  const densest = cells.ids().reduce((longest, id) => {
    const { text } = cells.get(id)!;
    return text.length > longest.length ? text : longest;
  }, '');
  if (!densest) throw new Error('The OSM file holds no roads to drive on.');
  const [lat, lon] = decodeRoadCell(densest)[0]!.coords;
  return { lat: lat!, lon: lon! };
}

/** Builds road data, publishes it to fresh emulators, and serves the app against them. */
export async function startPreview(options: PreviewOptions) {
  const { osm, bundled } = options;
  const port = await claimPort('the preview', options.port);
  checkPrerequisites();
  const dir = mkdtempSync(join(tmpdir(), 'vung-lai-'));
  process.once('exit', () => rmSync(dir, { recursive: true, force: true }));

  const dataDir = join(dir, 'data');
  await buildData({
    ...inputsOf(options, dir),
    out: dataDir,
    alertsOnly: false,
  });
  const cells = openRoadCells(dataDir);
  const start = osm ? downtown(cells) : SPOTS.cityHall;

  console.error('Starting the Firebase emulators…');
  const emulators = await startEmulators({ dataDir });
  try {
    Object.assign(process.env, emulators.env);
    await Promise.all([publishData(dataDir), seedLogins(emulators)]);
    const { projectId } = emulators;
    const site = await serveSite({
      port,
      emulators,
      cells,
      config: { projectId, start, extract: osm ? basename(osm) : null },
      scenery: osm
        ? { type: 'FeatureCollection', features: [] }
        : sampleScenery(),
      bundleDir: bundled ? join(dir, 'site') : undefined,
    });
    return {
      url: `http://${HOST}:${port}`,
      logFile: emulators.logFile,
      async stop() {
        await Promise.all([site.close(), emulators.stop()]);
        cells.close();
      },
    };
  } catch (error) {
    await emulators.stop();
    throw error;
  }
}
