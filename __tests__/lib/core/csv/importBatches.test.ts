import {
  createImportDrafts,
  excludeDuplicates,
  listImportBatches,
} from '@/lib/core/csv/importBatches';

const reading = { date: '2026-03-02', metric: 'weight', value: 78.2 } as const;

test('importing the same readings twice adds nothing', () => {
  const readings = [reading, reading, { ...reading, date: '2026-03-03' }];
  expect(excludeDuplicates(readings, createImportDrafts(readings, 1))).toEqual([]);
});

test('a reading entered in pounds matches the same reading in kilograms', () => {
  expect(excludeDuplicates([reading], [{ ...reading, value: 172.4 * 0.45359237 }])).toEqual([]);
});

test('a stored reading matches only one of two equal readings', () => {
  expect(excludeDuplicates([reading, reading], [reading])).toEqual([reading]);
});

test('batches group imported ids, newest first, without entries made by hand', () => {
  const older = createImportDrafts([reading, reading], 100);
  const newer = createImportDrafts([reading], 200);
  expect(listImportBatches([...older, { id: 'typed-by-hand' }, ...newer])).toEqual([
    { importedAt: 200, ids: newer.map(({ id }) => id) },
    { importedAt: 100, ids: older.map(({ id }) => id) },
  ]);
});
