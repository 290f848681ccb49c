import { useMemo } from 'react';
import { AppState } from 'react-native';

import { getMetricSeries } from '@/lib/core/insights/series';
import type { LocalDate } from '@/lib/core/model/localDate';
import { formatMeasurement } from '@/lib/core/model/units';
import { findNearestWeight } from '@/lib/core/photos/photoDates';
import { PhotoLock } from '@/lib/core/photos/photoLock';
import type { PhotoStorage } from '@/lib/core/photos/photoStorage';
import { useServices } from '@/lib/core/services/context';
import type { Services } from '@/lib/core/services/services';
import { useProfile, useRecords, useRecordStore } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatShortDate } from '@/lib/i18n/dates';

const locksByServices = new WeakMap<Services, PhotoLock>();

/** The photo screens are siblings in the root stack, so they share one lock per app instance. */
export function usePhotoLock(): PhotoLock {
  const services = useServices();
  const lock = locksByServices.get(services) ?? new PhotoLock({ ...services, appState: AppState });
  locksByServices.set(services, lock);
  return lock;
}

export function usePhotoStorage(): PhotoStorage {
  const { photoFiles, createId } = useServices();
  const store = useRecordStore();
  return useMemo(
    () => ({ store, photoFiles, createId, initialErasureCount: store.erasureCount }),
    [store, photoFiles, createId],
  );
}

/** Returns the weight nearest to `date`, or null if there is none or weight tracking is paused. */
export function useNearestWeight(date: LocalDate) {
  const { unit, isWeightTrackingPaused } = useProfile();
  const sample = findNearestWeight(getMetricSeries(useRecords('measurements'), 'weight'), date);
  if (!sample || isWeightTrackingPaused) return null;
  const text = formatMeasurement('weight', sample.value, unit);
  const datedText =
    sample.date === date
      ? text
      : t('photos.weightOnDate', { weight: text, date: formatShortDate(sample.date, date) });
  return { ...sample, text, datedText };
}
