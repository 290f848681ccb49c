import { useEffect } from 'react';

import { fromDayNumber, toStartOfDay } from '@/lib/core/model/localDate';
import { useServices } from '@/lib/core/services/context';
import { useRecords, useRecordStore } from '@/lib/core/store/hooks';

import { useHabitSummary } from './useHabitSummary';

/** Dating a badge at midday keeps its date through a change of time zone. */
const MIDDAY_HOUR = 12;

/** Stores each badge that the records have earned. A failed write is retried on the next change. */
export function useBadgeAwards(): void {
  const store = useRecordStore();
  const { crashReporter } = useServices();
  const { badges } = useHabitSummary();
  const storedBadges = useRecords('badges');

  useEffect(() => {
    const drafts = badges.flatMap(({ code, earnedDay }) =>
      earnedDay === null || storedBadges.some(({ id }) => id === code)
        ? []
        : { id: code, earnedAt: toStartOfDay(fromDayNumber(earnedDay)).setHours(MIDDAY_HOUR) },
    );
    if (drafts.length === 0) return;
    store
      .saveRecords('badges', drafts)
      .catch((error: unknown) => crashReporter.reportError('badges.award', error));
  }, [badges, storedBadges, store, crashReporter]);
}
