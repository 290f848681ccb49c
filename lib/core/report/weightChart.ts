import { type Markup, markup } from './markup';
import type { ReportData } from './reportData';

import { getZoneLimits, getZoneValue, type Zone } from '@/lib/core/insights/zone';
import { findZoneTarget } from '@/lib/core/insights/zoneHistory';
import { fromDayNumber, toDayNumber } from '@/lib/core/model/localDate';
import { toDisplayValue, toMetricValue, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

type Weight = NonNullable<ReportData['weight']>;
type Scales = { toX(day: number): number; toY(weightKg: number): number };

const WIDTH = 680;
const HEIGHT = 270;
const PLOT = { left: 44, right: 630, top: 18, bottom: 246 };
const DOMAIN_PADDING = 0.1;
const WEIGHT_TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100];
const MAX_WEIGHT_TICK_COUNT = 7;
const DATE_TICK_COUNT = 5;
const LABEL_HEIGHT = 11;
/** About the width of a change label; a closer label would overlap the one before it. */
const MIN_LABEL_DISTANCE = 90;
/** The line breaks where weigh-ins are further apart. */
const MAX_LINE_GAP_DAYS = 21;

/** Splits the range into periods that each have one target. */
function listTargetPeriods({ weightTargets }: ReportData, firstDay: number, lastDay: number) {
  const changeDays = weightTargets.slice(1).map(({ day }) => day);
  const startDays = [firstDay, ...changeDays.filter((day) => day > firstDay && day <= lastDay)];
  return startDays.flatMap((startDay, index) => {
    const target = findZoneTarget(weightTargets, startDay);
    const endDay = (startDays[index + 1] ?? lastDay + 1) - 1;
    return target ? { startDay, endDay, goalKg: target.baseline, ...getZoneLimits(target) } : [];
  });
}
type TargetPeriod = ReturnType<typeof listTargetPeriods>[number];

/** In the starting phase the goal may be far away, so the chart is scaled to the readings. */
function calculateDomain(report: ReportData, weight: Weight, periods: readonly TargetPeriod[]) {
  const values = weight.readings.map(({ value }) => value);
  if (report.phase?.phase !== 'starting') {
    values.push(...periods.flatMap(({ yellowMin, yellowMax }) => [yellowMin, yellowMax]));
  }
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const padding = Math.max((max - min) * DOMAIN_PADDING, 0.75);
  return { minKg: min - padding, maxKg: max + padding };
}

function renderBands(period: TargetPeriod, { toX, toY }: Scales, hasLabels: boolean): Markup {
  const [left, right] = [toX(period.startDay - 0.5), toX(period.endDay + 0.5)];
  const bands: [Zone, number, number][] = [
    ['red', PLOT.top, toY(period.yellowMax)],
    ['yellow', toY(period.yellowMax), toY(period.greenMax)],
    ['green', toY(period.greenMax), toY(period.greenMin)],
    ['yellow', toY(period.greenMin), toY(period.yellowMin)],
    ['red', toY(period.yellowMin), PLOT.bottom],
  ];
  const shapes = bands.map(([zone, top, bottom]) => {
    const label = markup`<text x="${PLOT.right + 6}" y="${(top + bottom) / 2 + 4}">${t(`common.zone.${zone}`)}</text>`;
    return markup`<rect class="${zone}" x="${left}" y="${top}" width="${right - left}" height="${bottom - top}"/>
      ${hasLabels && bottom - top >= LABEL_HEIGHT && label}`;
  });
  const goalY = toY(period.goalKg);
  const isGoalVisible = goalY > PLOT.top && goalY < PLOT.bottom;
  return markup`${shapes}${isGoalVisible && markup`<path class="goal" d="M${left} ${goalY}H${right}"/>`}`;
}

function renderWeightTicks(minKg: number, maxKg: number, unit: WeightUnit, { toY }: Scales) {
  const [min, max] = [toDisplayValue('weight', minKg, unit), toDisplayValue('weight', maxKg, unit)];
  const step = WEIGHT_TICK_STEPS.find((size) => (max - min) / size <= MAX_WEIGHT_TICK_COUNT) ?? 200;
  const ticks: Markup[] = [];
  for (let value = Math.ceil(min / step) * step; value <= max; value += step) {
    const y = toY(toMetricValue('weight', value, unit));
    ticks.push(markup`<path class="axis" d="M${PLOT.left - 4} ${y}h4"/>
      <text x="${PLOT.left - 8}" y="${y + 4}" text-anchor="end">${value}</text>`);
  }
  return markup`<text x="${PLOT.left - 8}" y="${LABEL_HEIGHT}" text-anchor="end">${unit}</text>${ticks}`;
}

function renderDateTicks(firstDay: number, lastDay: number, { toX }: Scales): Markup[] {
  const days = Array.from({ length: DATE_TICK_COUNT }, (_, index) =>
    Math.round(firstDay + ((lastDay - firstDay) * index) / (DATE_TICK_COUNT - 1)),
  );
  return [...new Set(days)].map(
    (day) => markup`<path class="axis" d="M${toX(day)} ${PLOT.bottom}v4"/>
      <text x="${toX(day)}" y="${PLOT.bottom + 17}" text-anchor="middle">${formatFullDate(fromDayNumber(day))}</text>`,
  );
}

function renderChanges({ phaseChanges, goalChanges }: ReportData, { toX }: Scales): Markup[] {
  const changes = [
    ...phaseChanges.map(({ date, phase }) => ({ date, label: t(`common.phase.${phase}`) })),
    ...goalChanges.map(({ date }) => ({ date, label: t('report.chart.newGoal') })),
  ].map(({ date, label }) => ({ x: toX(toDayNumber(date) - 0.5), label }));
  let previousLabelX = -Infinity;
  return changes
    .sort((first, second) => first.x - second.x)
    .map(({ x, label }) => {
      const hasLabel = x - previousLabelX >= MIN_LABEL_DISTANCE;
      if (hasLabel) previousLabelX = x;
      const labelX = Math.max(x, PLOT.left + MIN_LABEL_DISTANCE / 2);
      return markup`<path class="change" d="M${x} ${PLOT.top - 3}V${PLOT.bottom}"/>
        ${hasLabel && markup`<text x="${labelX}" y="${LABEL_HEIGHT}" text-anchor="middle">${label}</text>`}`;
    });
}

function renderReadings({ weightSeries }: ReportData, { readings }: Weight, { toX, toY }: Scales) {
  const segments = readings.map(({ day, value }, index) => {
    const isConnected = day - (readings[index - 1]?.day ?? -Infinity) <= MAX_LINE_GAP_DAYS;
    const zoneValueKg = getZoneValue(weightSeries, day)?.representativeValue ?? value;
    return markup`${isConnected ? 'L' : 'M'}${toX(day)} ${toY(zoneValueKg)}`;
  });
  const radius = readings.length > 30 ? 1.7 : 3;
  const dots = readings.map(
    ({ day, value }) => markup`<circle cx="${toX(day)}" cy="${toY(value)}" r="${radius}"/>`,
  );
  return markup`${dots}<path class="trend" d="${segments}"/>`;
}

/** Draws readings as dots and the zone's value as the line, over each day's own bands. */
export function renderWeightChart(report: ReportData, weight: Weight): Markup {
  const firstDay = toDayNumber(report.range.startDate);
  const lastDay = toDayNumber(report.range.endDate);
  const periods = listTargetPeriods(report, firstDay, lastDay);
  const { minKg, maxKg } = calculateDomain(report, weight, periods);
  const [plotWidth, plotHeight] = [PLOT.right - PLOT.left, PLOT.bottom - PLOT.top];
  const scales: Scales = {
    toX: (day) => PLOT.left + ((day - firstDay + 0.5) / report.dayCount) * plotWidth,
    toY: (weightKg) =>
      PLOT.top + Math.min(1, Math.max(0, (maxKg - weightKg) / (maxKg - minKg))) * plotHeight,
  };
  // A chart that lies wholly in red says nothing with its bands.
  const hasBands = periods.some(
    ({ yellowMin, yellowMax }) => yellowMin < maxKg && yellowMax > minKg,
  );
  const readingLegend = t('report.chart.legend', { count: weight.readings.length });
  const goalLegend = t(hasBands ? 'report.chart.goalLegend' : 'report.chart.distantGoal');
  return markup`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" width="${WIDTH}" height="${HEIGHT}" role="img" aria-label="${t('report.sections.weightChart')}">
    ${hasBands && periods.map((period, index) => renderBands(period, scales, index === periods.length - 1))}
    ${renderWeightTicks(minKg, maxKg, report.profile.unit, scales)}
    ${renderDateTicks(firstDay, lastDay, scales)}
    ${renderChanges(report, scales)}
    <rect class="axis" x="${PLOT.left}" y="${PLOT.top}" width="${plotWidth}" height="${plotHeight}"/>
    ${renderReadings(report, weight, scales)}
  </svg><p class="note">${readingLegend} ${goalLegend}</p>`;
}
