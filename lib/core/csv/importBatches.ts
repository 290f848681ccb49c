import type { Measurement, RecordDraft } from '@/lib/core/model/records';

import type { ImportedMeasurement } from './importResult';

/** The measurements that remain of one import. `importedAt` is in milliseconds since the epoch. */
export type ImportBatch = { importedAt: number; ids: string[] };

/** An imported id holds the time of its import, so an import can be undone on any device. */
const IMPORTED_ID_PATTERN = /^import-(\d+)-/;
const SHARD_COUNT = 256;

/** Compares to one decimal, so that 172.4 lb matches the 78.2 kg of another app's export. */
function getDuplicateKey({ date, metric, value }: ImportedMeasurement): string {
  return `${date} ${metric} ${Math.round(value * 10)}`;
}

/** Returns the `candidates` that are not stored yet. A stored record matches one candidate. */
export function excludeDuplicates(
  candidates: readonly ImportedMeasurement[],
  storedMeasurements: readonly ImportedMeasurement[],
): ImportedMeasurement[] {
  const unmatchedCounts = new Map<string, number>();
  for (const key of storedMeasurements.map(getDuplicateKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }
  return candidates.filter((candidate) => {
    const key = getDuplicateKey(candidate);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount === 0;
  });
}

export function createImportDrafts(
  measurements: readonly ImportedMeasurement[],
  importedAt: number,
): RecordDraft<'measurements'>[] {
  // An id's last two characters select its storage shard. Consecutive records share a shard, so
  // the records are spread evenly and the store receives them in date order.
  return measurements.map(({ date, metric, value }, index) => {
    const shardIndex = Math.floor((index * SHARD_COUNT) / measurements.length);
    const shardSuffix = shardIndex.toString(16).padStart(2, '0');
    const id = `import-${importedAt}-${String(index).padStart(6, '0')}-${shardSuffix}`;
    return { id, date, metric, value };
  });
}

/** Returns the imports that still have a measurement, newest first. */
export function listImportBatches(measurements: readonly Pick<Measurement, 'id'>[]): ImportBatch[] {
  const batches = new Map<string, ImportBatch>();
  for (const { id } of measurements) {
    const timeText = IMPORTED_ID_PATTERN.exec(id)?.[1];
    if (!timeText) continue;
    const batch = batches.get(timeText) ?? { importedAt: Number(timeText), ids: [] };
    batch.ids.push(id);
    batches.set(timeText, batch);
  }
  return [...batches.values()].sort((first, second) => second.importedAt - first.importedAt);
}
