import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import project from '../../firebase.json';
import { FUNCTIONS_REGION } from '../../src/core/api/common';
import { requests } from '../../src/core/api/contract';
import { bundleCodebase, CODEBASES, ROOT } from '../../tools/deploy/bundle';
import { post } from './call';
import { PROJECT_ID, runCli } from './cli';
import { isolate } from './isolation';
import { claimPort, HOST } from './ports';
import { checkPrerequisites } from './prerequisites';

export interface Emulators {
  projectId: string;
  /** A callable is at `${functionsUrl}/${name}`. */
  functionsUrl: string;
  authUrl: string;
  firestoreHost: string;
  /** Points firebase-admin, in this process or a child, at these emulators alone. */
  env: Record<string, string>;
  logFile: string;
  stop(): Promise<void>;
}

interface Options {
  /** The output of `data:build`. It is first read when a geo function is called. */
  dataDir: string;
  ports?: { auth?: number; firestore?: number; functions?: number };
}

async function chooseAddresses(ports: Record<string, number | undefined>) {
  const at = async (name: string) => ({
    host: HOST,
    port: await claimPort(`the ${name} emulator`, ports[name]),
  });
  return {
    auth: await at('auth'),
    functions: await at('functions'),
    firestore: {
      ...(await at('firestore')),
      websocketPort: (await at('websocket')).port,
    },
    hub: await at('hub'),
    logging: await at('logging'),
    eventarc: await at('eventarc'),
    tasks: await at('tasks'),
  };
}

async function writeProject(dir: string, addresses: object): Promise<void> {
  await Promise.all(
    CODEBASES.map(name => bundleCodebase(name, join(dir, 'dist', name))),
  );
  // The emulator asks Secret Manager for any secret that is not in this file.
  await writeFile(
    join(dir, 'dist/api/.secret.local'),
    'APPLE_SIGN_IN_KEY={}\n',
  );
  await writeFile(
    join(dir, 'firebase.json'),
    JSON.stringify({
      functions: project.functions,
      firestore: { rules: join(ROOT, project.firestore.rules) },
      emulators: {
        ...addresses,
        ui: { enabled: false },
        singleProjectMode: false,
      },
    }),
  );
}

/** A function's first call takes seconds. An empty one loads it and is refused. */
async function warm(url: string): Promise<void> {
  const response = await post(url, null);
  await response.text();
  if (response.status !== 400) throw new Error(`${url} did not load`);
}

/** Starts Auth, Firestore and Functions, on free ports unless told which. */
export async function startEmulators({
  dataDir,
  ports = {},
}: Options): Promise<Emulators> {
  checkPrerequisites();
  const addresses = await chooseAddresses(ports);

  // Inside the checkout, so that the functions find their packages.
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  const dir = await mkdtemp(join(ROOT, '.cache/emulators-'));
  await writeProject(dir, addresses);
  const isolation = await isolate(dir);
  const logFile = join(dir, 'emulators.log');
  const cli = runCli(dir, logFile, {
    ...isolation.cliEnv,
    ROAD_DATA_DIR: resolve(dataDir),
  });
  const shutDown = () => cli.stop().finally(isolation.close);

  const authHost = `${HOST}:${addresses.auth.port}`;
  const firestoreHost = `${HOST}:${addresses.firestore.port}`;
  const functionsUrl = `http://${HOST}:${addresses.functions.port}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  try {
    await cli.ready();
    await Promise.all(
      Object.keys(requests).map(name => warm(`${functionsUrl}/${name}`)),
    );
  } catch (error) {
    await shutDown();
    throw new Error(`${(error as Error).message}: see ${logFile}.`);
  }

  return {
    projectId: PROJECT_ID,
    functionsUrl,
    authUrl: `http://${authHost}`,
    firestoreHost,
    env: {
      ...isolation.sdkEnv,
      GCLOUD_PROJECT: PROJECT_ID,
      FIRESTORE_EMULATOR_HOST: firestoreHost,
      FIREBASE_AUTH_EMULATOR_HOST: authHost,
    },
    logFile,
    async stop() {
      await shutDown();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
