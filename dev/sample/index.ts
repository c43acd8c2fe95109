import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { joined } from './area';
import { choLon } from './choLon';
import { expressway } from './expressway';
import { nationalRoad } from './nationalRoad';
import { osmXml } from './osm';
import { saigon } from './saigon';
import { sceneryOf } from './scenery';
import { vungTau } from './vungTau';

export { DRIVES, SPOTS } from './drives';

const region = joined(saigon, nationalRoad, expressway, vungTau, choLon);

export const sampleScenery = () => sceneryOf(region);

/**
 * Writes the sample region as the two inputs of a road data build, and returns
 * their paths. Its names are real; its geometry, hazards and fees are invented.
 */
export function writeSampleRegion(dir: string): {
  osm: string;
  survey: string;
} {
  const columns = [...new Set(region.survey.flatMap(row => Object.keys(row)))];
  const osm = join(dir, 'sample.osm');
  const survey = join(dir, 'sample-survey.csv');
  mkdirSync(dir, { recursive: true });
  writeFileSync(osm, osmXml(region));
  writeFileSync(survey, Papa.unparse(region.survey, { columns }));
  return { osm, survey };
}
