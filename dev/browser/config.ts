import type { LatLon } from '../../src/core/geo/point';

export interface PreviewConfig {
  projectId: string;
  /** The name of the OSM file that was loaded; null for the sample region. */
  extract: string | null;
  start: LatLon;
}

/** Defined by the preview's server. */
declare const PREVIEW_CONFIG: PreviewConfig;

export const config = PREVIEW_CONFIG;
