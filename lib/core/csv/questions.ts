import { isAmbiguousDate } from './dateCells';
import type { ImportQuestion } from './importResult';
import type { Reading, SourceRow } from './sourceRows';
import { getCellText, type Table } from './table';
import { getDimension } from './valueCells';

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns null when the table names at most one person. */
export function findProfileQuestion(table: Table) {
  const columnIndex = table.indexByRole.person;
  if (columnIndex < 0) return null;
  const namesByKey = new Map<string, string>();
  for (const row of table.rows) {
    const name = getCellText(row, columnIndex);
    if (name) namesByKey.set(name.toLowerCase(), name);
  }
  if (namesByKey.size < 2) return null;
  return {
    status: 'needsInput',
    missingOption: 'profileName',
    profileNames: [...namesByKey.values()],
    columnName: table.headerCells[columnIndex]?.trim() ?? '',
  } satisfies ImportQuestion;
}

/** Returns null when every mass and length has a unit. */
export function findUnitQuestion(rows: readonly SourceRow[]): ImportQuestion | null {
  const readings: Reading[] = [];
  const collectReading = (reading: Reading): void => {
    if (!reading.unit && getDimension(reading.quantity)) readings.push(reading);
  };
  for (const row of rows) row.readings.forEach(collectReading);
  const mass = readings.find(({ quantity }) => getDimension(quantity) === 'mass');
  const length = readings.find(({ quantity }) => getDimension(quantity) === 'length');
  const sample = readings.find(({ quantity }) => quantity === 'weight') ?? mass ?? length;
  if (!sample) return null;
  return {
    status: 'needsInput',
    missingOption: 'weightUnit',
    sampleText: sample.cellText,
    hasMass: mass !== undefined,
    hasLength: length !== undefined,
  };
}

/** Returns null when no date depends on the order of day and month. */
export function findDateOrderQuestion(rows: readonly SourceRow[]): ImportQuestion | null {
  const sample = rows.find(({ dates }) => isAmbiguousDate(dates));
  const { dayFirst, monthFirst } = sample?.dates ?? {};
  if (!sample || !dayFirst || !monthFirst) return null;
  const sampleText = sample.dateText;
  return { status: 'needsInput', missingOption: 'dateOrder', sampleText, dayFirst, monthFirst };
}
