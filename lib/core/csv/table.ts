import Papa from 'papaparse';

import { type Columns, findUnit, identifyColumns } from './columns';
import { checkRowCount } from './fileChecks';
import { createRejection, type ImportRejection, truncateCellText } from './importResult';
import type { SourceUnit } from './layouts';

import { t } from '@/lib/i18n';

export type TableRow = { rowNumber: number; cells: string[] };

export type Table = Columns & {
  headerCells: string[];
  /** The rows below the header that are not empty. */
  rows: TableRow[];
  /** The unit of masses that state none of their own. */
  massUnit: SourceUnit | undefined;
};

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const UNITS_TITLE_PATTERN = /^#?\s*units?\s*[:=](.*)$/i;

/** Tries each delimiter, since a title or decimal commas mislead a guess from cell counts. */
function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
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

export function readTable(fileText: string): Table | ImportRejection {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) {
    const firstLine = truncateCellText(text.trimStart().split('\n', 1).join());
    return createRejection(t('transfer.rejected.noHeader', { firstLine }));
  }

  const rowCountRejection = checkRowCount(text, header.rowIndex + 1);
  if (rowCountRejection) return rowCountRejection;

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    return createRejection(t('transfer.rejected.unclosedQuote', { rowNumber }));
  }

  const { layout } = header.columns;
  const rows: TableRow[] = [];
  for (let rowIndex = header.rowIndex + 1; rowIndex < data.length; rowIndex += 1) {
    const cells = data[rowIndex] as string[];
    if (cells.every((cell) => cell.trim() === '')) continue;
    if (layout?.hasSections && isSectionTitle(cells)) break;
    rows.push({ rowNumber: rowIndex + 1, cells });
  }
  const massUnit = findTitleUnit(header.titles) ?? layout?.massUnit;
  return { ...header.columns, headerCells: header.cells, rows, massUnit };
}

/** Returns a cell's text without padding or the apostrophe that marks text in a spreadsheet. */
export function getCellText({ cells }: TableRow, columnIndex: number): string {
  const text = columnIndex < 0 ? '' : (cells[columnIndex]?.trim() ?? '');
  return text.startsWith("'") ? text.slice(1) : text;
}
