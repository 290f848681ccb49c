import type { DailyValue } from '@/lib/core/insights/series';
import { getZoneLimits } from '@/lib/core/insights/zone';
import { fromDayNumber } from '@/lib/core/model/localDate';
import { formatDisplayValue, formatMeasurement } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

import { type Markup, markup } from './markup';
import type { ReportData } from './reportData';
import { formatSignedChange, type SummaryFact, type SummaryFigure } from './reportSummary';
import { renderWeightChart } from './weightChart';

export const REPORT_SECTIONS = [
  'weightChart',
  'zoneDays',
  'otherMeasurements',
  'foodNoise',
  'checkIns',
  'activity',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];
export const WEIGHT_SECTIONS: readonly ReportSection[] = ['weightChart', 'zoneDays'];

export function renderFigures(figures: readonly SummaryFigure[]): Markup {
  const cells = figures.map(
    ({ label, value, detail }) =>
      markup`<td><p class="note">${label}</p><p class="figure">${value}</p><p class="note">${detail}</p></td>`,
  );
  return markup`<table class="figures"><tr>${cells}</tr></table>`;
}

export function renderFacts(facts: readonly SummaryFact[]): Markup {
  const rows = facts.map(
    ({ label, lines }) =>
      markup`<tr><th>${label}</th><td>${lines.map((line) => markup`<p>${line}</p>`)}</td></tr>`,
  );
  return markup`<table class="facts">${rows}</table>`;
}

function renderNote(text: string): Markup {
  return markup`<p class="note">${text}</p>`;
}

function formatShare(count: number, total: number): string {
  return `${Math.round((count / total) * 100)}%`;
}

function renderChartSection(report: ReportData): Markup {
  if (!report.weight) return renderNote(t('report.empty.weight'));
  return renderWeightChart(report, report.weight);
}

function renderZoneDays({
  zoneDays,
  dayCount,
  goal,
  phase,
  profile: { unit },
}: ReportData): Markup {
  if (!goal || zoneDays.none === dayCount) return renderNote(t('report.empty.weight'));
  const figures = (['green', 'yellow', 'red', 'none'] as const).map((zone) => ({
    label: zone === 'none' ? t('report.zones.none') : t(`common.zone.${zone}`),
    value: t('report.dayCount', { count: zoneDays[zone] }),
    detail: t('report.zones.share', { share: formatShare(zoneDays[zone], dayCount) }),
  }));
  const { greenMin, greenMax } = getZoneLimits({ ...goal, baseline: goal.weightKg });
  const definition = t('report.zones.definition', {
    greenPct: goal.greenPct,
    yellowPct: goal.yellowPct,
    min: formatDisplayValue('weight', greenMin, unit),
    max: formatMeasurement('weight', greenMax, unit),
  });
  return markup`${renderFigures(figures)}${renderNote(phase?.phase === 'starting' ? `${t('report.zones.starting')} ${definition}` : definition)}`;
}

function renderOtherMeasurements({ otherMetrics, profile: { unit } }: ReportData): Markup {
  if (otherMetrics.length === 0) return renderNote(t('report.empty.otherMeasurements'));
  const rows = otherMetrics.map(({ metric, first, latest, dayCount }) => {
    const renderValue = ({ day, value }: DailyValue) =>
      markup`<td>${formatMeasurement(metric, value, unit)} <span class="note">${t('report.onDate', { date: formatFullDate(fromDayNumber(day)) })}</span></td>`;
    const change =
      dayCount > 1
        ? formatSignedChange(metric, latest.value - first.value, unit)
        : t('report.summary.noFigure');
    return markup`<tr><th>${t(`common.metric.${metric}`)}</th>${renderValue(first)}${renderValue(latest)}<td>${change}</td><td>${dayCount}</td></tr>`;
  });
  const headings = (['first', 'latest', 'change', 'days'] as const).map(
    (column) => markup`<td class="note">${t(`report.measurements.${column}`)}</td>`,
  );
  return markup`<table class="facts"><tr><th></th>${headings}</tr>${rows}</table>`;
}

function renderFoodNoise({ foodNoise }: ReportData): Markup {
  if (!foodNoise) return renderNote(t('report.empty.foodNoise'));
  const { logCount, dayCount, meanIntensity, halves, hungerTypes, topTriggers } = foodNoise;
  const figures: SummaryFigure[] = [
    {
      label: t('report.foodNoise.intensity'),
      value: meanIntensity.toFixed(1),
      detail: t('report.foodNoise.scale'),
    },
    {
      label: t('report.foodNoise.halves'),
      value: halves
        ? `${halves.firstHalf.toFixed(1)} → ${halves.secondHalf.toFixed(1)}`
        : t('report.summary.noFigure'),
      detail: halves ? t('report.foodNoise.scale') : t('report.summary.tooFew'),
    },
    {
      label: t('report.foodNoise.logs'),
      value: logCount.toLocaleString('en-US'),
      detail: t('report.onDays', { count: dayCount }),
    },
  ];
  const typeShares = hungerTypes.map(
    (entry) =>
      `${t(`common.hungerType.${entry.hungerType}`)} ${formatShare(entry.logCount, logCount)}`,
  );
  const triggerLines = topTriggers.map(({ label, logCount: count }) =>
    t('report.foodNoise.trigger', { label, count }),
  );
  const facts = [
    { label: t('report.foodNoise.hungerTypes'), lines: [typeShares.join(', ')] },
    { label: t('report.foodNoise.triggers'), lines: triggerLines },
  ].filter(({ lines }) => lines.length > 0);
  return markup`${renderNote(t('report.foodNoise.definition'))}${renderFigures(figures)}${renderFacts(facts)}`;
}

function renderCheckIns({ checkIns }: ReportData): Markup {
  if (!checkIns) return renderNote(t('report.empty.checkIns'));
  const figures = checkIns.means.map(({ field, mean }) => ({
    label: t(`report.checkIns.${field}`),
    value: mean.toFixed(1),
    detail: t(`report.checkIns.scale.${field}`),
  }));
  const basis = t('report.checkIns.basis', { count: checkIns.dayCount });
  return markup`${renderNote(basis)}${renderFigures(figures)}`;
}

function renderActivity({ activity }: ReportData): Markup {
  if (!activity) return renderNote(t('report.empty.activity'));
  const fields = ['weeklyMinutes', 'totalMinutes', 'walkCount', 'workoutCount'] as const;
  return renderFigures(
    fields.map((field) => ({
      label: t(`report.activity.${field}`),
      value: Math.round(activity[field]).toLocaleString('en-US'),
      detail: '',
    })),
  );
}

const SECTION_RENDERERS: Record<ReportSection, (report: ReportData) => Markup> = {
  weightChart: renderChartSection,
  zoneDays: renderZoneDays,
  otherMeasurements: renderOtherMeasurements,
  foodNoise: renderFoodNoise,
  checkIns: renderCheckIns,
  activity: renderActivity,
};

export function renderSection(section: ReportSection, report: ReportData): Markup {
  return markup`<section><h2>${t(`report.sections.${section}`)}</h2>${SECTION_RENDERERS[section](report)}</section>`;
}
