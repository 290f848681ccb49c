import { hasCloudErrorCode } from '@/lib/core/services/cloudError';

const BATCH_SIZE = 100;

/**
 * Calls `send` with consecutive batches of `items`, halving the size after each `limitExceeded`.
 * Returns the items that exceed the limit on their own.
 */
export async function sendInBatches<Item>(
  items: readonly Item[],
  send: (batch: Item[]) => Promise<void>,
  maxBatchSize = BATCH_SIZE,
): Promise<Item[]> {
  const oversizedItems: Item[] = [];
  let batchSize = maxBatchSize;
  let index = 0;
  while (index < items.length) {
    const batch = items.slice(index, index + batchSize);
    try {
      await send(batch);
    } catch (error) {
      if (!hasCloudErrorCode(error, 'limitExceeded')) throw error;
      if (batch.length > 1) {
        batchSize = Math.ceil(batch.length / 2);
        continue;
      }
      oversizedItems.push(...batch);
      batchSize = maxBatchSize;
    }
    index += batch.length;
  }
  return oversizedItems;
}
