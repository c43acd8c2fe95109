import { v5 } from 'uuid';

/** Changing it changes every id, and so makes every phone fetch the country again. */
const NAMESPACE = '3f0c6a52-8d1e-4b7a-9c35-6e2f41d7b908';

/** The same key gives the same UUID in every build. */
export const stableId = (key: string): string => v5(key, NAMESPACE);
