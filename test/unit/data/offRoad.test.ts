import { buildXml, pointAt, Sketch } from './fixtures';

const createSheet = points =>
  [
    'kind,lat,lon',
    ...points.map(({ lat, lon }) => `camera,${lat},${lon}`),
  ].join('\n');

/** Builds one west-east road, and a surveyed camera at each offset north of it. */
const buildWithCameras = (offsetsM: number[]) =>
  new Sketch()
    .way('-300,0 300,0')
    .build(createSheet(offsetsM.map(offsetM => pointAt(0, offsetM))));

test('a row over 40 m from every road is reported by line', async () => {
  const { notes } = await buildWithCameras([35, 45]);
  expect(notes).toEqual([
    expect.stringContaining('over 40 m from every mapped road'),
    expect.stringContaining('survey.csv, line 3: 10.77'),
  ]);
});

test('an off-road row still produces a hazard', async () => {
  const { hazards } = await buildWithCameras([5000]);
  expect(hazards).toHaveLength(1);
});

test('rows after the first 20 are only counted', async () => {
  const offsetsM = Array.from({ length: 23 }, (_, index) => 100 + index);
  const { notes } = await buildWithCameras(offsetsM);
  expect(notes.slice(-2)).toEqual([
    expect.stringContaining('line 21'),
    '  and 3 more',
  ]);
});

test('a road just across a cell border counts as near', async () => {
  const { notes } = await buildXml(
    `<osm>
      <node id="1" lat="10.7799" lon="106.685"/>
      <node id="2" lat="10.7799" lon="106.695"/>
      <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="primary"/></way>
    </osm>`,
    createSheet([{ lat: 10.7801, lon: 106.69 }]),
  );
  expect(notes).toEqual([]);
});
