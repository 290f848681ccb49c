import { ALL_WEEKDAYS, getPeakSchedule, listActiveReminders } from '@/lib/core/insights/reminders';

function listWeekdaysByKind(context, settings = {}) {
  const reminders = listActiveReminders(
    { edited: {}, isCravingPeakEnabled: false, ...settings },
    { phase: 'maintaining', isWeightTrackingPaused: false, cravingPeak: null, ...context },
  );
  return Object.fromEntries(reminders.map(({ kind, weekdays }) => [kind, weekdays]));
}

it.each([
  ['starting', { weighIn: [0, 2, 4] }],
  ['tapering', { weighIn: [0, 2, 4], foodNoise: ALL_WEEKDAYS }],
  ['stopped', { weighIn: [0, 2, 4], foodNoise: ALL_WEEKDAYS }],
  ['maintaining', { weighIn: [0] }],
])('has the defaults of phase %s', (phase, expected) => {
  expect(listWeekdaysByKind({ phase })).toEqual(expected);
});

it('keeps a reminder that the user turned off in a phase that defaults it on', () => {
  const edited = { foodNoise: { isEnabled: false, weekdays: [0], hour: 9, minute: 0 } };
  expect(listWeekdaysByKind({ phase: 'tapering' }, { edited })).toEqual({ weighIn: [0, 2, 4] });
});

it('omits weigh-ins while weight tracking is paused', () => {
  expect(listWeekdaysByKind({ phase: 'stopped', isWeightTrackingPaused: true })).toEqual({
    foodNoise: ALL_WEEKDAYS,
  });
});

it.each([
  ['is off by default', false, { startHour: 21, weekdayIndex: 4 }, undefined],
  ['waits for a peak', true, null, undefined],
  ['follows the peak', true, { startHour: 21, weekdayIndex: 4 }, [4]],
])('the craving reminder %s', (_name, isCravingPeakEnabled, cravingPeak, expected) => {
  expect(listWeekdaysByKind({ cravingPeak }, { isCravingPeakEnabled }).cravingPeak).toEqual(
    expected,
  );
});

it.each([
  [21, null, { weekdays: ALL_WEEKDAYS, hour: 20, minute: 30 }],
  [15, 4, { weekdays: [4], hour: 14, minute: 30 }],
  [0, 0, { weekdays: [6], hour: 23, minute: 30 }],
])('schedules 30 minutes before hour %i on weekday %s', (startHour, weekdayIndex, expected) => {
  expect(getPeakSchedule({ startHour, weekdayIndex })).toEqual(expected);
});
