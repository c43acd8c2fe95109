import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { distanceM } from '../../../src/core/geo/point';
import { buildData } from '../../../tools/build/build';
import { readCells, scratchPath } from './fixtures';

const EXTRACTS = join(__dirname, '../../../../shared/data/osm');

jest.setTimeout(300_000);

async function build(name) {
  const out = scratchPath('data');
  const { hazards } = await buildData({
    osm: join(EXTRACTS, `${name}.osm.pbf`),
    out,
    alertsOnly: true,
  });
  const roads = readCells(out).flatMap(cell =>
    cell.edges.map(edge => edge.road),
  );
  return { hazards, roads };
}

(existsSync(EXTRACTS) ? describe : describe.skip)(
  'real extracts (skipped without ../shared/data/osm)',
  () => {
    test('Ho Chi Minh City has its toll stations once each way, and none at the airport', async () => {
      const { hazards, roads } = await build('hcmc-greater-2018');
      const tollsNear = (lat, lon) =>
        hazards.filter(
          h => h.kind === 'toll' && distanceM(h, { lat, lon }) < 700,
        );
      expect(tollsNear(10.77089, 106.7157)).toHaveLength(2);
      expect(tollsNear(10.8239, 106.75964)).toHaveLength(2);
      expect(tollsNear(10.8136, 106.6648)).toEqual([]);
      const downtown = roads.filter(
        road => road.name === 'Pasteur' && road.class !== 'residential',
      );
      expect(new Set(downtown.map(road => road.zone))).toEqual(
        new Set(['street_grid']),
      );
    });

    test('the towns and villages of Vĩnh Hảo are no city', async () => {
      const { roads } = await build('vinh-hao-2025');
      expect(new Set(roads.map(road => road.zone))).toEqual(new Set([null]));
    });
  },
);
