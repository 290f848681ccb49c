import fc from 'fast-check';

import { createDailyMeasurements } from '@/__tests__/support/records';
import { buildDailySeries } from '@/lib/core/insights/series';
import { classifyZone, getZoneValue } from '@/lib/core/insights/zone';
import { listDailyZones } from '@/lib/core/insights/zoneHistory';
import { toDayNumber } from '@/lib/core/model/localDate';

const lastDay = toDayNumber('2027-01-10');
const target = { day: 0, baseline: 70, greenPct: 2, yellowPct: 4 };
const weight = fc.integer({ min: 700, max: 735 }).map((tenths) => tenths / 10);

test('each daily zone equals the zone that Today showed on that day', () => {
  const history = fc.array(fc.option(weight, { freq: 2 }), { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(history, fc.integer({ min: 1, max: 130 }), (values, dayCount) => {
      const series = buildDailySeries(createDailyMeasurements(values));
      const firstDay = lastDay - dayCount + 1;
      const expected = Array.from({ length: dayCount }, (_, index) => {
        const zoneValue = getZoneValue(series, firstDay + index);
        const isCurrent = zoneValue && firstDay + index - zoneValue.latestDay < 7;
        return isCurrent ? classifyZone(zoneValue.representativeValue, target) : null;
      });
      expect(listDailyZones(series, [target], firstDay, lastDay)).toEqual(expected);
    }),
    { seed: 1, numRuns: 300 },
  );
});
