import { t } from '@/lib/i18n';

import { createRejection, type ImportRejection } from './importResult';

const MAX_FILE_MEGABYTES = 10;
const MAX_ROW_COUNT = 100_000;
const WORKBOOK_NAME_PATTERN = /\.(xlsx?|xlsm|numbers|ods)$/i;
const ZIP_SIGNATURE = 'PK\u0003\u0004';

function checkSize(byteCount: number): ImportRejection | null {
  return byteCount > MAX_FILE_MEGABYTES * 1024 * 1024
    ? createRejection(t('transfer.rejected.tooLarge', { limit: MAX_FILE_MEGABYTES }))
    : null;
}

/** The checks that need no content, so that a file can be refused before it is read. */
export function checkFileInfo(fileName: string, byteCount: number): ImportRejection | null {
  if (WORKBOOK_NAME_PATTERN.test(fileName)) return createRejection(t('transfer.rejected.workbook'));
  if (/\.zip$/i.test(fileName)) return createRejection(t('transfer.rejected.zip'));
  return checkSize(byteCount);
}

export function checkFileText(text: string): ImportRejection | null {
  if (text.startsWith(ZIP_SIGNATURE)) return createRejection(t('transfer.rejected.zipOrWorkbook'));
  const sizeRejection = checkSize(text.length);
  if (sizeRejection) return sizeRejection;
  // UTF-16 and binary files have NUL characters from the start.
  if (text.slice(0, 16).includes('\0')) return createRejection(t('transfer.rejected.notText'));
  return text.trim() === '' ? createRejection(t('transfer.rejected.empty')) : null;
}

/** Counts the lines that have a letter or a digit, which is much faster than parsing them. */
export function checkRowCount(text: string, headerRowCount: number): ImportRejection | null {
  const lineCount = text.match(/\w.*/g)?.length ?? 0;
  if (lineCount - headerRowCount <= MAX_ROW_COUNT) return null;
  const limit = MAX_ROW_COUNT.toLocaleString('en-US');
  return createRejection(t('transfer.rejected.tooManyRows', { limit }));
}
