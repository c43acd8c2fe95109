import react from '@vitejs/plugin-react';
import type { FeatureCollection } from 'geojson';
import { join } from 'node:path';
import * as vite from 'vite';
import type { RoadCells } from '../../functions/src/dataset';
import type { Emulators } from '../../test/emulators/launch';
import { HOST } from '../../test/emulators/ports';
import type { PreviewConfig } from '../browser/config';
import { OVERVIEW_ZOOM, SCENERY_PATH, TILES_PATH } from '../browser/map/tiling';
import { roadTile } from './tiles';

/** For the libraries' own web builds. Our code has no such twins. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const TILE = /^\/(\d\d?)\/(\d{1,6})\/(\d{1,6})$/;

interface Site {
  port: number;
  config: PreviewConfig;
  emulators: Emulators;
  cells: RoadCells;
  scenery: FeatureCollection;
  /** Serves a production bundle, built here, in place of live sources. */
  bundleDir?: string;
}

function mapData({ cells, scenery }: Site): vite.Plugin {
  function serve({ middlewares }: Pick<vite.ViteDevServer, 'middlewares'>) {
    middlewares.use(SCENERY_PATH, (_, response) =>
      response.end(JSON.stringify(scenery)),
    );
    middlewares.use(TILES_PATH, ({ url = '' }, response) => {
      const [, z = 0, x = 0, y = 0] = TILE.exec(url)?.map(Number) ?? [];
      // A wider tile would mean looking up millions of cells.
      if (z >= OVERVIEW_ZOOM) response.end(roadTile(cells, z, x, y));
      else response.writeHead(404).end();
    });
  }
  return {
    name: 'map-data',
    configureServer: serve,
    configurePreviewServer: serve,
  };
}

function viteConfig(site: Site): vite.InlineConfig {
  const { port, config, emulators, bundleDir } = site;
  const server = {
    host: HOST,
    port,
    strictPort: true,
    proxy: {
      '/callables': {
        target: emulators.functionsUrl,
        rewrite: (path: string) => path.replace('/callables', ''),
      },
      '/identitytoolkit.googleapis.com': emulators.authUrl,
      '/securetoken.googleapis.com': emulators.authUrl,
    },
  };
  return {
    root: join(__dirname, '../browser'),
    configFile: false,
    envDir: false,
    appType: 'mpa',
    logLevel: 'error',
    clearScreen: false,
    plugins: [react(), mapData(site)],
    define: {
      global: 'globalThis',
      __DEV__: !bundleDir,
      'process.env.JEST_WORKER_ID': 'undefined',
      PREVIEW_CONFIG: config,
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    build: {
      outDir: bundleDir,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index', 'phone'].map(page =>
          join(__dirname, `../browser/${page}.html`),
        ),
      },
    },
    server,
    preview: server,
  };
}

/** Serves the app, its map and the emulators from one port. */
export async function serveSite(
  site: Site,
): Promise<{ close(): Promise<void> }> {
  const config = viteConfig(site);
  if (!site.bundleDir) return (await vite.createServer(config)).listen();
  await vite.build(config);
  return vite.preview(config);
}
