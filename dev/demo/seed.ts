import { toLocalDate } from '@/lib/core/model/localDate';
import type { Clock } from '@/lib/core/services/clock';
import type { KeyValueStorage } from '@/lib/core/services/storage';
import { RecordStore } from '@/lib/core/store/recordStore';

import { generateHistory, type RecordDrafts, saveDrafts } from './history';
import { DEMO_SCENARIOS, type DemoName } from './scenarios';

/** Writes the history of `demo`, then `records`, which replace demo records with the same id. */
export async function seedStorage(
  storage: KeyValueStorage,
  clock: Clock,
  { demo, records = {} }: { demo: DemoName; records?: RecordDrafts },
): Promise<RecordStore> {
  const store = new RecordStore(storage, clock);
  await store.load();
  await saveDrafts(store, generateHistory(DEMO_SCENARIOS[demo], toLocalDate(clock.now())));
  await saveDrafts(store, records);
  return store;
}
