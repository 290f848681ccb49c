import { format } from 'date-fns';

import {
  fromDayNumber,
  getWeekStart,
  toDayNumber,
  toLocalDate,
  toStartOfDay,
} from '@/lib/core/model/localDate';

test('consecutive Sydney days stay consecutive across the clock change', () => {
  setTimeZone('Australia/Sydney');
  const instants = ['2026-04-04T00:10+11:00', '2026-04-05T23:50+10:00', '2026-04-06T08:00+10:00'];
  const dates = instants.map((instant) => toLocalDate(new Date(instant)));
  expect(dates).toEqual(['2026-04-04', '2026-04-05', '2026-04-06']);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('12 June reads 12 June in %s', (name) => {
  setTimeZone(name);
  expect(format(toStartOfDay('2026-06-12'), 'd MMMM')).toBe('12 June');
  expect(fromDayNumber(toDayNumber('2026-06-12'))).toBe('2026-06-12');
});

test.each([
  ['2027-01-10', '2027-01-04'],
  ['2027-01-04', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});
