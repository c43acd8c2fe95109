import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { HOST } from './ports';

/**
 * Settings that keep the CLI and Google's SDKs from calling out. Calls that
 * cannot be switched off go to a local server that answers 404.
 */
export async function isolate(dir: string) {
  const sink = createServer((_, response) => response.writeHead(404).end());
  await once(sink.listen(0, HOST).unref(), 'listening');
  const { port } = sink.address() as AddressInfo;

  await mkdir(join(dir, 'configstore'));
  await writeFile(
    join(dir, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  const sdkEnv = {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${port}`,
  };
  const cliEnv = {
    ...sdkEnv,
    XDG_CONFIG_HOME: dir,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    VSCODE_WEBHOOK_PORT: String(port),
  };
  return { sdkEnv, cliEnv, close: () => sink.close() };
}
