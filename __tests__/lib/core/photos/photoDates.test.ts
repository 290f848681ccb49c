import { buildDailySeries } from '@/lib/core/insights/series';
import { findNearestWeight, parseCaptureDate } from '@/lib/core/photos/photoDates';

const TODAY = '2027-01-10';

test.each([
  ['2026:06:12 23:59:09', '2026-06-12'],
  ['2027:01:11 08:00:00', TODAY],
  ['0000:00:00 00:00:00', TODAY],
  ['2026:02:30 08:00:00', TODAY],
  ['', TODAY],
  [undefined, TODAY],
])('the capture time %j gives the date %s', (exifDateTime, expectedDate) => {
  expect(parseCaptureDate(exifDateTime, TODAY)).toBe(expectedDate);
});

test.each([
  ['2026-06-10', 72],
  ['2026-06-15', 72],
  ['2026-06-16', 71],
  ['2026-07-04', 71],
  ['2026-07-05', undefined],
  ['2026-05-26', undefined],
])('the weight nearest to %s is %s', (date, expectedValue) => {
  const weights = buildDailySeries([
    { date: '2026-06-10', value: 72 },
    { date: '2026-06-20', value: 71 },
  ]);
  expect(findNearestWeight(weights, date)?.value).toBe(expectedValue);
});
