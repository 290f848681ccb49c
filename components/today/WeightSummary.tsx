import { router } from 'expo-router';

import { ZoneArtwork } from '@/components/artwork/ZoneArtwork';
import { HintText } from '@/components/ui/AppText';
import { AppButton, TextButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { MetricChart } from '@/components/zone/MetricChart';
import { describeValueSource, MetricHeadline } from '@/components/zone/MetricHeadline';
import { useMetricStatus } from '@/components/zone/useMetricStatus';
import { findLeadingAlert, listAlerts } from '@/lib/core/insights/alerts';
import {
  findPhaseStartValue,
  isLosingTowardGoal,
  type MetricStatus,
  type ZoneStatus,
} from '@/lib/core/insights/metricStatus';
import { getZoneLimits } from '@/lib/core/insights/zone';
import { toDayNumber } from '@/lib/core/model/localDate';
import {
  formatDisplayValue,
  formatMeasurement,
  isVisibleDifference,
  type WeightUnit,
} from '@/lib/core/model/units';
import { useToday } from '@/lib/core/services/today';
import {
  useCollections,
  useCurrentGoal,
  useCurrentPhase,
  useProfile,
} from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { GoalQuestion } from './GoalQuestion';
import { HoldOffer } from './HoldOffer';

const CHART_DAY_COUNT = 30;
const CHART_HEIGHT = 132;
const MIN_OUTDATED_WEEKS = 2;

type SummaryProps = { status: MetricStatus; zoneStatus: ZoneStatus };

function describeGoalDistance(differenceKg: number, unit: WeightUnit): string {
  if (!isVisibleDifference(differenceKg, unit)) return t('today.atGoal');
  const difference = formatMeasurement('weight', Math.abs(differenceKg), unit);
  return t(differenceKg > 0 ? 'today.aboveGoal' : 'today.belowGoal', { difference });
}

function describeZone({ direction, greenDayCount }: ZoneStatus): string {
  if (direction === 'approaching' || direction === 'below')
    return t(`track.directionNote.${direction}`);
  return greenDayCount > 1 ? t('today.greenDays', { count: greenDayCount }) : '';
}

function ZoneHeadline({ status, zoneStatus }: SummaryProps) {
  const differenceKg = status.representativeValue - zoneStatus.target.baseline;
  const sentences = [
    describeGoalDistance(differenceKg, useProfile().unit),
    describeZone(zoneStatus),
  ];
  return (
    <Column>
      <MetricHeadline metric="weight" status={status} isZoneVisible />
      <HintText>{sentences.filter(Boolean).join(' ')}</HintText>
    </Column>
  );
}

/** For the starting phase: the change so far leads, and the zone is secondary. */
function ProgressHeadline({ status, zoneStatus }: SummaryProps) {
  const { unit, startingWeightKg } = useProfile();
  const weightKg = status.representativeValue;
  const phaseStartKg = findPhaseStartValue(status.series, useCurrentPhase().date);
  const changeKg = weightKg - (startingWeightKg ?? phaseStartKg ?? weightKg);
  const sign = changeKg < 0 ? '−' : '+';
  const detail = t('today.startingDetail', {
    source: describeValueSource(status, useToday()),
    value: formatMeasurement('weight', weightKg, unit),
    goalDistance: describeGoalDistance(weightKg - zoneStatus.target.baseline, unit),
  });
  return (
    <Column>
      <HintText>{t('today.sinceStart')}</HintText>
      <HeroFigure
        value={
          (isVisibleDifference(changeKg, unit) ? sign : '') +
          formatDisplayValue('weight', Math.abs(changeKg), unit)
        }
        unit={unit}
      />
      <HintText>{`${detail} ${describeZone(zoneStatus)}`.trim()}</HintText>
    </Column>
  );
}

/** A weight below the range is never praised, so the loss is not shown then. */
function LossSinceStart({ status, zoneStatus }: SummaryProps) {
  const { unit, startingWeightKg } = useProfile();
  const lossKg = (startingWeightKg ?? 0) - status.representativeValue;
  if (lossKg < 0 || !isVisibleDifference(lossKg, unit) || zoneStatus.direction === 'below')
    return null;
  return (
    <HintText>
      {t('today.belowStart', { difference: formatMeasurement('weight', lossKg, unit) })}
    </HintText>
  );
}

function OutdatedWeightNote({ latestDay }: { latestDay: number }) {
  const weekCount = Math.floor((toDayNumber(useToday()) - latestDay) / 7);
  if (weekCount < MIN_OUTDATED_WEEKS) return null;
  return <HintText color="text">{t('today.outdated', { weekCount })}</HintText>;
}

function FirstWeightPrompt() {
  const { unit } = useProfile();
  const goal = useCurrentGoal();
  const { greenMin, greenMax } = getZoneLimits({ ...goal, baseline: goal.weightKg });
  const range = {
    min: formatDisplayValue('weight', greenMin, unit),
    max: formatMeasurement('weight', greenMax, unit),
  };
  return (
    <EmptyState
      artwork={<ZoneArtwork />}
      title={t('today.empty.title')}
      message={t('today.empty.message', range)}
    >
      <AppButton
        label={t('today.empty.action')}
        variant="tonal"
        onPress={() => router.navigate('/weigh-in')}
      />
    </EmptyState>
  );
}

export function WeightSummary() {
  const status = useMetricStatus('weight');
  const { phase } = useCurrentPhase();
  const alerts = listAlerts(useCollections(), useToday());
  const hasPlanLinkInAlert = findLeadingAlert(alerts) !== undefined;
  if (!status?.zoneStatus) return <FirstWeightPrompt />;
  const { zoneStatus } = status;
  const isLosingToGoal = isLosingTowardGoal(phase, zoneStatus);
  const Headline = isLosingToGoal ? ProgressHeadline : ZoneHeadline;
  return (
    <Column gap="md">
      <GoalQuestion weightKg={status.representativeValue} />
      <Headline status={status} zoneStatus={zoneStatus} />
      <OutdatedWeightNote latestDay={status.latestDay} />
      <Touchable accessibilityHint={t('today.openTrack')} onPress={() => router.navigate('/track')}>
        <MetricChart
          metric="weight"
          status={status}
          dayCount={CHART_DAY_COUNT}
          height={CHART_HEIGHT}
        />
      </Touchable>
      {!isLosingToGoal && <LossSinceStart status={status} zoneStatus={zoneStatus} />}
      {zoneStatus.zone !== 'green' && !isLosingToGoal && !hasPlanLinkInAlert && (
        <TextButton label={t('today.seePlan')} onPress={() => router.navigate('/plan')} />
      )}
      {zoneStatus.isLevelAboveRange && <HoldOffer weightKg={status.representativeValue} />}
    </Column>
  );
}
