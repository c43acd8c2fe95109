import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { Fix } from '../../src/core/alerts/types';
import { parseDecimal } from '../../src/core/numbers';
import { readTable, type Row } from '../csv/table';
import { parseTime } from './time';

const REQUIRED = ['time', 'lat', 'lon'] as const;
const OPTIONAL = ['speed_mps', 'course_deg', 'accuracy_m'] as const;
type Column = (typeof REQUIRED | typeof OPTIONAL)[number];

/** Weeks of driving at one fix a second. */
const MAX_TRACK_CHARS = 100e6;

function gpxRows(text: string): Row<Column>[] {
  const gpx = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
    text.trim(),
    'text/xml',
  );
  return [...gpx.getElementsByTagNameNS('*', 'trkpt')].map(point => {
    const child = (name: string) =>
      point.getElementsByTagNameNS('*', name)[0]?.textContent?.trim() ?? '';
    return {
      line: point.lineNumber ?? 1,
      problem: null,
      cells: {
        time: child('time'),
        lat: point.getAttribute('lat') ?? '',
        lon: point.getAttribute('lon') ?? '',
        speed_mps: child('speed'),
        course_deg: child('course'),
        accuracy_m: '',
      },
    };
  });
}

function fixOf({ cells, problem }: Row<Column>): Fix {
  if (problem) throw new Error(problem);
  const number = (column: Column, max = Infinity) => {
    const value = parseDecimal(cells[column]);
    if (value === null) {
      throw new Error(`${column} "${cells[column]}" is not a number`);
    }
    if (Math.abs(value) > max) {
      const hint = column === 'lat' ? '; are lat and lon swapped?' : '';
      throw new Error(`${column} ${value} is beyond ${max}${hint}`);
    }
    return value;
  };
  // Receivers write a negative figure for what they do not know.
  const reading = (column: Column, max?: number) => {
    const value = cells[column] === '' ? -1 : number(column, max);
    return value < 0 ? null : value;
  };
  return {
    timeMs: parseTime(cells.time),
    lat: number('lat', 90),
    lon: number('lon', 180),
    speedMps: reading('speed_mps'),
    courseDeg: reading('course_deg', 360),
    accuracyM: reading('accuracy_m'),
  };
}

/** Reads a recorded drive, as CSV or GPX. An error names the file and the line. */
export function parseTrack(text: string, fileName: string): Fix[] {
  let place = fileName;
  try {
    if (text.length > MAX_TRACK_CHARS) throw new Error('it is over 100 MB');
    const rows = /\.gpx$/i.test(fileName)
      ? gpxRows(text)
      : readTable<Column>(text, REQUIRED, OPTIONAL).rows;
    if (rows.length === 0) throw new Error('it holds no fixes');
    return rows.map(row => {
      place = `${fileName}, line ${row.line}`;
      return fixOf(row);
    });
  } catch (error) {
    throw new Error(`${place}: ${(error as Error).message}`);
  }
}
