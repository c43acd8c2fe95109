import fc from 'fast-check';
import {
  asStored,
  decodeBlock,
  encodeBlock,
} from '../../../src/core/hazards/codec';
import { makeHazard } from '../../../src/core/hazards/hazard';
import { anyHazard } from './arbitraries';

const camera = makeHazard({
  id: '0b9f3c52-7c1e-4f0a-9d55-0a1b2c3d4e5f',
  kind: 'camera',
  subtype: 'red_light',
  lat: 10.7769,
  lon: 106.7009,
});

const inOneCell = fc.array(anyHazard(0.049).map(asStored), { minLength: 1 });

test('a block gives back every field of its hazards', () => {
  fc.assert(
    fc.property(inOneCell, hazards => {
      expect(decodeBlock(encodeBlock(hazards))).toEqual(hazards);
    }),
  );
});

test('storing moves a hazard by under a millionth of a degree, and only once', () => {
  fc.assert(
    fc.property(anyHazard(1), hazard => {
      const stored = asStored(hazard);
      expect(Math.abs(stored.lat - hazard.lat)).toBeLessThan(1e-6);
      expect(Math.abs(stored.lon - hazard.lon)).toBeLessThan(1e-6);
      expect(asStored(stored)).toEqual(stored);
    }),
  );
});

test('a bearing just short of north does not become "every direction"', () => {
  const stored = asStored({ ...camera, bearingDeg: 359.7 });
  expect(decodeBlock(encodeBlock([stored]))[0].bearingDeg).toBe(0);
});

test('a hazard that a block cannot hold is refused by name', () => {
  expect(() => asStored({ ...camera, id: 'cam-1' })).toThrow(
    '"cam-1" is not a UUID',
  );
  expect(() => asStored({ ...camera, subtype: 'no_entry' })).toThrow(
    'not a subtype of camera',
  );
});

test('a block that is cut off anywhere, or of another format, throws', () => {
  const text = encodeBlock([camera]);
  for (let length = 0; length < text.length; length++) {
    expect(() => decodeBlock(text.slice(0, length))).toThrow();
  }
  expect(() => decodeBlock(text.replace(/.{4}"]$/, '"]'))).toThrow();
  expect(() => decodeBlock(text.replace('[1,', '[2,'))).toThrow('format');
});

test('a type of sign from a later release is skipped, and its neighbours kept', () => {
  const block = JSON.parse(encodeBlock([camera, camera]));
  const records = Buffer.from(block.pop(), 'base64');
  records[16] = 255;
  expect(
    decodeBlock(JSON.stringify([...block, records.toString('base64')])),
  ).toEqual([camera]);
});
