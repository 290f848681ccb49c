import { useMemo } from 'react';

import { AppText, HintText } from '@/components/ui/AppText';
import { Column, Row, Surface } from '@/components/ui/layout';
import { findTrigger } from '@/lib/content/triggers';
import { calculateWeeklyInsight, type WeekSummary } from '@/lib/core/insights/weeklyInsight';
import type { LocalDate } from '@/lib/core/model/localDate';
import { formatMeasurement, isVisibleDifference, type WeightUnit } from '@/lib/core/model/units';
import { useCollections, useProfile, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';

import { formatFigure } from './formatFigure';

function describeChange({ meanIntensity, previousMeanIntensity }: WeekSummary): string | null {
  if (meanIntensity === null || previousMeanIntensity === null) return null;
  // The difference of the rounded means, so that it agrees with the figures on two cards.
  const change = Number(formatFigure(meanIntensity)) - Number(formatFigure(previousMeanIntensity));
  if (change === 0) return t('insights.weekly.change.same');
  const difference = formatFigure(Math.abs(change));
  return t(`insights.weekly.change.${change > 0 ? 'louder' : 'quieter'}`, { difference });
}

function describeWeightChange({ weightChangeKg }: WeekSummary, unit: WeightUnit): string | null {
  if (weightChangeKg === null) return null;
  if (!isVisibleDifference(weightChangeKg, unit)) return t('insights.weekly.weight.same');
  const difference = formatMeasurement('weight', Math.abs(weightChangeKg), unit);
  return t(`insights.weekly.weight.${weightChangeKg > 0 ? 'up' : 'down'}`, { difference });
}

type FigureProps = { label: string; value: string; spokenValue?: string };

function Figure({ label, value, spokenValue = value }: FigureProps) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${spokenValue}`}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </Column>
  );
}

function Summary({ summary }: { summary: WeekSummary }) {
  const { meanIntensity, greenDayCount, meanSleepHours, dominantHungerType, topTriggerId } =
    summary;
  const customTriggers = useRecords('customTriggers');
  const topTrigger = topTriggerId === null ? undefined : findTrigger(topTriggerId, customTriggers);
  const lines = [
    describeWeightChange(summary, useProfile().unit),
    describeChange(summary),
    dominantHungerType && t(`insights.weekly.hungerType.${dominantHungerType}`),
    topTrigger && t('insights.weekly.topTrigger', { label: topTrigger.label }),
    meanIntensity === null && meanSleepHours === null && t('insights.weekly.noFigures'),
  ].filter(Boolean);
  return (
    <>
      <Row gap="section" align="flex-start" wrap>
        {meanIntensity !== null && (
          <Figure
            label={t('insights.weekly.foodNoise')}
            value={meanIntensity.toFixed(1)}
            spokenValue={t('insights.weekly.intensity', { value: formatFigure(meanIntensity) })}
          />
        )}
        {greenDayCount !== null && (
          <Figure
            label={t('insights.weekly.greenDays')}
            value={t('insights.weekly.greenDayCount', { count: greenDayCount })}
          />
        )}
        {meanSleepHours !== null && (
          <Figure
            label={t('insights.weekly.sleep')}
            value={t('insights.hours', { value: formatFigure(meanSleepHours) })}
            spokenValue={t('insights.weekly.spokenHours', { value: formatFigure(meanSleepHours) })}
          />
        )}
      </Row>
      {lines.length > 0 && <AppText variant="subtitle">{lines.join('\n')}</AppText>}
    </>
  );
}

export function WeeklyInsightCard({ weekStart }: { weekStart: LocalDate }) {
  const collections = useCollections();
  const { summary, loggedDayCount } = useMemo(
    () => calculateWeeklyInsight(collections, weekStart),
    [collections, weekStart],
  );
  return (
    <Surface>
      <AppText role="heading" variant="label" color="secondaryText">
        {t('insights.weekly.weekOf', { date: formatFullDate(weekStart) })}
      </AppText>
      {summary ? (
        <Summary summary={summary} />
      ) : (
        <Column>
          <AppText variant="rowTitle">{t('insights.weekly.notEnoughData')}</AppText>
          <HintText>{t('insights.weekly.loggedDays', { count: loggedDayCount })}</HintText>
        </Column>
      )}
    </Surface>
  );
}
