import { useCallback, useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import {
  type Achievement,
  countHistoryRecords,
  listAchievements,
  selectCelebrations,
} from '@/lib/core/insights/achievements';
import { useServices } from '@/lib/core/services/context';
import { defineDeviceValue } from '@/lib/core/store/deviceValue';
import { useRecordStore, useStoreState } from '@/lib/core/store/hooks';

import { useHabitSummary } from './useHabitSummary';

/** Null until the first launch with a profile, whose existing achievements are not celebrated. */
const seenAchievementIds = defineDeviceValue(
  'seenAchievementIds',
  z.array(z.string()).nullable(),
  null,
);

/** Returns the next achievement to celebrate. Each is offered at most once on this phone. */
export function useCelebrationQueue() {
  const store = useRecordStore();
  const { crashReporter } = useServices();
  const summary = useHabitSummary();
  const recordCount = useStoreState(({ collections }) => countHistoryRecords(collections));
  const [queue, setQueue] = useState<Achievement[]>([]);
  // Updated before the write resolves, so that a second change cannot repeat a celebration.
  const previous = useRef({ seenIds: store.getDeviceValue(seenAchievementIds), recordCount });

  useEffect(() => {
    const { seenIds, recordCount: previousRecordCount } = previous.current;
    const unseen = listAchievements(summary).filter(({ id }) => !seenIds?.includes(id));
    const nextSeenIds = [...(seenIds ?? []), ...unseen.map(({ id }) => id)];
    previous.current = { seenIds: nextSeenIds, recordCount };
    if (seenIds && unseen.length === 0) return;

    const celebrations = seenIds
      ? selectCelebrations(unseen, recordCount - previousRecordCount, summary.day)
      : [];
    store.setDeviceValue(seenAchievementIds, nextSeenIds).then(
      () => celebrations.length > 0 && setQueue((queued) => [...queued, ...celebrations]),
      (error: unknown) => crashReporter.reportError('achievements.write', error),
    );
  }, [summary, recordCount, store, crashReporter]);

  const advanceQueue = useCallback(() => setQueue((queued) => queued.slice(1)), []);
  return { achievement: queue[0], advanceQueue };
}
