import { callable } from '../callable';
import { dataDir } from '../dataDir';
import { currentTolls } from '../hazards/tolls';
import type { Router } from './router';

let router: Router | undefined;

export const routes = callable(
  'routes',
  // Valhalla works on Node's four pool threads, each with its own tiles in memory.
  { memory: '4GiB', concurrency: 8, maxInstances: 20 },
  async request => {
    // Loaded here, so that road cells and search neither wait for Valhalla nor depend on it.
    const engine = await import('./router');
    router ??= new engine.Router(dataDir());
    return {
      routes: await router.routes(request, currentTolls(), Date.now()),
    };
  },
);
