import { z } from 'zod';

import { type DailySeries, sliceSeries } from '@/lib/core/insights/series';
import { fromDayNumber, type LocalDate, toDayNumber } from '@/lib/core/model/localDate';
import type { MeasurementSample } from '@/lib/core/model/records';

/** A weight further than this from a photo's date does not describe the photo. */
const MAX_WEIGHT_DISTANCE_DAYS = 14;

/** Returns the day of `exifDateTime`, or `today` if it is absent, invalid or in the future. */
export function parseCaptureDate(exifDateTime: string | undefined, today: LocalDate): LocalDate {
  const { data: date } = z.iso.date().safeParse(exifDateTime?.slice(0, 10).replaceAll(':', '-'));
  return date !== undefined && date <= today ? date : today;
}

/** Returns the logged day nearest to `date`; the earlier one on a tie. */
export function findNearestWeight(weights: DailySeries, date: LocalDate): MeasurementSample | null {
  const day = toDayNumber(date);
  const [nearest] = [
    ...sliceSeries(weights, day - MAX_WEIGHT_DISTANCE_DAYS, day + MAX_WEIGHT_DISTANCE_DAYS),
  ].sort(
    (first, second) =>
      Math.abs(first.day - day) - Math.abs(second.day - day) || first.day - second.day,
  );
  return nearest ? { date: fromDayNumber(nearest.day), value: nearest.value } : null;
}
