import { ROAD_GRID } from '../../../src/core/geo/grid';
import { Line } from '../../../src/core/roads/line';
import { buildXml, metresOf, pointAt, Sketch } from './fixtures';

const steps = (count, step) =>
  Array.from({ length: count }, (_, i) => i * step);
const startOf = ({ coords: [lat, lon] }) => metresOf({ lat, lon });
const keyOf = edge =>
  [edge.wayId, ...[edge.fromNode, edge.toNode].sort()].join();

test('roads are cut where they meet other roads, and join by node id', async () => {
  const map = new Sketch()
    .way('-100,0 -50,0 0,0 100,0', { name: 'Lê Lợi' })
    .way('0,-100 0,0 0,100')
    .way('-50,0 -50,30', { highway: 'footway' });
  const { edges } = await map.build();
  expect(edges.map(edge => edge.road.name)).toEqual([
    'Lê Lợi',
    'Lê Lợi',
    '',
    '',
  ]);
  for (const { fromNode, toNode, coords } of edges) {
    expect([fromNode, toNode]).toContain(map.idOf('0,0'));
    expect(coords).toHaveLength(4);
  }
});

test('loops and twins are split until their ends tell them apart', async () => {
  const { edges } = await new Sketch()
    .way('0,0 50,50 100,0 50,-50 0,0')
    .way('100,0 200,0 250,50 250,-50 200,0')
    .build();
  expect(new Set(edges.map(keyOf)).size).toBe(edges.length);
  expect(edges.filter(edge => edge.fromNode === edge.toNode)).toEqual([]);
  const lengthM = edges.reduce(
    (sum, edge) => sum + new Line(edge.coords).lengthM,
    0,
  );
  expect(lengthM).toBeCloseTo(6 * Math.hypot(50, 50) + 200, -1);
});

test('a winding road loses points but stays within a metre', async () => {
  const places = steps(90, 5).map(x => [x, 30 * Math.sin(x / 40)]);
  const {
    edges: [{ coords }],
  } = await new Sketch().way(places.join(' ')).build();
  expect(coords.length / 2).toBeLessThan(places.length / 2);
  for (const place of places) {
    expect(
      new Line(coords).nearest(pointAt(...place), null).offsetM,
    ).toBeLessThan(1);
  }
});

test('an edge is in every cell that it crosses, and no other', async () => {
  const { cells, manifest } = await new Sketch().way('0,0 9000,4500').build();
  const crossed = steps(9000, 1).map(x => ROAD_GRID.cellAt(pointAt(x, x / 2)));
  expect(new Set(cells.map(cell => cell.id))).toEqual(new Set(crossed));
  expect(manifest.counts.roadEdges).toBe(1);
});

test('a road is not drawn across a node that the file lacks', async () => {
  const map = new Sketch().way('0,0 100,0 200,900 300,0 400,0');
  const { edges, omissions } = await buildXml(
    map.xml(lines =>
      lines.filter(
        line => !line.startsWith(`<node id="${map.idOf('200,900')}"`),
      ),
    ),
  );
  expect(edges.map(startOf)).toEqual([
    [0, 0],
    [300, 0],
  ]);
  expect(omissions).toMatchObject([{ count: 1, example: 'way 1' }]);
});

test('hashes outlast a reordered file and a change in another cell', async () => {
  const map = new Sketch()
    .way('0,0 100,0 200,0')
    .way('100,0 100,90')
    .way('5000,0 5100,0');
  const before = await map.build();
  const after = await buildXml(
    map.way('5100,0 5200,0').xml(lines => lines.reverse()),
  );
  expect(after.cells[0].hash).toBe(before.cells[0].hash);
  expect(after.cells[1].hash).not.toBe(before.cells[1].hash);
});

describe('city street grids', () => {
  function addGrid(map, west, streets) {
    const lines = steps(streets, 100);
    for (const a of lines) {
      map.way(lines.map(b => [west + a, b]).join(' '), {
        highway: 'residential',
      });
      map.way(lines.map(b => [west + b, a]).join(' '), {
        highway: 'residential',
      });
    }
    return map;
  }

  /** The zones that a driver meets in turn on a road from west to east. */
  async function zonesAlong(map, north, tags = {}) {
    const places = steps(120, 100).map(x => [x - 2950, north]);
    const { edges } = await map
      .way(places.join(' '), { ref: 'QL.1', ...tags })
      .build();
    return edges
      .filter(edge => edge.road.ref === 'QL.1')
      .sort((a, b) => a.coords[1] - b.coords[1])
      .map(edge => edge.road.zone)
      .filter((zone, i, zones) => zone !== zones[i - 1]);
  }

  test('a city is entered once and left once, across its river too', async () => {
    const city = addGrid(addGrid(new Sketch(), 0, 25), 3600, 25);
    expect(await zonesAlong(city, 1250)).toEqual([null, 'street_grid', null]);
  });

  test('a village as dense as a city is not one', async () => {
    expect(await zonesAlong(addGrid(new Sketch(), 0, 9), 450)).toEqual([null]);
  });

  test('nor is a highway lined with lanes', async () => {
    const map = new Sketch();
    for (const x of steps(120, 100)) {
      const lane = [-200, 0, 200].map(y => [x - 2950, y]);
      map.way(lane.join(' '), { highway: 'residential' });
    }
    expect(await zonesAlong(map, 0)).toEqual([null]);
  });

  test.each([
    [{ 'maxspeed:type': 'VN:rural' }, 'outside'],
    [{ highway: 'motorway' }, null],
  ])('%j through a city stays %s', async (tags, zone) => {
    expect(await zonesAlong(addGrid(new Sketch(), 0, 25), 1250, tags)).toEqual([
      zone,
    ]);
  });
});
