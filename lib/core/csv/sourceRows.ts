import { findQuantity, findUnit } from './columns';
import { type DateCandidates, isTimeOnly, parseDateCell } from './dateCells';
import type { SkippedRow } from './importResult';
import type { Quantity, SourceUnit } from './layouts';
import { getCellText, type Table, type TableRow } from './table';
import { type Amount, getDimension, parseAmount } from './valueCells';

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

/** Returns null when the row's unit cell names an unknown unit for a mass or a length. */
function listValueCells(row: TableRow, { indexByRole, quantities }: Table): ValueCell[] | null {
  const unitText = getCellText(row, indexByRole.unit);
  const rowUnit = unitText ? findUnit(unitText) : undefined;
  const cells = quantities.map(({ quantity, unit, index }) => ({
    quantity,
    cellText: getCellText(row, index),
    unit: unit ?? (quantity === 'weight' ? rowUnit : undefined),
  }));
  const nameText = getCellText(row, indexByRole.quantityName);
  const named = nameText && indexByRole.amount >= 0 ? findQuantity(nameText) : undefined;
  if (!named) return cells;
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
    if (cellText === '' || readings.some((reading) => reading.quantity === quantity)) continue;
    const amount = parseAmount(cellText, unit);
    if (amount === 'invalid') skippedRows.push({ rowNumber, reason: 'invalidNumber', cellText });
    else if (amount !== 'missing')
      readings.push({ number: amount.number, unit: amount.unit, quantity, cellText });
  }
  const massUnit = readings.find(({ quantity }) => quantity === 'weight')?.unit ?? table.massUnit;
  for (const reading of readings) {
    if (getDimension(reading.quantity) === 'mass') reading.unit ??= massUnit;
  }
  return readings;
}

/** Returns the rows that have a reading, and appends the others to `skippedRows`. */
export function parseSourceRows(
  rows: readonly TableRow[],
  table: Table,
  skippedRows: SkippedRow[],
): SourceRow[] {
  const sourceRows: SourceRow[] = [];
  // Garmin writes the date on a row of its own, above rows that have only a time.
  let headingDateText = '';
  for (const row of rows) {
    const { rowNumber, cells } = row;
    const cellText = getCellText(row, table.indexByRole.date);
    if (hasExtraCells(row, table.headerCells.length)) {
      skippedRows.push({ rowNumber, reason: 'extraCells', cellText: cells.join(',') });
      continue;
    }
    const previousSkipCount = skippedRows.length;
    const readings = parseReadings(row, table, skippedRows);
    const hasTimeOnly = isTimeOnly(cellText);
    if (readings.length > 0) {
      const dateText = hasTimeOnly ? `${headingDateText} ${cellText}`.trim() : cellText;
      sourceRows.push({ rowNumber, dateText, dates: parseDateCell(dateText), readings });
    } else if (cellText && !hasTimeOnly && cells.join('').trim() === cellText) {
      headingDateText = cellText;
    } else if (skippedRows.length === previousSkipCount) {
      const nameText = getCellText(row, table.indexByRole.quantityName);
      const reason = nameText && !findQuantity(nameText) ? 'otherMeasurement' : 'noValue';
      skippedRows.push({ rowNumber, reason, cellText: nameText });
    }
  }
  return sourceRows;
}
