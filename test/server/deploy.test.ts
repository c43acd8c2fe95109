import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SPOTS } from '../../dev/sample/drives';
import { requests } from '../../src/core/api/contract';
import { ROAD_GRID } from '../../src/core/geo/grid';
import { decodeRoadCell } from '../../src/core/roads/cellCodec';
import { prepareDeploy } from '../../tools/deploy/prepare';
import { callsTo } from '../emulators/call';

/** Serves a codebase as Google's runtime does: through Express, with the raw body kept. */
const HOST = `
  const express = require('express');
  const callables = require('./');
  const server = express()
    .use(express.json({ verify: (request, _, body) => (request.rawBody = body) }))
    .post('/:name', (request, response) => callables[request.params.name](request, response))
    .listen(0, '127.0.0.1', () => process.send(server.address().port));
`;

const outside = mkdtempSync(join(tmpdir(), 'vung-lai-deploy-'));
const dist = join(outside, 'dist');
const [api, geo] = [join(dist, 'api'), join(dist, 'geo')];
const { ROAD_DATA_DIR: data, ...env } = process.env;

beforeAll(async () => {
  await prepareDeploy(dist, { data });
  execFileSync(
    'npm',
    ['ci', '--omit=dev', '--prefer-offline', '--no-audit', '--silent'],
    { cwd: geo },
  );
}, 300_000);

afterAll(() => rmSync(outside, { recursive: true }));

test('the geo folder answers alone, outside the checkout', async () => {
  const host = spawn(process.execPath, ['-e', HOST], {
    cwd: geo,
    env,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  try {
    const [port] = await once(host, 'message');
    const call = callsTo(`http://127.0.0.1:${port}`);
    const { cityHall, vungTau } = SPOTS;

    const { routes } = await call('routes', {
      origin: cityHall,
      destination: vungTau,
      vehicleClass: 'car',
    });
    expect(routes[0].tollIds).toHaveLength(2);
    const { places } = await call('searchPlaces', {
      text: 'cho ben thanh',
      near: cityHall,
    });
    expect(places[0].name).toBe('Chợ Bến Thành');
    const { cells } = await call('roadCells', {
      cells: [{ cell: ROAD_GRID.cellAt(cityHall) }],
    });
    expect(decodeRoadCell(cells[0].text)).not.toHaveLength(0);
  } finally {
    host.kill();
  }
});

test('the api folder has no road files or native code', () => {
  expect(readdirSync(api)).toEqual([
    '.npmrc',
    'index.js',
    'package-lock.json',
    'package.json',
  ]);
  for (const file of readdirSync(api)) {
    expect(readFileSync(join(api, file), 'utf8')).not.toMatch(
      /valhallajs|libsql/,
    );
  }
});

test('every callable is deployed once, in Singapore, with its caps', () => {
  cpSync(join(api, 'index.js'), join(geo, 'api.js'));
  const list = `JSON.stringify(['./api', './index'].flatMap(file =>
    Object.entries(require(file)).map(([name, { __endpoint }]) => ({ name, ...__endpoint }))))`;
  const endpoints = JSON.parse(
    execFileSync(process.execPath, ['-p', list], { cwd: geo, env }),
  );

  expect(endpoints.map(({ name }) => name).sort()).toEqual(
    Object.keys(requests).sort(),
  );
  for (const endpoint of endpoints) {
    expect(endpoint).toMatchObject({
      region: ['asia-southeast1'],
      availableMemoryMb: expect.any(Number),
      concurrency: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  }
});

test('a failure leaves the earlier folders whole', async () => {
  await expect(
    prepareDeploy(dist, { data, libs: join(outside, 'missing') }),
  ).rejects.toThrow('missing');
  expect(readdirSync(outside)).toEqual(['dist']);
  expect(existsSync(join(geo, 'data/roads.sqlite'))).toBe(true);
});

test('the data can be left out and read from elsewhere', async () => {
  const slim = join(outside, 'slim');
  await prepareDeploy(slim, { data, dataAt: '/mnt/roads' });
  expect(existsSync(join(slim, 'geo/data'))).toBe(false);
  expect(readFileSync(join(slim, 'geo/.env'), 'utf8')).toBe(
    'ROAD_DATA_DIR="/mnt/roads"\n',
  );
});
