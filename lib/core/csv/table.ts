import Papa from 'papaparse';

import { t } from '@/lib/i18n';

import {
  type Columns,
  findUnit,
  identifyColumns,
  isDerivedValueName,
  isHeaderRow,
} from './columns';
import { checkRowCount } from './fileChecks';
import {
  createRejection,
  type ImportRejection,
  type SkippedRow,
  truncateCellText,
} from './importResult';
import type { SourceUnit } from './layouts';

export type TableRow = { rowNumber: number; cells: string[] };

export type Table = Columns & {
  headerCells: string[];
  /** The rows below the header that are not empty. */
  rows: TableRow[];
  /** The rows of other tables in the same file. */
  skippedRows: SkippedRow[];
  /** The unit of masses that state none of their own. */
  massUnit: SourceUnit | undefined;
};

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const DIGIT_PATTERN = /\d/;
const UNITS_TITLE_PATTERN = /^#?\s*units?\s*[:=](.*)$/i;

/** Tries each delimiter, since a title or decimal commas mislead a guess from cell counts. */
function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const titles: string[] = [];
    for (const [rowIndex, cells] of data.entries()) {
      const columns = identifyColumns(cells, titles);
      if (columns) return { delimiter, rowIndex, cells, titles, columns };
      titles.push(cells[0]?.trim() ?? '');
    }
  }
  return null;
}

function isSectionTitle(cells: readonly string[]): boolean {
  return cells.every((cell, index) => (index === 0 ? /^\D+$/.test(cell) : cell.trim() === ''));
}

function findTitleUnit(titles: readonly string[]): SourceUnit | undefined {
  const unitText = titles.map((title) => UNITS_TITLE_PATTERN.exec(title)?.[1]).find(Boolean);
  return unitText === undefined ? undefined : findUnit(unitText);
}

function joinHeaderCells(cells: readonly string[]): string {
  return cells
    .map((cell) => cell.trim().toLowerCase())
    .join()
    .replace(/,+$/, '');
}

/** A later header starts another table if it has other names or a title such as 'Goals'. */
function listRows(data: readonly string[][], headerIndex: number, columns: Columns) {
  const rows: TableRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const headerText = joinHeaderCells(data[headerIndex] as string[]);
  let isInOtherTable = false;
  for (let rowIndex = headerIndex + 1; rowIndex < data.length; rowIndex += 1) {
    const cells = data[rowIndex] as string[];
    const rowNumber = rowIndex + 1;
    if (!DIGIT_PATTERN.test(cells[columns.indexByRole.date] ?? '')) {
      if (cells.every((cell) => cell.trim() === '')) continue;
      if (columns.layout?.hasSections && isSectionTitle(cells)) break;
      if (isHeaderRow(cells)) {
        const cellsAbove = data[rowIndex - 1] as string[];
        const hasDerivedTitle = isSectionTitle(cellsAbove) && isDerivedValueName(cellsAbove.join());
        isInOtherTable = hasDerivedTitle || joinHeaderCells(cells) !== headerText;
        continue;
      }
    }
    if (isInOtherTable)
      skippedRows.push({ rowNumber, reason: 'otherTable', cellText: cells.join() });
    else rows.push({ rowNumber, cells });
  }
  return { rows, skippedRows };
}

export function readTable(fileText: string): Table | ImportRejection {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) {
    const firstLine = truncateCellText(text.trimStart().split('\n', 1).join());
    return createRejection(t('transfer.rejected.noHeader', { firstLine }));
  }

  const repeatedName = header.cells[header.columns.repeatedIndex];
  if (repeatedName) {
    const name = truncateCellText(repeatedName.trim());
    return createRejection(t('transfer.rejected.repeatedColumn', { name }));
  }

  const rowCountRejection = checkRowCount(text, header.rowIndex + 1);
  if (rowCountRejection) return rowCountRejection;

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
  });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    return createRejection(t('transfer.rejected.unclosedQuote', { rowNumber }));
  }

  const { columns, rowIndex, cells: headerCells, titles } = header;
  const massUnit = findTitleUnit(titles) ?? columns.layout?.massUnit;
  return { ...columns, ...listRows(data, rowIndex, columns), headerCells, massUnit };
}

/** Returns a cell's text without padding or the apostrophe that marks text in a spreadsheet. */
export function getCellText({ cells }: TableRow, columnIndex: number): string {
  const text = columnIndex < 0 ? undefined : cells[columnIndex];
  if (!text) return '';
  const trimmedText = text.trim();
  return trimmedText[0] === "'" ? trimmedText.slice(1) : trimmedText;
}
