import { writeFileSync } from 'node:fs';
import {
  DATA_FORMAT,
  DATA_PRODUCT,
  dataPaths,
  type Manifest,
} from '../../functions/src/dataset';
import type { Hazard } from '../../src/core/hazards/hazard';
import { listOffRoadRows } from '../survey/offRoad';
import { readSurvey } from '../survey/sheets';
import type { BuildContext } from './context';
import { readExtract } from './extract';
import { findHazards, mergeSurvey } from './hazards';
import type { Omission } from './omissions';
import { replaceFolder } from './output';
import { buildPlaces } from './places';
import { writeRoadCells } from './roads/cells';
import { findStreetGrid } from './roads/streetGrid';
import { buildRouting } from './routing';

interface BuildOptions {
  osm: string;
  surveys?: readonly string[];
  out: string;
  /** Leaves out routing and search. */
  alertsOnly?: boolean;
}

export interface BuildResult {
  manifest: Manifest;
  hazards: readonly Hazard[];
  /** What could not be used from the OSM file. */
  omissions: Omission[];
  /** Warnings about the survey sheets. */
  notes: string[];
}

/** A function of its own, so that the road network is freed before routing needs the memory. */
async function buildAlerts(osm: string, surveyed: Hazard[], dir: string) {
  const paths = dataPaths(dir);
  const extract = await readExtract(osm);
  const { nodes, network, features, relations } = extract;
  const inStreetGrid = findStreetGrid(network);
  const roadCounts = writeRoadCells(paths.roads, network, inStreetGrid);
  const hazards = mergeSurvey(findHazards(extract), surveyed);
  writeFileSync(
    paths.hazards,
    hazards.map(hazard => `${JSON.stringify(hazard)}\n`).join(''),
  );
  const context: BuildContext = {
    osm,
    dir,
    nodes,
    features,
    relations,
    hazards,
    surveyed,
    inStreetGrid,
  };
  const omissions = extract.omissions.list();
  return { context, bounds: network.bounds(), roadCounts, omissions };
}

/** Turns an OSM file and survey sheets into a data folder. On failure, `out` stays as it was. */
export async function buildData({
  osm,
  surveys = [],
  out,
  alertsOnly = false,
}: BuildOptions): Promise<BuildResult> {
  const survey = readSurvey(surveys);
  return replaceFolder(out, async dir => {
    const { context, bounds, roadCounts, omissions } = await buildAlerts(
      osm,
      survey.hazards,
      dir,
    );
    const { hazards } = context;
    const places = alertsOnly ? 0 : await buildPlaces(context);
    if (!alertsOnly) await buildRouting(context);
    const manifest: Manifest = {
      product: DATA_PRODUCT,
      format: DATA_FORMAT,
      alertsOnly,
      bounds,
      counts: { hazards: hazards.length, ...roadCounts, places },
    };
    writeFileSync(
      dataPaths(dir).manifest,
      `${JSON.stringify(manifest, null, 2)}\n`,
    );
    const notes = [...survey.notes, ...listOffRoadRows(survey, dir)];
    return { manifest, hazards, omissions, notes };
  });
}
