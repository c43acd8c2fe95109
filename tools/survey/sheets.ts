import { readFileSync, statSync } from 'node:fs';
import { dequal } from 'dequal';
import type { Hazard } from '../../src/core/hazards/hazard';
import { readTable } from '../csv/table';
import { OPTIONAL_COLUMNS, readRow, REQUIRED_COLUMNS } from './row';

/** About a million rows, five times the hazards of the whole country. */
const LARGEST_SHEET_MB = 100;

export interface Survey {
  hazards: Hazard[];
  /** The file and line of each hazard, by hazard id. */
  locations: Map<string, string>;
  /** One message for each sheet that has no rows, or has columns that were not read. */
  notes: string[];
}

function openSheet(file: string) {
  if (statSync(file).size > LARGEST_SHEET_MB * 1e6) {
    throw new Error(`it is over ${LARGEST_SHEET_MB} MB; split it`);
  }
  const text = readFileSync(file, 'utf8');
  const sheet = readTable(text, REQUIRED_COLUMNS, OPTIONAL_COLUMNS);
  // Skipping a column headed `bearing` or `hour` would make its signs bind everyone, always.
  const stem = (heading: string) => heading.slice(0, 4).toLowerCase();
  for (const heading of sheet.otherHeadings) {
    const meant = sheet.absent.filter(column => stem(column) === stem(heading));
    if (meant.length > 0) {
      throw new Error(
        `the heading "${heading}" resembles ${meant.join(' or ')}; correct it, or give the column a different name`,
      );
    }
  }
  return sheet;
}

/** Reads survey sheets. If any row is bad, throws one error that names every bad row and its cause. */
export function readSurvey(files: readonly string[]): Survey {
  const hazardsById = new Map<string, Hazard>();
  const locations = new Map<string, string>();
  const problems: string[] = [];
  const notes: string[] = [];

  function addHazard(hazard: Hazard, location: string, hasId: boolean): void {
    const existing = hazardsById.get(hazard.id);
    if (!existing) {
      hazardsById.set(hazard.id, hazard);
      locations.set(hazard.id, location);
    } else if (!dequal(existing, hazard)) {
      const shared = hasId ? 'id' : 'kind, position and direction';
      problems.push(
        `${location}: has the same ${shared} as ${locations.get(hazard.id)}, but other values`,
      );
    }
  }

  for (const file of files) {
    let sheet;
    try {
      sheet = openSheet(file);
    } catch (error) {
      problems.push(`${file}: ${(error as Error).message}`);
      continue;
    }
    if (sheet.otherHeadings.length > 0) {
      notes.push(
        `${file}: columns not read: ${sheet.otherHeadings.join(', ')}`,
      );
    }
    if (sheet.rows.length === 0)
      notes.push(`${file}: no rows below the header`);
    for (const { line, cells, problem } of sheet.rows) {
      const location = `${file}, line ${line}`;
      const read = problem ? [problem] : readRow(cells);
      if (Array.isArray(read)) problems.push(`${location}: ${read.join('; ')}`);
      else addHazard(read, location, cells.id !== '');
    }
  }

  if (problems.length > 0) {
    throw new Error([...problems, 'Nothing was built.'].join('\n'));
  }
  return { hazards: [...hazardsById.values()], locations, notes };
}
