import { buildData } from '../../../tools/build/build';
import { scratchFile, scratchPath } from '../data/fixtures';

/** Sends a sketch through the whole build, and returns the data folder. */
export async function buildFolder(sketch, sheet?) {
  const out = scratchPath('data');
  await buildData({
    osm: scratchFile('map.osm', sketch.xml()),
    surveys: sheet ? [scratchFile('survey.csv', sheet)] : [],
    out,
  });
  return out;
}
