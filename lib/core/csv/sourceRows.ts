import { parseDecimal } from '@/lib/core/model/decimal';

import { findQuantity, findUnit, isDerivedValueName } from './columns';
import { type DateCandidates, isTimeOnly, parseDateCell } from './dateCells';
import type { SkippedRow } from './importResult';
import type { Quantity, SourceUnit } from './layouts';
import { type Steps, visitInSteps } from './steps';
import { getCellText, type Table, type TableRow } from './table';
import { type Amount, getDimension, parseAmount, POUNDS_PER_STONE } from './valueCells';

export type Reading = Amount & { quantity: Quantity; cellText: string };

/** A row with its cells parsed, before the date order and the unit are settled. */
export type SourceRow = {
  rowNumber: number;
  dateText: string;
  dates: DateCandidates;
  readings: Reading[];
};

type ValueCell = { quantity: Quantity; cellText: string; unit: SourceUnit | undefined };

/** An unquoted delimiter, such as a decimal comma, moves later values into the wrong columns. */
function hasExtraCells({ cells }: TableRow, columnCount: number): boolean {
  if (cells.length <= columnCount) return false;
  const hasSplitDecimal = /(^|\n)\d+\n\d{1,2}(\n|$)/.test(cells.join('\n'));
  return hasSplitDecimal || cells.slice(columnCount).some((cell) => cell.trim() !== '');
}

/** Joins a column of stones and one of the remaining pounds into one weight. */
function joinStoneCells(cells: ValueCell[]): ValueCell[] {
  const stones = cells.at(-1);
  if (stones?.unit !== 'st' || !/^\d+$/.test(stones.cellText)) return cells;
  const pounds = cells.find(({ quantity, unit }) => quantity === 'weight' && unit === 'lb');
  if (!pounds || (parseDecimal(pounds.cellText) ?? Infinity) >= POUNDS_PER_STONE) return cells;
  return [{ ...stones, cellText: `${stones.cellText} st ${pounds.cellText} lb` }, ...cells];
}

/** Returns the cells that are not empty, or null when the unit of a mass or a length is unknown. */
function listValueCells(row: TableRow, { indexByRole, quantities }: Table): ValueCell[] | null {
  const nameText = getCellText(row, indexByRole.quantityName);
  if (nameText && isDerivedValueName(nameText)) return [];
  const unitText = getCellText(row, indexByRole.unit);
  const rowUnit = unitText ? findUnit(unitText) : undefined;
  const cells: ValueCell[] = [];
  for (const { quantity, unit, index } of quantities) {
    const cellText = getCellText(row, index);
    if (cellText === '') continue;
    cells.push({ quantity, cellText, unit: unit ?? (quantity === 'weight' ? rowUnit : undefined) });
  }
  const named = nameText && indexByRole.amount >= 0 ? findQuantity(nameText) : undefined;
  if (!named) return joinStoneCells(cells);
  if (unitText && !rowUnit && getDimension(named.quantity)) return null;
  const cellText = getCellText(row, indexByRole.amount);
  return [
    ...cells,
    { quantity: named.quantity, cellText, unit: rowUnit ?? named.unit ?? undefined },
  ];
}

/** Returns one reading per quantity: the first column that has a value. */
function parseReadings(row: TableRow, table: Table, skippedRows: SkippedRow[]): Reading[] {
  const { rowNumber } = row;
  const valueCells = listValueCells(row, table);
  if (!valueCells) {
    const cellText = getCellText(row, table.indexByRole.unit);
    skippedRows.push({ rowNumber, reason: 'unsupportedUnit', cellText });
    return [];
  }
  const readings: Reading[] = [];
  for (const { quantity, cellText, unit } of valueCells) {
    if (readings.some((reading) => reading.quantity === quantity)) continue;
    const amount = parseAmount(cellText, unit);
    if (amount === 'invalid') skippedRows.push({ rowNumber, reason: 'invalidNumber', cellText });
    else if (amount !== 'missing')
      readings.push({ number: amount.number, unit: amount.unit, quantity, cellText });
  }
  for (const reading of readings) {
    if (reading.unit || getDimension(reading.quantity) !== 'mass') continue;
    reading.unit = readings.find(({ quantity }) => quantity === 'weight')?.unit ?? table.massUnit;
  }
  return readings;
}

/** Returns the rows that have a reading, and appends the others to `skippedRows`. */
export function* parseSourceRows(
  rows: readonly TableRow[],
  table: Table,
  skippedRows: SkippedRow[],
  progressRange: readonly [number, number],
): Steps<SourceRow[]> {
  const sourceRows: SourceRow[] = [];
  // Garmin writes the date on a row of its own, above rows that have only a time.
  let headingDateText = '';
  yield* visitInSteps(rows, progressRange, (row) => {
    const { rowNumber, cells } = row;
    const cellText = getCellText(row, table.indexByRole.date);
    const hasTimeOnly = isTimeOnly(cellText);
    if (cellText && !hasTimeOnly) headingDateText = cellText;
    if (hasExtraCells(row, table.headerCells.length)) {
      skippedRows.push({ rowNumber, reason: 'extraCells', cellText: cells.join(',') });
      return;
    }
    const previousSkipCount = skippedRows.length;
    const readings = parseReadings(row, table, skippedRows);
    if (readings.length > 0) {
      const dateText = hasTimeOnly ? `${headingDateText} ${cellText}`.trim() : cellText;
      sourceRows.push({ rowNumber, dateText, dates: parseDateCell(dateText), readings });
      return;
    }
    const isDateHeading = cellText && !hasTimeOnly && cells.join('').trim() === cellText;
    if (!isDateHeading && skippedRows.length === previousSkipCount) {
      const nameText = getCellText(row, table.indexByRole.quantityName);
      const reason = nameText && !findQuantity(nameText) ? 'otherMeasurement' : 'noValue';
      skippedRows.push({ rowNumber, reason, cellText: nameText });
    }
  });
  return sourceRows;
}
