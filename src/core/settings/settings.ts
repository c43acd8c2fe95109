import { z } from 'zod';
import type { EngineOptions } from '../alerts/types';
import { SOUND_GROUPS } from '../speech/prompt';
import {
  TOLL_GROUPS,
  VEHICLE_CATEGORIES,
  vehicleOf,
  type Vehicle,
} from '../vehicles/vehicles';

export const SETTING_RANGES = {
  heightM: { min: 0.5, max: 6 },
  widthM: { min: 0.3, max: 5 },
  weightT: { min: 0.05, max: 100 },
  volume: { min: 0, max: 100 },
  cameraWarnM: { min: 300, max: 1500 },
  speechRate: { min: 0.8, max: 1.5 },
  etcBalanceVnd: { min: 0, max: 1_000_000_000 },
} as const;

const within = (name: keyof typeof SETTING_RANGES) =>
  z.number().min(SETTING_RANGES[name].min).max(SETTING_RANGES[name].max);

export const settingsSchema = z.object({
  vehicle: z.enum(VEHICLE_CATEGORIES),
  heightM: within('heightM').nullable(),
  widthM: within('widthM').nullable(),
  weightT: within('weightT').nullable(),
  tollGroup: z.literal(TOLL_GROUPS).nullable(),
  volumes: z.record(z.enum(SOUND_GROUPS), within('volume').int()),
  enabled: z.record(z.enum(SOUND_GROUPS), z.boolean()),
  cameraWarnM: within('cameraWarnM').int(),
  /** Empty means the phone's default Vietnamese voice. */
  voiceId: z.string().max(200),
  speechRate: within('speechRate'),
  bubbleOn: z.boolean(),
  etcBalanceVnd: within('etcBalanceVnd').int().nullable(),
  mapLayer: z.enum(['standard', 'satellite']),
  mapTheme: z.enum(['auto', 'day', 'night']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  vehicle: 'car_under9',
  heightM: null,
  widthM: null,
  weightT: null,
  tollGroup: null,
  volumes: { speeding: 100, camera: 100, sign: 80, nav: 80 },
  enabled: { speeding: true, camera: true, sign: true, nav: true },
  cameraWarnM: 600,
  voiceId: '',
  speechRate: 1,
  bubbleOn: false,
  etcBalanceVnd: null,
  mapLayer: 'standard',
  mapTheme: 'auto',
};

export const vehicleFrom = (settings: Settings): Vehicle =>
  vehicleOf(settings.vehicle, settings);

export const engineOptionsFrom = (settings: Settings): EngineOptions => ({
  vehicle: vehicleFrom(settings),
  cameraWarnM: settings.cameraWarnM,
});
