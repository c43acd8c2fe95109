import fc from 'fast-check';
import {
  decodeRoadCell,
  encodeRoadCell,
} from '../../../src/core/roads/cellCodec';
import { ROAD_CLASSES } from '../../../src/core/roads/road';
import { VEHICLE_CLASSES } from '../../../src/core/vehicles/vehicles';

const degrees = fc
  .integer({ min: -17e6, max: 17e6 })
  .map(steps => steps / 200_000);
const point = fc.tuple(degrees, degrees);
const osmId = fc.integer({ min: -2e10, max: 2e10 });
const classes = fc.subarray([...VEHICLE_CLASSES]);
const road = fc.record({
  class: fc.constantFrom(...ROAD_CLASSES),
  name: fc.string({ unit: 'grapheme' }),
  ref: fc.string(),
  link: fc.boolean(),
  roundabout: fc.boolean(),
  tunnel: fc.boolean(),
  bridge: fc.boolean(),
  expressway: fc.boolean(),
  wide: fc.boolean(),
  zone: fc.constantFrom(null, 'populated', 'outside', 'street_grid'),
  forward: classes,
  backward: classes,
  limitKmh: fc.constantFrom(null, 50),
  limitsByClass: fc.constantFrom(null, { car: 80, truck: 60 }),
});

const edges = fc
  .tuple(
    fc.uniqueArray(fc.tuple(osmId, point), {
      minLength: 1,
      maxLength: 4,
      selector: ([id]) => id,
    }),
    fc.array(fc.record({ wayId: osmId, road }), { minLength: 1, maxLength: 2 }),
  )
  .chain(([nodes, ways]) => {
    const node = fc.constantFrom(...nodes);
    return fc.array(
      fc
        .tuple(fc.constantFrom(...ways), node, fc.array(point), node)
        .map(([way, from, bends, to]) => ({
          ...way,
          fromNode: from[0],
          toNode: to[0],
          coords: [from[1], ...bends, to[1]].flat(),
        })),
    );
  });

test('a cell decodes to the edges that were encoded', () => {
  fc.assert(
    fc.property(edges, original => {
      expect(decodeRoadCell(encodeRoadCell(original))).toEqual(original);
    }),
  );
});

test('a cell that is cut off, or has lost a number, is refused', () => {
  fc.assert(
    fc.property(
      edges,
      fc.nat(),
      fc.integer({ min: 2, max: 6 }),
      (original, cut, column) => {
        fc.pre(original.length > 0);
        const text = encodeRoadCell(original);
        expect(() =>
          decodeRoadCell(text.slice(0, cut % text.length)),
        ).toThrow();
        const cell = JSON.parse(text);
        cell[column].pop();
        expect(() => decodeRoadCell(JSON.stringify(cell))).toThrow('corrupt');
      },
    ),
  );
});

test('a cell in a later format is refused', () => {
  expect(() => decodeRoadCell('[2]')).toThrow('format 2');
});
