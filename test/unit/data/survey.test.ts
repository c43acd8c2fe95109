import fc from 'fast-check';
import Papa from 'papaparse';
import { validate } from 'uuid';
import { readTable } from '../../../tools/csv/table';
import { readSurvey } from '../../../tools/survey/sheets';
import { CARS, scratchFile } from './fixtures';

const read = (...sheets) =>
  readSurvey(sheets.map(sheet => scratchFile('sheet.csv', sheet))).hazards;
const row = cells =>
  Papa.unparse([{ kind: 'camera', lat: '10.7769', lon: '106.7009', ...cells }]);

const CLEAN = `kind,subtype,lat,lon,restrictHeightM,appliesTo,hours,name,feeByClass,feeByGroup
sign,max_height,10.781,106.705,3.5,,,"Cầu Mống, Quận 1",,
sign,no_left_turn,10.7842,106.7081,,car truck_heavy,Mo-Fr 06:00-09:00,,,
toll,,10.8239,106.75964,,,,Xa lộ Hà Nội,car=35000 bus=0,35000 50000 75000 120000 180000
`;

test('a clean sheet', () => {
  expect(read(CLEAN)).toMatchObject([
    {
      lat: 10.781,
      lon: 106.705,
      bearingDeg: null,
      restrictHeightM: 3.5,
      name: 'Cầu Mống, Quận 1',
    },
    { appliesTo: [...CARS, 'truck_heavy'], hours: 'Mo-Fr 06:00-09:00' },
    {
      feeByClass: { car: 35000, bus: 0 },
      feeByGroup: [35000, 50000, 75000, 120000, 180000],
    },
  ]);
});

test('a sheet from Vietnamese Excel gives the same hazards, ids included', () => {
  const excel = [
    '\uFEFFKhảo sát Quận 1, tháng 1, 2027;;;;;;;;;',
    ';;;;;;;;;',
    'Kind;Subtype;LAT;LON;Restrict Height M;applies_to;Hours;Name;FeeByClass;FeeByGroup;',
    `Sign;max height;10,781;106,705;3,50;;;${'Cầu Mống, Quận 1'.normalize('NFD')};;;`,
    'sign ;no_left_turn;10,784200;106,708100;;"truck_heavy; Car";T2-T6 6h-9h;;;;',
    'toll;;10,8239;106,75964;;;;Xa lộ Hà Nội;car = 35.000 đ, bus=0;35.000 50.000 75.000 120.000 180.000;',
    ';;;;;;;;;',
  ];
  expect(read(excel.join('\r\n'))).toEqual(read(CLEAN));
  expect(read(`\uFEFF${CLEAN}`)).toEqual(read(CLEAN));
});

test('a hazard may be abroad', () => {
  expect(read(row({ lat: '37.42', lon: '-122.08' }))).toMatchObject([
    { lat: 37.42, lon: -122.08 },
  ]);
});

test.each([
  [{ lat: '106.7', lon: '10.7' }, 'look swapped'],
  [{ lat: '10.776.900' }, 'lost its decimal mark'],
  [{ lat: '' }, 'lat is empty'],
  [{ lat: '0', lon: '0' }, 'both 0'],
  [{ kind: 'pothole' }, 'kind "pothole" is not one of'],
  [{ subtype: 'no_entry' }, 'subtype "no_entry" is not one of violation'],
  [{ kind: 'sign' }, 'a sign needs a subtype'],
  [{ kind: 'sign', subtype: 'max_height' }, 'needs restrictHeightM'],
  [
    { kind: 'sign', subtype: 'no_entry', restrictWeightT: '5' },
    'only a max_weight sign',
  ],
  [{ kind: 'speed_limit' }, 'needs valueKmh or limitsByClass'],
  [{ bearingDeg: '400' }, 'not between 0 and 360'],
  [{ restrictHeightM: '350' }, 'not between 0.5 and 20 m'],
  [{ restrictWeightT: '3.500' }, 'tonnes or kilograms'],
  [{ limitsByClass: 'van=60' }, 'names van'],
  [{ limitsByClass: 'car=60 car=80' }, 'names car twice'],
  [{ appliesTo: 'car lorry' }, 'appliesTo "car lorry"'],
  [{ hours: 'rush hour' }, 'hours "rush hour"'],
  [{ kind: 'toll', feeByClass: 'car=35' }, 'could mean 35 or 35000'],
  [{ kind: 'toll', feeByClass: 'car=35.5' }, 'whole đồng'],
  [{ kind: 'toll', feeByGroup: '35000 50000' }, 'each of the 5 toll groups'],
  [{ name: 'Nguy?n Hu?' }, 'CSV UTF-8'],
])('%j is refused: %s', (cells, cause) => {
  expect(() => read(row(cells))).toThrow(new RegExp(`line 2: .*${cause}`));
});

test('every bad row is named by its line in the file', () => {
  const sheet = [
    'Title',
    'kind,lat,lon,name',
    'camera,10.7,106.7,"two',
    'lines"',
    '',
    'camera,x,y',
    'camera,10,7,106,7',
    'camera,10.8,106.8,"open',
  ].join('\n');
  expect(() => read(sheet)).toThrow(
    /line 6: lat "x".*; lon "y".*\n.*line 7: there are more values.*\n.*line 8: a quotation mark/,
  );
});

test.each([
  ['', 'no row has the headings kind, lat, lon'],
  ['kind,lat,lon,Lat', 'the heading lat twice'],
  ['kind,lat,lon,bearing', '"bearing" resembles bearingDeg'],
])('the header "%s" is refused', (header, cause) => {
  expect(() => read(header)).toThrow(cause);
});

test("the team's own columns are skipped and named", () => {
  const { hazards, notes } = readSurvey([
    scratchFile('a.csv', row({ 'Ghi chú': 'mới' })),
  ]);
  expect(hazards).toHaveLength(1);
  expect(notes).toEqual([expect.stringContaining('Ghi chú')]);
});

test('a sheet with only a header produces a warning', () => {
  const { notes } = readSurvey([scratchFile('a.csv', 'kind,lat,lon')]);
  expect(notes).toEqual([expect.stringContaining('a.csv: no rows')]);
});

describe('ids', () => {
  const idOf = cells => read(row(cells))[0].id;

  test('a UUID is kept', () => {
    const id = '8ff49b6f-7726-4327-a16c-43069c43a8c3';
    expect(idOf({ id: id.toUpperCase() })).toBe(id);
  });

  test('other text gives a UUID that outlasts a move', () => {
    expect(validate(idOf({ id: 'Q1-7' }))).toBe(true);
    expect(idOf({ id: 'Q1-7', lat: '10.8' })).toBe(idOf({ id: 'Q1-7' }));
  });

  test.each(['1001.0', '1001,00'])('%s is the id 1001', id => {
    expect(idOf({ id })).toBe(idOf({ id: '1001' }));
  });

  test('1.10 and 1.1 are different ids', () => {
    expect(idOf({ id: '1.10' })).not.toBe(idOf({ id: '1.1' }));
  });

  test('none gives one that outlasts a corrected figure', () => {
    expect(idOf({ valueKmh: '60' })).toBe(idOf({ valueKmh: '50' }));
    expect(idOf({ bearingDeg: '0' })).not.toBe(idOf({ bearingDeg: '180' }));
  });

  test('a repeated row counts once, and a clash names both rows', () => {
    expect(read(row({}), row({}))).toHaveLength(1);
    expect(() => read(row({ id: '1' }), row({ id: '1', lat: '11' }))).toThrow(
      /line 2: has the same id as .*line 2/,
    );
  });
});

test('any text survives a table with any separator and line end', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'aế1 ,;\t"\n') })
    .map(value => `<${value}>`);
  fc.assert(
    fc.property(
      fc.array(fc.record({ a: text, b: text }), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      (records, delimiter, newline) => {
        const { rows } = readTable(
          Papa.unparse(records, { delimiter, newline }),
          ['a', 'b'],
          [],
        );
        expect(rows.map(({ cells }) => cells)).toEqual(records);
      },
    ),
  );
});
