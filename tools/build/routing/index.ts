import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  routingPaths,
  type RoadRules,
} from '../../../functions/src/routing/files';
import { STATION_LENGTH_M } from '../../../functions/src/routing/tolls';
import type { LatLon } from '../../../src/core/geo/point';
import { readOsm } from '../../osm/read';
import { isTollBooth } from '../../osm/roadTags';
import type { BuildContext } from '../context';
import { indexPoints } from '../hazards/nearby';
import { RoutingExtract } from './extract';
import { SurveyMatcher } from './survey';
import { buildTiles } from './tiles';
import { WayReader } from './ways';

/** The mapped booths of the toll stations, which leaves out the gates of car parks. */
function mappedBooths({ features, hazards }: BuildContext): LatLon[] {
  const stationsNear = indexPoints(
    hazards.filter(({ kind }) => kind === 'toll'),
  );
  return features
    .filter(({ tags }) => isTollBooth(tags))
    .filter(booth => stationsNear(booth, STATION_LENGTH_M).length > 0)
    .map(({ lat, lon }) => ({ lat, lon }));
}

/** Builds Valhalla's tiles, and the rules that its routes are checked against. */
export async function buildRouting(context: BuildContext): Promise<void> {
  const paths = routingPaths(context.dir);
  mkdirSync(paths.tiles, { recursive: true });
  const workDir = mkdtempSync(join(context.dir, 'routing-'));
  const file = join(workDir, 'roads.osm.pbf');

  const extract = new RoutingExtract(file, context);
  const survey = new SurveyMatcher(context.surveyed);
  const ways = new WayReader(context);
  for await (const batch of readOsm(context.osm, 'Preparing routing')) {
    for (const element of batch) {
      if (element.type === 'node') extract.addNode(element);
      if (element.type !== 'way') continue;
      for (const way of ways.read(element)) {
        if (!survey.hold(way)) extract.addWay(way);
      }
    }
  }
  const booths = [...mappedBooths(context), ...survey.place()];
  for (const way of [...survey.held, ...ways.ferries()]) extract.addWay(way);
  extract.close();

  const rules: RoadRules = { barriers: extract.barriers, booths };
  writeFileSync(paths.rules, JSON.stringify(rules));
  if (extract.wayCount > 0) await buildTiles(file, paths.tiles, workDir);
  rmSync(workDir, { recursive: true });
}
