import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Hazard } from '../../../src/core/hazards/hazard';

/** Tells a data folder from any other folder that happens to hold a manifest.json. */
export const DATA_PRODUCT = 'vung-lai-road-data';
export const DATA_FORMAT = 1;

const manifestSchema = z.object({
  product: z.literal(DATA_PRODUCT),
  format: z.literal(DATA_FORMAT),
  /** Routing and search were left out. */
  alertsOnly: z.boolean(),
  /** Around every road; null when there is none. */
  bounds: z
    .object({
      south: z.number(),
      west: z.number(),
      north: z.number(),
      east: z.number(),
    })
    .nullable(),
  counts: z.object({
    hazards: z.number(),
    roadCells: z.number(),
    roadEdges: z.number(),
    places: z.number(),
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** The parts of a folder that `npm run data:build` writes. */
export const dataPaths = (dir: string) => ({
  manifest: join(dir, 'manifest.json'),
  hazards: join(dir, 'hazards.ndjson'),
  roads: join(dir, 'roads.sqlite'),
  places: join(dir, 'places.sqlite'),
  valhalla: join(dir, 'valhalla'),
});

/** Throws, saying what to do, unless `dir` is a build in the present format. */
export function readManifest(dir: string): Manifest {
  const file = dataPaths(dir).manifest;
  if (!existsSync(file)) {
    throw new Error(
      `${dir} holds no road data. Build it with "npm run data:build".`,
    );
  }
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    throw new Error(
      `${dir} is not road data in format ${DATA_FORMAT}. Build it again with "npm run data:build".`,
      { cause },
    );
  }
}

export function readHazards(dir: string): Hazard[] {
  const { counts } = readManifest(dir);
  const file = dataPaths(dir).hazards;
  const lines = readFileSync(file, 'utf8').split('\n').slice(0, -1);
  // Publishing a half-copied file would remove the missing hazards from every phone.
  if (lines.length !== counts.hazards) {
    throw new Error(
      `${file} holds ${lines.length} hazards, but ${counts.hazards} were built. Copy or build the folder again.`,
    );
  }
  return lines.map(line => JSON.parse(line) as Hazard);
}
