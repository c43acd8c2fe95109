import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t'];
/** Titles and notes above the header take a few rows at most. */
const HEADER_WITHIN_ROWS = 50;

export interface Row<Column extends string> {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  /** Trimmed; empty where the column or the value is absent. */
  cells: Record<Column, string>;
  /** Why the cells cannot be trusted, or null. */
  problem: string | null;
}

export interface Table<Column extends string> {
  rows: Row<Column>[];
  /** Headings that name none of the columns asked for. */
  otherHeadings: string[];
  absent: Column[];
}

interface Line {
  line: number;
  values: string[];
  badQuotes: boolean;
}

/** `Bearing Deg`, `bearing_deg` and `bearingDeg` are one heading. */
const fold = (heading: string): string =>
  heading.toLowerCase().replace(/[\s_-]/g, '');

function split(text: string, delimiter: string, preview = 0): Line[] {
  const lines: Line[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview,
    step({ data, errors }) {
      const values = data.map(value => value.trim());
      if (values.some(Boolean)) {
        lines.push({ line, values, badQuotes: errors.length > 0 });
      }
      line += data.join().split('\n').length;
    },
  });
  return lines;
}

function problemOf({ values, badQuotes }: Line, width: number): string | null {
  if (badQuotes) return 'a quotation mark is misplaced or never closed';
  return values.slice(width).some(Boolean)
    ? 'there are more values than headings; put quotation marks round a value that holds the separator'
    : null;
}

/**
 * Reads CSV as spreadsheets save it. The header is the first row that names every required
 * column, and it tells which separator the file uses. Empty rows are left out.
 */
export function readTable<Column extends string>(
  text: string,
  required: readonly Column[],
  optional: readonly Column[],
): Table<Column> {
  const body = text.replace(/\r\n?/g, '\n').normalize();
  const isHeader = ({ values }: Line) =>
    required.every(column => values.some(v => fold(v) === fold(column)));
  const separator = SEPARATORS.find(candidate =>
    split(body, candidate, HEADER_WITHIN_ROWS).some(isHeader),
  );
  if (!separator) {
    throw new Error(
      `no row has the headings ${required.join(', ')}; check them, and save the file as "CSV UTF-8"`,
    );
  }

  const lines = split(body, separator);
  const header = lines.find(isHeader)!;
  const headings = header.values.map(fold);
  while (headings.at(-1) === '') headings.pop();
  const places = [...required, ...optional].map(column => {
    const place = headings.indexOf(fold(column));
    if (place !== headings.lastIndexOf(fold(column))) {
      throw new Error(`line ${header.line} has the heading ${column} twice`);
    }
    return { column, place };
  });

  return {
    otherHeadings: header.values.filter(
      (heading, i) => heading && !places.some(({ place }) => place === i),
    ),
    absent: places.filter(({ place }) => place < 0).map(({ column }) => column),
    rows: lines
      .filter(row => row.line > header.line)
      .filter(({ values }) => values.join() !== header.values.join())
      .map(row => ({
        line: row.line,
        cells: Object.fromEntries(
          places.map(({ column, place }) => [column, row.values[place] ?? '']),
        ) as Record<Column, string>,
        problem: problemOf(row, headings.length),
      })),
  };
}
