import { generateHistory, type RecordDrafts, saveDrafts } from '@/dev/demo/history';
import { DEMO_SCENARIOS, type DemoName } from '@/dev/demo/scenarios';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import type { Collections } from '@/lib/core/model/records';
import { RecordStore } from '@/lib/core/store/recordStore';

export const DEMO_TODAY = '2027-01-10';

/** Returns a demo history as the store holds it. Each collection in `overrides` replaces its own. */
export async function loadDemoCollections(
  name: DemoName,
  overrides: RecordDrafts = {},
): Promise<Collections> {
  const store = new RecordStore(createMemoryStorage(), { now: () => 1 });
  await store.load();
  await saveDrafts(store, { ...generateHistory(DEMO_SCENARIOS[name], DEMO_TODAY), ...overrides });
  return store.state.getState().collections;
}
