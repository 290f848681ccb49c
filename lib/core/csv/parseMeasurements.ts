import type { LocalDate } from '@/lib/core/model/localDate';
import { isInMetricRange, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';

import { type DateOrder, inferDateOrder } from './dateCells';
import { checkFileText } from './fileChecks';
import {
  createRejection,
  describeSkippedRow,
  type ImportedMeasurement,
  type ImportRejection,
  type ImportResult,
  type SkippedRow,
  truncateCellText,
} from './importResult';
import {
  findDateOrderQuestion,
  findProfileQuestion,
  findUnitQuestion,
  isSameName,
} from './questions';
import { createRepeatDetector } from './repeatedRows';
import { type DatedRow, hasShortYearFirst, resolveDates } from './rowDates';
import { parseSourceRows } from './sourceRows';
import { type Steps, visitInSteps } from './steps';
import { getCellText, readTable, type Table, type TableRow } from './table';
import { convertAmount } from './valueCells';

/** Answers to `needsInput` results. What the file itself states takes precedence. */
export type ImportAnswers = {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
  profileName?: string;
};

type ImportOptions = ImportAnswers & { today: LocalDate };

/** The progress at the start and the end of each pass over the rows. */
const PARSE_PROGRESS = [0.2, 0.7] as const;
const CONVERT_PROGRESS = [0.8, 1] as const;

function selectProfileRows(table: Table, profileName: string, skippedRows: SkippedRow[]) {
  const rows: TableRow[] = [];
  for (const row of table.rows) {
    const cellText = getCellText(row, table.indexByRole.person);
    if (isSameName(cellText, profileName)) rows.push(row);
    else skippedRows.push({ rowNumber: row.rowNumber, reason: 'otherPerson', cellText });
  }
  return rows;
}

function convertRow(row: DatedRow, defaultSystem: WeightUnit, skippedRows: SkippedRow[]) {
  const { rowNumber, date, readings } = row;
  const measurements: ImportedMeasurement[] = [];
  let fatMassKg: number | undefined;
  for (const reading of readings) {
    const { quantity, cellText } = reading;
    const value = convertAmount(quantity, reading, defaultSystem);
    if (value === null) skippedRows.push({ rowNumber, reason: 'unsupportedUnit', cellText });
    else if (quantity === 'fatMass') fatMassKg = value;
    else if (isInMetricRange(quantity, value)) measurements.push({ date, metric: quantity, value });
    else skippedRows.push({ rowNumber, reason: 'outOfRange', cellText });
  }
  if (!fatMassKg) return measurements;
  const weight = measurements.find(({ metric }) => metric === 'weight');
  if (weight && !readings.some(({ quantity }) => quantity === 'bodyFat')) {
    const value = (fatMassKg / weight.value) * 100;
    if (isInMetricRange('bodyFat', value)) measurements.push({ date, metric: 'bodyFat', value });
    else skippedRows.push({ rowNumber, reason: 'outOfRange', cellText: `${value.toFixed(1)}%` });
  }
  return measurements;
}

function rejectEmptyResult(skippedRows: readonly SkippedRow[]): ImportRejection {
  const cause = skippedRows.find(({ reason }) => reason !== 'noValue' && reason !== 'otherPerson');
  if (!cause) return createRejection(t('transfer.rejected.noValues'));
  return createRejection(
    t('transfer.rejected.allSkipped', {
      row: describeSkippedRow(cause),
      help: t(`transfer.skipped.help.${cause.reason}`),
    }),
  );
}

/** Does the work of `parseMeasurementCsv`, and yields its progress on a long file. */
export function* parseMeasurementCsvInSteps(
  text: string,
  options: ImportOptions,
): Steps<ImportResult> {
  const table = checkFileText(text) ?? readTable(text);
  if ('status' in table) return table;
  const skippedRows = [...table.skippedRows];

  let tableRows = table.rows;
  const profileQuestion = findProfileQuestion(table);
  if (profileQuestion) {
    const { profileName = '' } = options;
    const isListed = profileQuestion.profileNames.some((name) => isSameName(name, profileName));
    if (!isListed) return profileQuestion;
    tableRows = selectProfileRows(table, profileName, skippedRows);
  }

  const sourceRows = yield* parseSourceRows(tableRows, table, skippedRows, PARSE_PROGRESS);
  const rowsWithDate = sourceRows.filter(({ dates }) => dates.dayFirst ?? dates.monthFirst);
  if (rowsWithDate[0] && hasShortYearFirst(rowsWithDate, options.today)) {
    const dateText = truncateCellText(rowsWithDate[0].dateText);
    return createRejection(t('transfer.rejected.shortYearFirst', { dateText }));
  }
  const dateOrder = inferDateOrder(rowsWithDate.map(({ dates }) => dates)) ?? options.dateOrder;
  const question =
    (options.weightUnit ? null : findUnitQuestion(rowsWithDate)) ??
    (dateOrder ? null : findDateOrderQuestion(rowsWithDate));
  if (question) return question;

  const datedRows = resolveDates(sourceRows, dateOrder, options.today, skippedRows);
  const detectRepeat = createRepeatDetector(table.layout);
  // Without an answer, every mass and length has its own unit and the default is not used.
  const defaultSystem = options.weightUnit ?? 'kg';
  const measurements: ImportedMeasurement[] = [];
  yield* visitInSteps(datedRows, CONVERT_PROGRESS, (row) => {
    const reason = detectRepeat(row);
    if (reason) skippedRows.push({ rowNumber: row.rowNumber, reason, cellText: row.dateText });
    else measurements.push(...convertRow(row, defaultSystem, skippedRows));
  });
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  if (measurements.length === 0) return rejectEmptyResult(skippedRows);
  return { status: 'parsed', measurements, skippedRows };
}

/** Reads measurements from CSV `text`. An ambiguous unit, date order or person is a question. */
export function parseMeasurementCsv(text: string, options: ImportOptions): ImportResult {
  const steps = parseMeasurementCsvInSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
