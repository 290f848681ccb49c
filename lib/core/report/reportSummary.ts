import type { AlertEpisode } from '@/lib/core/insights/alerts';
import { countDaysBetween } from '@/lib/core/model/localDate';
import type { Profile } from '@/lib/core/model/records';
import {
  appendUnitSymbol,
  formatMeasurement,
  type Metric,
  toDisplayValue,
  type WeightUnit,
} from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

import type { DateRange, ReportData } from './reportData';

export type SummaryFigure = { label: string; value: string; detail: string };
export type SummaryFact = { label: string; lines: string[] };

const RATE_FRACTION_DIGITS = 2;
/** More lines would push the first page's disclaimer onto a page of its own. */
const MAX_ALERT_COUNT = 4;

/** Formats a difference with its sign: '+0.4 kg', '−1.2 lb'. One that rounds to zero has none. */
export function formatSignedChange(
  metric: Metric,
  metricChange: number,
  unit: WeightUnit,
  fractionDigits = 1,
): string {
  const magnitude = Math.abs(toDisplayValue(metric, metricChange, unit)).toFixed(fractionDigits);
  const sign = metricChange < 0 ? '−' : '+';
  return appendUnitSymbol(Number(magnitude) === 0 ? magnitude : sign + magnitude, metric, unit);
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatFullDate(startDate);
  return t('report.dateRange', { start: formatFullDate(startDate), end: formatFullDate(endDate) });
}

/** Returns the latest weight, the change and the rate; empty when the range has no weight. */
export function listSummaryFigures({ weight, profile: { unit } }: ReportData): SummaryFigure[] {
  if (!weight) return [];
  const { latestKg, isEstimate, changeKg, weeklySlopeKg } = weight;
  const missing = { value: t('report.summary.noFigure'), detail: t('report.summary.tooFew') };
  const change = changeKg !== null && {
    value: formatSignedChange('weight', changeKg, unit),
    detail: t('report.summary.since', { date: formatFullDate(weight.firstDate) }),
  };
  const rate = weeklySlopeKg !== null && {
    value: formatSignedChange('weight', weeklySlopeKg, unit, RATE_FRACTION_DIGITS),
    detail: t('report.summary.perWeek'),
  };
  return [
    {
      label: t('report.summary.latestWeight'),
      value: formatMeasurement('weight', latestKg, unit),
      detail: isEstimate
        ? t('report.summary.estimate', { date: formatFullDate(weight.latestDate) })
        : t('report.summary.average'),
    },
    { label: t('report.summary.change'), ...(change || missing) },
    { label: t('report.summary.rate'), ...(rate || missing) },
  ];
}

function describeMedication(profile: Profile): string {
  const { medication, isTakingMedication, treatmentStartDate, treatmentEndDate } = profile;
  if (!medication) return t('report.summary.notRecorded');
  if (medication === 'none') return t('common.medication.none');
  const status = isTakingMedication ? t('report.summary.taking') : t('report.summary.notTaking');
  return [
    t(`common.medication.${medication}`),
    treatmentStartDate && t('report.summary.started', { date: formatFullDate(treatmentStartDate) }),
    treatmentEndDate && t('report.summary.ended', { date: formatFullDate(treatmentEndDate) }),
    isTakingMedication !== null && !treatmentEndDate && status,
  ]
    .filter(Boolean)
    .join(', ');
}

function describePhase({ phase, previousPhase, phaseChanges }: ReportData): string {
  if (!phase) return t('report.summary.notRecorded');
  const texts = { value: t(`common.phase.${phase.phase}`), date: formatFullDate(phase.date) };
  if (!previousPhase || phaseChanges.length === 0) return t('report.summary.valueFrom', texts);
  const previous = t(`common.phase.${previousPhase.phase}`).toLowerCase();
  return t('report.summary.changedValue', { ...texts, previous });
}

function describeStartingWeight({ profile: { startingWeightKg, unit }, weight }: ReportData) {
  if (startingWeightKg === null) return t('report.summary.notRecorded');
  const value = formatMeasurement('weight', startingWeightKg, unit);
  if (!weight) return value;
  const changeKg = weight.latestKg - startingWeightKg;
  return t(changeKg > 0 ? 'report.summary.aboveStart' : 'report.summary.belowStart', {
    value,
    change: formatMeasurement('weight', Math.abs(changeKg), unit),
    percent: ((Math.abs(changeKg) / startingWeightKg) * 100).toFixed(1),
  });
}

function describeGoal({ goal, firstGoal, profile: { unit } }: ReportData): string {
  if (!goal) return t('report.summary.notRecorded');
  const value = formatMeasurement('weight', goal.weightKg, unit);
  if (!firstGoal || firstGoal.weightKg === goal.weightKg) return value;
  const previous = formatMeasurement('weight', firstGoal.weightKg, unit);
  return t('report.summary.changedValue', { value, date: formatFullDate(goal.date), previous });
}

function describeEpisode(episode: AlertEpisode, unit: WeightUnit): string {
  const { metric, trendPerWeek, weekCount, confirmedDate, resolvedDate } = episode;
  return t('report.summary.episode', {
    count: weekCount,
    metric: t(`common.metric.${metric}`),
    rate: formatSignedChange(metric, trendPerWeek, unit, RATE_FRACTION_DIGITS),
    date: formatFullDate(confirmedDate),
    outcome: resolvedDate
      ? t('report.summary.resolved', { date: formatFullDate(resolvedDate) })
      : t('report.summary.unresolved'),
  });
}

/** Lists the open episodes first, then the most recent. */
function describeEpisodes(episodes: readonly AlertEpisode[], unit: WeightUnit): string[] {
  const lines = [...episodes]
    .sort(
      (first, second) =>
        Number(Boolean(first.resolvedDate)) - Number(Boolean(second.resolvedDate)) ||
        countDaysBetween(first.confirmedDate, second.confirmedDate),
    )
    .slice(0, MAX_ALERT_COUNT)
    .map((episode) => describeEpisode(episode, unit));
  const count = episodes.length - lines.length;
  return count > 0 ? [...lines, t('report.summary.moreEpisodes', { count })] : lines;
}

function describeAlerts({ alertEpisodes, profile, weight }: ReportData): string[] {
  if (!alertEpisodes) return [t('report.summary.alertsPaused')];
  if (alertEpisodes.length > 0) return describeEpisodes(alertEpisodes, profile.unit);
  const hasTrend = weight !== null && weight.weeklySlopeKg !== null;
  return [t(hasTrend ? 'report.summary.noAlerts' : 'report.summary.noAlertData')];
}

/** The screen and the PDF both show these lines. */
export function listSummaryFacts(report: ReportData): SummaryFact[] {
  return [
    { label: t('report.summary.phase'), lines: [describePhase(report)] },
    { label: t('report.summary.medication'), lines: [describeMedication(report.profile)] },
    { label: t('report.summary.startingWeight'), lines: [describeStartingWeight(report)] },
    { label: t('report.summary.goal'), lines: [describeGoal(report)] },
    { label: t('report.summary.alerts'), lines: describeAlerts(report) },
  ];
}
