import { DEMO_TODAY, loadDemoCollections } from '@/__tests__/support/demoCollections';
import type { RecordDrafts } from '@/dev/demo/history';
import type { DemoName } from '@/dev/demo/scenarios';
import type { AlertEpisode } from '@/lib/core/insights/alerts';
import { calculateZone } from '@/lib/core/insights/zone';
import { shiftDate, toStartOfDay } from '@/lib/core/model/localDate';
import type { Profile } from '@/lib/core/model/records';
import { buildReportData } from '@/lib/core/report/reportData';
import { buildReportHtml } from '@/lib/core/report/reportHtml';
import { REPORT_SECTIONS } from '@/lib/core/report/reportSections';
import { listSummaryFacts, listSummaryFigures } from '@/lib/core/report/reportSummary';

const RANGE = { startDate: shiftDate(DEMO_TODAY, -29), endDate: DEMO_TODAY };

async function buildReport(name: DemoName, overrides?: RecordDrafts, profile?: Partial<Profile>) {
  const collections = await loadDemoCollections(name, overrides);
  const demoProfile = collections.profiles[0] as Profile;
  return buildReportData(collections, { ...demoProfile, ...profile }, RANGE);
}

/** Returns one weight a day that ends today, from `getValue(daysAgo)`. */
function createWeights(dayCount: number, getValue: (daysAgo: number) => number) {
  return Array.from({ length: dayCount }, (_, daysAgo) => ({
    id: `weight-${daysAgo}`,
    date: shiftDate(DEMO_TODAY, -daysAgo),
    metric: 'weight' as const,
    value: getValue(daysAgo),
  }));
}

function createGoal(daysAgo: number, weightKg: number) {
  const date = shiftDate(DEMO_TODAY, -daysAgo);
  return { id: date, date, weightKg, greenPct: 2, yellowPct: 4, waistBaselineDate: date };
}

function getAlertLines(report: ReturnType<typeof buildReportData>) {
  return listSummaryFacts(report).find(({ label }) => label === 'Confirmed alerts')?.lines;
}

test('the latest weight is the value that the zone rule judges', async () => {
  const measurements = createWeights(40, (daysAgo) => 70 + (daysAgo % 3));
  const zone = calculateZone(measurements, { baseline: 70, greenPct: 2, yellowPct: 4 }, DEMO_TODAY);
  expect((await buildReport('empty', { measurements })).weight?.latestKg).toBe(
    zone?.representativeValue,
  );
});

test('a steady rise gives its change and weekly rate', async () => {
  const measurements = createWeights(60, (daysAgo) => 75 - daysAgo * 0.1);
  const figures = listSummaryFigures(await buildReport('empty', { measurements }));
  expect(figures.map(({ value }) => value)).toEqual(['74.7 kg', '+2.9 kg', '+0.70 kg']);
});

test('two neighbouring days give no weekly rate', async () => {
  const measurements = createWeights(2, (daysAgo) => 71 - daysAgo);
  expect((await buildReport('empty', { measurements })).weight?.weeklySlopeKg).toBeNull();
});

test('each day is counted in the zone of its own goal', async () => {
  const report = await buildReport('empty', {
    measurements: createWeights(25, () => 72),
    goals: [createGoal(100, 70), createGoal(9, 72)],
  });
  expect(report.zoneDays).toEqual({ green: 10, yellow: 15, red: 0, none: 5 });
});

test('check-in averages cover only the range', async () => {
  const checkIns = [
    { date: shiftDate(RANGE.startDate, -1), sleepHours: 1 },
    { date: RANGE.startDate, sleepHours: 6 },
    { date: RANGE.endDate, sleepHours: 7.5 },
  ].map((fields) => ({ ...fields, id: fields.date, mood: 3, hunger: 3, fullness: 3 }));
  expect((await buildReport('empty', { checkIns })).checkIns?.means).toContainEqual({
    field: 'sleepHours',
    mean: 6.75,
  });
});

test('changed goals take one line with the current and the first', async () => {
  const goals = [createGoal(100, 70), createGoal(20, 71), createGoal(9, 72)];
  expect(listSummaryFacts(await buildReport('empty', { goals }))).toContainEqual({
    label: 'Goal',
    lines: ['72.0 kg, from 1 Jan 2027 (was 70.0 kg)'],
  });
});

test('a changed phase names the one before it', async () => {
  const phases = [
    { id: 'first', date: '2026-06-01', phase: 'tapering' as const },
    { id: 'second', date: '2027-01-01', phase: 'maintaining' as const },
  ];
  expect(listSummaryFacts(await buildReport('empty', { phases }))[0]?.lines).toEqual([
    'Maintaining, from 1 Jan 2027 (was tapering)',
  ]);
});

test('weekly minutes leave out the days before the user joined', async () => {
  const walk = {
    id: 'walk',
    date: DEMO_TODAY,
    type: 'walk' as const,
    minutes: 60,
    workoutId: null,
    steps: null,
  };
  const createdAt = toStartOfDay(shiftDate(DEMO_TODAY, -13)).getTime();
  const report = await buildReport('empty', { activities: [walk] }, { createdAt });
  expect(report.activity?.weeklyMinutes).toBe(30);
});

test('food noise logged for part of the range is still compared by halves', async () => {
  const collections = await loadDemoCollections('oneMonth');
  const range = { startDate: shiftDate(DEMO_TODAY, -179), endDate: DEMO_TODAY };
  const report = buildReportData(collections, collections.profiles[0] as Profile, range);
  expect(report.foodNoise?.halves).toBeTruthy();
});

test('of many alerts, the open one is listed first and the oldest are counted', async () => {
  const report = await buildReport('regaining');
  const openEpisode = report.alertEpisodes?.[0] as AlertEpisode;
  const resolvedEpisodes = Array(5).fill({ ...openEpisode, resolvedDate: DEMO_TODAY });
  const lines = getAlertLines({ ...report, alertEpisodes: [...resolvedEpisodes, openEpisode] });
  expect([lines?.[0], lines?.[4]]).toEqual([
    expect.stringContaining('not resolved'),
    'And 2 more before these.',
  ]);
});

test('a confirmed alert is in the summary', async () => {
  expect(getAlertLines(await buildReport('regaining'))).toContainEqual(
    expect.stringMatching(/^Weight \+0\.\d\d kg a week over \d+ weeks\. Raised .*not resolved/),
  );
});

test('one weight does not claim that there was no rise', async () => {
  const report = await buildReport('empty', { measurements: createWeights(1, () => 71) });
  expect(getAlertLines(report)).toEqual([expect.stringMatching(/too few weights/)]);
});

test('paused weight tracking hides alerts', async () => {
  const report = await buildReport('regaining', {}, { isWeightTrackingPaused: true });
  expect(getAlertLines(report)).toEqual(['Off while weight tracking is paused']);
});

describe('the HTML', () => {
  test('uses pounds and inches throughout', async () => {
    const html = buildReportHtml(await buildReport('pounds'), REPORT_SECTIONS, DEMO_TODAY);
    expect(html).toMatch(/\d lb.*\d in /s);
    expect(html).not.toMatch(/\b(kg|cm)\b/);
  });

  test('explains red days in the starting phase', async () => {
    const html = buildReportHtml(await buildReport('starting'), ['zoneDays'], DEMO_TODAY);
    expect(html).toContain('red days are expected');
  });

  test('leaves out the sections that are not chosen', async () => {
    const html = buildReportHtml(await buildReport('stable'), ['checkIns'], DEMO_TODAY);
    expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual(['Summary', 'Check-in averages']);
  });

  test("escapes the user's text", async () => {
    const { foodNoiseLogs } = await loadDemoCollections('oneMonth');
    const report = await buildReport('empty', {
      customTriggers: [
        { id: 'own', label: '<img src=x> & "TV"', counterMove: '', isArchived: false },
      ],
      foodNoiseLogs: foodNoiseLogs.map((log) => ({ ...log, triggerIds: ['own'] })),
    });
    expect(buildReportHtml(report, REPORT_SECTIONS, DEMO_TODAY)).toContain(
      '&#60;img src=x&#62; &#38; &#34;TV&#34;',
    );
  });

  test('draws one weight on a one-day range with finite coordinates', async () => {
    const collections = await loadDemoCollections('empty', {
      measurements: createWeights(1, () => 70),
    });
    const range = { startDate: DEMO_TODAY, endDate: DEMO_TODAY };
    const report = buildReportData(collections, collections.profiles[0] as Profile, range);
    const html = buildReportHtml(report, REPORT_SECTIONS, DEMO_TODAY);
    expect(html.match(/<circle/g)).toHaveLength(1);
    expect(html).not.toMatch(/NaN|Infinity/);
  });
});
