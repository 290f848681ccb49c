import {
  buildChartData,
  type ChartBand,
  type ChartPoint,
  listAxisTicks,
} from '@/lib/core/insights/trendChart';
import { getZoneLimits, type Zone } from '@/lib/core/insights/zone';
import { fromDayNumber, toDayNumber } from '@/lib/core/model/localDate';
import { toDisplayValue, toMetricValue, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

import { type Markup, markup } from './markup';
import type { ReportData } from './reportData';

type Weight = NonNullable<ReportData['weight']>;
type Scales = { toX(day: number): number; toY(weightKg: number): number };

const WIDTH = 680;
const HEIGHT = 270;
const PLOT = { left: 44, right: 630, top: 18, bottom: 246 };
const DATE_TICK_COUNT = 5;
const LABEL_HEIGHT = 11;
/** About the width of a change label; a closer label would overlap the one before it. */
const MIN_LABEL_DISTANCE = 90;

function renderBands(band: ChartBand, { toX, toY }: Scales, hasLabels: boolean): Markup {
  const [left, right] = [toX(band.firstDay - 0.5), toX(band.lastDay + 0.5)];
  const limits = getZoneLimits(band.target);
  const stripes: [Zone, number, number][] = [
    ['red', PLOT.top, toY(limits.yellowMax)],
    ['yellow', toY(limits.yellowMax), toY(limits.greenMax)],
    ['green', toY(limits.greenMax), toY(limits.greenMin)],
    ['yellow', toY(limits.greenMin), toY(limits.yellowMin)],
    ['red', toY(limits.yellowMin), PLOT.bottom],
  ];
  const shapes = stripes.map(([zone, top, bottom]) => {
    const label = markup`<text x="${PLOT.right + 6}" y="${(top + bottom) / 2 + 4}">${t(`common.zone.${zone}`)}</text>`;
    return markup`<rect class="${zone}" x="${left}" y="${top}" width="${right - left}" height="${bottom - top}"/>
      ${hasLabels && bottom - top >= LABEL_HEIGHT && label}`;
  });
  const goalY = toY(band.target.baseline);
  const isGoalVisible = goalY > PLOT.top && goalY < PLOT.bottom;
  return markup`${shapes}${isGoalVisible && markup`<path class="goal" d="M${left} ${goalY}H${right}"/>`}`;
}

function renderWeightTicks(minKg: number, maxKg: number, unit: WeightUnit, { toY }: Scales) {
  const [min, max] = [toDisplayValue('weight', minKg, unit), toDisplayValue('weight', maxKg, unit)];
  // Each half gets the ticks of a phone's chart, since the printed one is read for values.
  const middle = (min + max) / 2;
  const values = new Set([...listAxisTicks(min, middle), ...listAxisTicks(middle, max)]);
  const ticks = [...values].map((value) => {
    const y = toY(toMetricValue('weight', value, unit));
    return markup`<path class="axis" d="M${PLOT.left - 4} ${y}h4"/>
      <text x="${PLOT.left - 8}" y="${y + 4}" text-anchor="end">${value}</text>`;
  });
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

function renderReadings(points: readonly ChartPoint[], { readings }: Weight, { toX, toY }: Scales) {
  const vertices = points.map(({ day, zoneValue }) => markup`${toX(day)},${toY(zoneValue)} `);
  const radius = readings.length > 30 ? 1.7 : 3;
  const dots = readings.map(
    ({ day, value }) => markup`<circle cx="${toX(day)}" cy="${toY(value)}" r="${radius}"/>`,
  );
  return markup`${dots}${readings.length > 1 && markup`<polyline class="trend" points="${vertices}"/>`}`;
}

/** Draws readings as dots and the zone's value as the line, over each day's own bands. */
export function renderWeightChart(report: ReportData, weight: Weight): Markup {
  const firstDay = toDayNumber(report.range.startDate);
  const lastDay = toDayNumber(report.range.endDate);
  const { points, bands, minValue, maxValue } = buildChartData(
    report.weightSeries,
    report.weightTargets,
    {
      firstDay,
      lastDay,
      isScaledToReadings: report.phase?.phase === 'starting',
    },
  );
  // `points` is thinned out on long ranges, but the report draws every reading.
  const minKg = weight.readings.reduce((lowest, { value }) => Math.min(lowest, value), minValue);
  const maxKg = weight.readings.reduce((highest, { value }) => Math.max(highest, value), maxValue);
  const [plotWidth, plotHeight] = [PLOT.right - PLOT.left, PLOT.bottom - PLOT.top];
  const scales: Scales = {
    toX: (day) => PLOT.left + ((day - firstDay + 0.5) / report.dayCount) * plotWidth,
    toY: (weightKg) =>
      PLOT.top + Math.min(1, Math.max(0, (maxKg - weightKg) / (maxKg - minKg))) * plotHeight,
  };
  const readingLegend = t('report.chart.legend', { count: weight.readings.length });
  const goalLegend = t(bands.length > 0 ? 'report.chart.goalLegend' : 'report.chart.distantGoal');
  return markup`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" width="${WIDTH}" height="${HEIGHT}" role="img" aria-label="${t('report.sections.weightChart')}">
    ${bands.map((band) => renderBands(band, scales, band.lastDay === lastDay))}
    ${renderWeightTicks(minKg, maxKg, report.profile.unit, scales)}
    ${renderDateTicks(firstDay, lastDay, scales)}
    ${renderChanges(report, scales)}
    <rect class="axis" x="${PLOT.left}" y="${PLOT.top}" width="${plotWidth}" height="${plotHeight}"/>
    ${renderReadings(points, weight, scales)}
  </svg><p class="note">${readingLegend} ${goalLegend}</p>`;
}
