import type { MeasurementSample } from '@/lib/core/model/records';
import type { Metric } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';

export type ImportedMeasurement = MeasurementSample & { metric: Metric };

export type SkipReason =
  | 'noValue'
  | 'otherMeasurement'
  | 'invalidDate'
  | 'futureDate'
  | 'invalidNumber'
  | 'unsupportedUnit'
  | 'outOfRange'
  | 'extraCells'
  | 'otherPerson'
  | 'otherTable'
  | 'repeatedReading'
  | 'filledInDay';

/** A row, or one value of it, that is left out. `rowNumber` is the row that a spreadsheet shows. */
export type SkippedRow = { rowNumber: number; reason: SkipReason; cellText: string };

export type ImportQuestion = { status: 'needsInput' } & (
  | { missingOption: 'weightUnit'; sampleText: string; hasMass: boolean; hasLength: boolean }
  | { missingOption: 'dateOrder'; sampleText: string; dayFirst: string; monthFirst: string }
  | { missingOption: 'profileName'; profileNames: string[]; columnName: string }
);

/** `reason` is a message for the user that names the cause and the remedy. */
export type ImportRejection = { status: 'rejected'; reason: string };

export type ParsedImport = {
  status: 'parsed';
  /** In date order, with metric values. */
  measurements: ImportedMeasurement[];
  skippedRows: SkippedRow[];
};

export type ImportResult = ParsedImport | ImportQuestion | ImportRejection;

const MAX_QUOTED_LENGTH = 40;

export function createRejection(reason: string): ImportRejection {
  return { status: 'rejected', reason };
}

/** Shortens `text` from the file for use in a message. */
export function truncateCellText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function describeSkippedRow({ rowNumber, cellText }: SkippedRow): string {
  return cellText === ''
    ? t('transfer.skipped.row', { rowNumber })
    : t('transfer.skipped.rowWithText', { rowNumber, text: truncateCellText(cellText) });
}
