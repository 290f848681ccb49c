import Papa from 'papaparse';

import { loadDemoCollections } from '@/__tests__/support/demoCollections';
import { buildCollectionCsv, buildCompleteCsv } from '@/lib/core/csv/exportRecords';
import { COLLECTION_NAMES } from '@/lib/core/model/records';
import { toMetricValue } from '@/lib/core/model/units';

import { parseValidCsv } from './parseHelpers';

function parseRows(text: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
}

async function exportNote(note: string) {
  const { foodNoiseLogs } = await loadDemoCollections('oneMonth');
  const collections = await loadDemoCollections('empty', {
    foodNoiseLogs: foodNoiseLogs.slice(0, 1).map((log) => ({ ...log, note })),
  });
  return parseRows(buildCollectionCsv('foodNoiseLogs', collections))[1]?.at(-1);
}

test('exported measurements import back unchanged', async () => {
  const date = '2026-03-02';
  const readings = [
    { date, metric: 'weight', value: toMetricValue('weight', 151, 'lb') },
    { date, metric: 'weight', value: 30 },
    { date, metric: 'weight', value: 30 },
    { date, metric: 'waist', value: toMetricValue('waist', 33.3, 'lb') },
    { date, metric: 'bodyFat', value: 27.15 },
    { date, metric: 'muscleMass', value: 46 },
    { date, metric: 'visceralFat', value: 7.5 },
  ] as const;
  const collections = await loadDemoCollections('empty', {
    measurements: readings.map((reading, index) => ({ ...reading, id: `id-${index}` })),
  });
  const result = parseValidCsv(buildCollectionCsv('measurements', collections));
  expect(result.measurements).toEqual(readings);
});

test('the complete export imports its measurements and skips nothing', async () => {
  const collections = await loadDemoCollections('stable');
  expect(parseValidCsv(buildCompleteCsv(collections))).toMatchObject({
    measurements: collections.measurements.map(({ date, metric, value }) => ({
      date,
      metric,
      value,
    })),
    skippedRows: [],
  });
});

test('the complete export has a title, a header and every record of each collection', async () => {
  const collections = await loadDemoCollections('stable');
  expect(parseRows(buildCompleteCsv(collections))).toHaveLength(
    Object.values(collections).flat().length + 2 * COLLECTION_NAMES.length,
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])(
  'the note %j is not a formula',
  async (note) => {
    expect(await exportNote(note)).toBe(`'${note}`);
  },
);

test('a note keeps its commas, quotes, line breaks and emoji', async () => {
  const note = 'Cake, "just one"\nslice 🍰';
  expect(await exportNote(note)).toBe(note);
});
