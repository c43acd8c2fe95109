import { resolve } from 'node:path';

/** The output of `data:build`. It is deployed beside the geo code unless set otherwise. */
export const dataDir = (): string =>
  resolve(process.env.ROAD_DATA_DIR ?? 'data');
