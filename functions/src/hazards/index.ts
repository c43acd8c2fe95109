import { callable } from '../callable';
import { nextDelta } from './delta';
import { readPublished } from './store';

export const hazardsDelta = callable(
  'hazardsDelta',
  { concurrency: 80, maxInstances: 20, maxRequestBytes: 1000 },
  request => readPublished(published => nextDelta(published, request)),
);
