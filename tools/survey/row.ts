import {
  CAMERA_SUBTYPES,
  HAZARD_KINDS,
  makeHazard,
  SIGN_SUBTYPES,
  type Hazard,
  type HazardKind,
  type HazardSubtype,
} from '../../src/core/hazards/hazard';
import { SIZE_FIELDS } from '../../src/core/hazards/signs';
import * as cell from './cells';
import { stableId } from './stableId';

export const REQUIRED_COLUMNS = ['kind', 'lat', 'lon'] as const;
export const OPTIONAL_COLUMNS = [
  'id',
  'subtype',
  'bearingDeg',
  'valueKmh',
  'limitsByClass',
  'appliesTo',
  'restrictHeightM',
  'restrictWidthM',
  'restrictWeightT',
  'hours',
  'name',
  'feeByClass',
  'feeByGroup',
] as const;

type Column = (typeof REQUIRED_COLUMNS | typeof OPTIONAL_COLUMNS)[number];

const SUBTYPES: Record<HazardKind, readonly HazardSubtype[]> = {
  speed_limit: ['end'],
  camera: CAMERA_SUBTYPES,
  sign: SIGN_SUBTYPES,
  zone_entry: [],
  zone_exit: [],
  toll: [],
};

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const LONGEST_CELL = 500;
const QUOTED_LENGTH = 60;

/** Every longitude in Vietnam is above 90, so a swap there always shows as an impossible latitude. */
function positionProblem(lat: number, lon: number): string | null {
  if (Math.abs(lat) > 90) {
    return Math.abs(lat) <= 180 && Math.abs(lon) <= 90
      ? `lat ${lat} and lon ${lon} look swapped`
      : `lat ${lat} is not between -90 and 90`;
  }
  if (Math.abs(lon) > 180) return `lon ${lon} is not between -180 and 180`;
  return lat === 0 && lon === 0
    ? 'lat and lon are both 0, which a GPS writes when it has no position'
    : null;
}

/** A size or a fee that would be ignored is refused: it has slipped a column, or means more than the row says. */
function meaningProblems(hazard: Hazard): string[] {
  const { kind, subtype } = hazard;
  const problems: string[] = [];
  if (kind === 'sign' && !subtype) {
    problems.push(`a sign needs a subtype: ${SIGN_SUBTYPES.join(', ')}`);
  }
  if (
    kind === 'speed_limit' &&
    !subtype &&
    !hazard.valueKmh &&
    !hazard.limitsByClass
  ) {
    problems.push('a speed limit needs valueKmh or limitsByClass');
  }
  for (const [sign, field] of Object.entries(SIZE_FIELDS)) {
    if (subtype === sign && hazard[field] === null) {
      problems.push(`a ${sign} sign needs ${field}`);
    } else if (subtype !== sign && hazard[field] !== null) {
      problems.push(`only a ${sign} sign can have ${field}`);
    }
  }
  if (kind !== 'toll' && (hazard.feeByClass || hazard.feeByGroup)) {
    problems.push('only a toll can have fees');
  }
  return problems;
}

/** Without `idText`, the id derives from type and position, so it survives a corrected value. */
function deriveId(idText: string, hazard: Hazard): string {
  if (UUID.test(idText)) return idText.toLowerCase();
  if (idText) {
    // A spreadsheet's number format can save the id 1001 as 1001.0 or 1001,00.
    return stableId(`survey/id/${idText.replace(/^(\d+)[.,]00?$/, '$1')}`);
  }
  const { kind, subtype, lat, lon, bearingDeg, appliesTo, hours } = hazard;
  return stableId(
    ['survey', kind, subtype, lat, lon, bearingDeg, appliesTo, hours].join('/'),
  );
}

/** The hazard in one row of a sheet, or everything that is wrong with the row. */
export function readRow(cells: Record<Column, string>): Hazard | string[] {
  const problems = REQUIRED_COLUMNS.filter(column => !cells[column]).map(
    column => `${column} is empty`,
  );

  function read<T>(column: Column, parse: (text: string) => T): T | null {
    const text = cells[column];
    try {
      if (text.length > LONGEST_CELL) throw new cell.BadCell('is too long');
      return text ? parse(text) : null;
    } catch (error) {
      if (!(error instanceof cell.BadCell)) throw error;
      const quoted = JSON.stringify(text.slice(0, QUOTED_LENGTH));
      problems.push(`${column} ${quoted} ${error.message}`);
      return null;
    }
  }

  const kind = read('kind', text => cell.word(text, HAZARD_KINDS));
  const subtype =
    kind &&
    read('subtype', text => {
      if (SUBTYPES[kind].length > 0) return cell.word(text, SUBTYPES[kind]);
      throw new cell.BadCell(`must be empty for a ${kind}`);
    });
  const lat = read('lat', cell.degrees);
  const lon = read('lon', cell.degrees);
  const misplaced = lat !== null && lon !== null && positionProblem(lat, lon);
  if (misplaced) problems.push(misplaced);
  const details = {
    bearingDeg: read('bearingDeg', cell.bearing),
    valueKmh: read('valueKmh', cell.speed),
    limitsByClass: read('limitsByClass', cell.byClass(cell.speed)),
    appliesTo: read('appliesTo', cell.vehicles) ?? [],
    restrictHeightM: read('restrictHeightM', cell.metres),
    restrictWidthM: read('restrictWidthM', cell.metres),
    restrictWeightT: read('restrictWeightT', cell.tonnes),
    hours: read('hours', cell.hours),
    name: read('name', cell.placeName),
    feeByClass: read('feeByClass', cell.byClass(cell.fee)),
    feeByGroup: read('feeByGroup', cell.feesByGroup),
  };
  if (!kind || lat === null || lon === null || problems.length > 0) {
    return problems;
  }

  const hazard = makeHazard({
    id: '',
    kind,
    // A camera of unknown type gets the fuller warning.
    subtype: subtype ?? (kind === 'camera' ? 'violation' : ''),
    lat,
    lon,
    ...details,
  });
  const senseless = meaningProblems(hazard);
  return senseless.length > 0
    ? senseless
    : { ...hazard, id: deriveId(cells.id, hazard) };
}
