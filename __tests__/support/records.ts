import { shiftDate } from '@/lib/core/model/localDate';

const LAST_DATE = '2027-01-10';

/** One measurement a day that ends on 2027-01-10; a null value skips its day. */
export function createDailyMeasurements(values, metric = 'weight') {
  return values.flatMap((value, index) => {
    const date = shiftDate(LAST_DATE, index + 1 - values.length);
    return value === null ? [] : { id: `${metric}-${date}`, updatedAt: 1, date, metric, value };
  });
}

export function createGoal(date, weightKg, fields = {}) {
  return {
    id: date,
    updatedAt: 1,
    date,
    weightKg,
    greenPct: 2,
    yellowPct: 4,
    waistBaselineDate: date,
    ...fields,
  };
}
