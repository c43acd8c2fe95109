import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import {
  dataPaths,
  readHazards,
  readManifest,
} from '../../../functions/src/dataset';
import { buildData } from '../../../tools/build/build';
import { PbfWriter } from '../../../tools/osm/writePbf';
import { buildXml, readCells, scratchFile, scratchPath } from './fixtures';

const XML = `<osm>
  <node id="1" lat="10.77" lon="106.69"><tag k="highway" v="speed_camera"/></node>
  <node id="2" lat="10.771" lon="106.69"/>
  <node id="3" lat="10.772" lon="106.69" action="delete"><tag k="highway" v="speed_camera"/></node>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="primary"/><tag k="name" v="Lê Lợi"/></way>
</osm>`;

function pbfBytes() {
  const file = scratchPath('map.osm.pbf');
  const pbf = new PbfWriter(file);
  pbf.node(1, 10.77, 106.69, { highway: 'speed_camera' });
  pbf.node(2, 10.771, 106.69);
  pbf.way(1, [1, 2], { highway: 'primary', name: 'Lê Lợi' });
  pbf.close();
  return readFileSync(file);
}

const build = (out, options = {}) =>
  buildData({
    osm: scratchFile('map.osm', XML),
    out,
    alertsOnly: true,
    ...options,
  });

async function earlierBuild() {
  const out = scratchPath('data');
  await build(out);
  return out;
}

const contents = dir =>
  readdirSync(dir).map(name => [name, readFileSync(join(dir, name), 'base64')]);

test('XML and PBF give the same bytes', async () => {
  const out = scratchPath('data');
  await build(out, { osm: scratchFile('map.osm.pbf', pbfBytes()) });
  expect(contents(out)).toEqual(contents(await earlierBuild()));
  expect(readHazards(out)).toMatchObject([{ kind: 'camera' }]);
  expect(readCells(out)).toMatchObject([
    { edges: [{ road: { name: 'Lê Lợi' } }] },
  ]);
});

test('a file with no roads still gives the surveyed hazards', async () => {
  const { manifest } = await buildXml(
    '<osm/>',
    'kind,lat,lon\ncamera,48.1,11.5',
  );
  expect(manifest).toMatchObject({
    bounds: null,
    counts: { hazards: 1, roadCells: 0 },
  });
});

test.each([
  [
    'a bad sheet',
    () => ({ surveys: [scratchFile('a.csv', 'kind,lat,lon\nx,1,1')] }),
    'line 2',
  ],
  [
    'a missing file',
    () => ({ osm: scratchPath('none.osm') }),
    'cannot be opened',
  ],
  [
    'cut-off XML',
    () => ({ osm: scratchFile('a.osm', XML.slice(0, -9)) }),
    'cut off',
  ],
  ['other XML', () => ({ osm: scratchFile('a.osm', '<gpx/>') }), 'not <osm>'],
  [
    'a node with no place',
    () => ({ osm: scratchFile('a.osm', '<osm><node id="1"/></osm>') }),
    'no valid lat',
  ],
  [
    'a cut-off PBF',
    () => ({ osm: scratchFile('a.pbf', pbfBytes().subarray(0, -9)) }),
    'cut off',
  ],
  ['an empty PBF', () => ({ osm: scratchFile('a.pbf', '') }), 'cut off'],
  [
    'a web page',
    () => ({ osm: scratchFile('a.pbf', '<html>404</html>') }),
    'not an .osm.pbf',
  ],
])('%s leaves the earlier build whole', async (_, options, message) => {
  const out = await earlierBuild();
  const before = contents(out);
  await expect(build(out, options())).rejects.toThrow(message);
  expect(contents(out)).toEqual(before);
  expect(readdirSync(dirname(out))).toEqual(['data']);
});

test.each(['notes.txt', 'manifest.json'])(
  'a folder that holds only a %s is not replaced',
  async name => {
    const file = scratchFile(name, '{"format": 1}');
    await expect(build(dirname(file))).rejects.toThrow('not an earlier build');
    await expect(build(file)).rejects.toThrow('not an earlier build');
    expect(readFileSync(file, 'utf8')).toBe('{"format": 1}');
  },
);

test('a rebuild keeps files that were added, and drops its own stale ones', async () => {
  const out = await earlierBuild();
  const sheet = join(out, 'survey.csv');
  writeFileSync(sheet, 'kind,lat,lon\ntoll,11,107');
  mkdirSync(dataPaths(out).valhalla);
  await build(out, { surveys: [sheet] });
  expect(readHazards(out)).toHaveLength(2);
  expect(existsSync(sheet)).toBe(true);
  expect(existsSync(dataPaths(out).valhalla)).toBe(false);
});

test('what a killed build left behind is cleared, and a running one is left alone', async () => {
  const out = scratchPath('data');
  const ended = spawnSync(process.execPath, ['--version']).pid;
  for (const pid of [ended, process.ppid]) {
    mkdirSync(join(dirname(out), `.data.building-${pid}`));
  }
  await build(out);
  expect(readdirSync(dirname(out))).toEqual([
    `.data.building-${process.ppid}`,
    'data',
  ]);
});

test('a folder that is missing, half copied or in another format is refused', async () => {
  expect(() => readManifest(scratchPath('none'))).toThrow('holds no road data');
  const out = await earlierBuild();
  writeFileSync(dataPaths(out).hazards, '');
  expect(() => readHazards(out)).toThrow('holds 0 hazards, but 1 were built');
  writeFileSync(
    dataPaths(out).manifest,
    JSON.stringify({ ...readManifest(out), format: 99 }),
  );
  expect(() => readManifest(out)).toThrow('Build it again');
});
