import { type ImportAnswers, parseMeasurementCsv } from '@/lib/core/csv/parseMeasurements';

export function parseCsv(text: string, answers: ImportAnswers = {}) {
  return parseMeasurementCsv(text, { today: '2027-01-10', ...answers });
}

export function parseValidCsv(text: string, answers?: ImportAnswers) {
  const result = parseCsv(text, answers);
  if (result.status !== 'parsed') throw new Error(`Not parsed: ${JSON.stringify(result)}`);
  return result;
}

/** Returns each measurement as '2026-03-02 weight 78.4', rounded to two decimals. */
export function listMeasurements(text: string, answers?: ImportAnswers): string[] {
  return parseValidCsv(text, answers).measurements.map(
    ({ date, metric, value }) => `${date} ${metric} ${Number(value.toFixed(2))}`,
  );
}
