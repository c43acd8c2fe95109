import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { latLonSchema } from '../../src/core/api/common';
import type { LatLon } from '../../src/core/geo/point';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../../src/core/settings/settings';
import { SOUND_GROUPS } from '../../src/core/speech/prompt';

export const readText = (file: string): string =>
  new TextDecoder().decode(readFileSync(file));

function parseJson<T>(schema: z.ZodType<T>, json: string, source: string): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new Error(`${source}: ${cause}`);
  }
}

const { volumes, enabled } = settingsSchema.shape;
const overrides = z
  .strictObject({
    ...settingsSchema.shape,
    userId: z.string(),
    volumes: z.partialRecord(z.enum(SOUND_GROUPS), volumes.valueType),
    enabled: z.partialRecord(z.enum(SOUND_GROUPS), enabled.valueType),
  })
  .partial();

export function parseSettings(json: string): Settings {
  const given = parseJson(overrides, json, '--settings');
  return {
    ...DEFAULT_SETTINGS,
    ...given,
    volumes: { ...DEFAULT_SETTINGS.volumes, ...given.volumes },
    enabled: { ...DEFAULT_SETTINGS.enabled, ...given.enabled },
  };
}

const position = z
  .array(z.number())
  .transform(([lon, lat]): unknown => ({ lat, lon }))
  .pipe(latLonSchema);
const lineString = z
  .object({
    type: z.literal('LineString'),
    coordinates: z.array(position).min(2),
  })
  .transform(({ coordinates }) => coordinates);
const feature = z
  .object({ geometry: lineString })
  .transform(({ geometry }) => geometry);
const collection = z
  .object({ features: z.tuple([feature]) })
  .transform(({ features }) => features[0]);
const routeLine = z.union([lineString, feature, collection], {
  error: 'expected one GeoJSON LineString of [longitude, latitude] pairs',
});

export const readRouteLine = (file: string): LatLon[] =>
  parseJson(routeLine, readText(file), file);
