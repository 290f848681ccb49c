import { type DateOrder, hasTimeOfDay, inferDateOrder } from './dateCells';
import { checkFileText } from './fileChecks';
import {
  createRejection,
  describeSkippedRow,
  type ImportedMeasurement,
  type ImportRejection,
  type ImportResult,
  type SkippedRow,
  type SkipReason,
} from './importResult';
import {
  findDateOrderQuestion,
  findProfileQuestion,
  findUnitQuestion,
  isSameName,
} from './questions';
import { parseSourceRows, type SourceRow } from './sourceRows';
import { getCellText, readTable, type Table, type TableRow } from './table';
import { convertAmount } from './valueCells';

import { type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import { isInMetricRange, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';

/** Answers to `needsInput` results. What the file itself states takes precedence. */
export type ImportAnswers = {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
  profileName?: string;
};

type DatedRow = SourceRow & { date: LocalDate };

function selectProfileRows(table: Table, profileName: string, skippedRows: SkippedRow[]) {
  const rows: TableRow[] = [];
  for (const row of table.rows) {
    const cellText = getCellText(row, table.indexByRole.person);
    if (isSameName(cellText, profileName)) rows.push(row);
    else skippedRows.push({ rowNumber: row.rowNumber, reason: 'otherPerson', cellText });
  }
  return rows;
}

/** Returns the rows whose date is valid and not after `today`, in date order. */
function resolveDates(
  rows: readonly SourceRow[],
  dateOrder: DateOrder | undefined,
  today: LocalDate,
  skippedRows: SkippedRow[],
): DatedRow[] {
  const datedRows: DatedRow[] = [];
  for (const row of rows) {
    const date = dateOrder ? row.dates[dateOrder] : (row.dates.dayFirst ?? row.dates.monthFirst);
    if (date && date <= today) {
      datedRows.push({ ...row, date });
    } else {
      const reason = date ? 'futureDate' : 'invalidDate';
      skippedRows.push({ rowNumber: row.rowNumber, reason, cellText: row.dateText });
    }
  }
  return datedRows.sort((first, second) =>
    first.date === second.date ? 0 : first.date < second.date ? -1 : 1,
  );
}

/** Drops a reading that is listed again with the same timestamp, and days that were filled in. */
function dropRepeatedRows(rows: readonly DatedRow[], table: Table, skippedRows: SkippedRow[]) {
  const timestampedKeys = new Set<string>();
  let previous = { date: '', values: '' };
  return rows.filter(({ rowNumber, date, dateText, readings }) => {
    const values = readings.map(({ quantity, number }) => `${quantity}=${number}`).join();
    const key = `${dateText} ${values}`;
    let reason: SkipReason | undefined;
    if (timestampedKeys.has(key)) reason = 'repeatedReading';
    if (table.layout?.fillsMissingDays && values === previous.values) {
      if (toDayNumber(date) === toDayNumber(previous.date) + 1) reason = 'filledInDay';
    }
    if (hasTimeOfDay(dateText)) timestampedKeys.add(key);
    previous = { date, values };
    if (reason) skippedRows.push({ rowNumber, reason, cellText: dateText });
    return !reason;
  });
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
  const weight = measurements.find(({ metric }) => metric === 'weight');
  if (fatMassKg && weight && !readings.some(({ quantity }) => quantity === 'bodyFat')) {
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

/** Reads measurements from CSV `text`. An ambiguous unit, date order or person is a question. */
export function parseMeasurementCsv(
  text: string,
  options: ImportAnswers & { today: LocalDate },
): ImportResult {
  const table = checkFileText(text) ?? readTable(text);
  if ('status' in table) return table;
  const skippedRows: SkippedRow[] = [];

  let tableRows = table.rows;
  const profileQuestion = findProfileQuestion(table);
  if (profileQuestion) {
    const { profileName = '' } = options;
    const isListed = profileQuestion.profileNames.some((name) => isSameName(name, profileName));
    if (!isListed) return profileQuestion;
    tableRows = selectProfileRows(table, profileName, skippedRows);
  }

  const sourceRows = parseSourceRows(tableRows, table, skippedRows);
  const rowsWithDate = sourceRows.filter(({ dates }) => dates.dayFirst ?? dates.monthFirst);
  const dateOrder = inferDateOrder(rowsWithDate.map(({ dates }) => dates)) ?? options.dateOrder;
  const question =
    (options.weightUnit ? null : findUnitQuestion(rowsWithDate)) ??
    (dateOrder ? null : findDateOrderQuestion(rowsWithDate));
  if (question) return question;

  const datedRows = resolveDates(sourceRows, dateOrder, options.today, skippedRows);
  const measurements = dropRepeatedRows(datedRows, table, skippedRows).flatMap((row) =>
    // Without an answer, every mass and length has its own unit and the default is not used.
    convertRow(row, options.weightUnit ?? 'kg', skippedRows),
  );
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  if (measurements.length === 0) return rejectEmptyResult(skippedRows);
  return { status: 'parsed', measurements, skippedRows };
}
