import { useWrite } from '@/components/forms/useWrite';
import { HintText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MetricChart } from '@/components/zone/MetricChart';
import { MetricHeadline } from '@/components/zone/MetricHeadline';
import {
  isLosingTowardGoal,
  type MetricStatus,
  type ZoneStatus,
} from '@/lib/core/insights/metricStatus';
import { fromDayNumber } from '@/lib/core/model/localDate';
import { formatMeasurement, type Metric } from '@/lib/core/model/units';
import { useToday } from '@/lib/core/services/today';
import { useCurrentPhase, useProfile, useRecordStore } from '@/lib/core/store/hooks';
import { changeGoal } from '@/lib/core/store/planChanges';
import { t } from '@/lib/i18n';

const CHART_HEIGHT = 204;
const RANGE_DAY_COUNTS = { month: 30, quarter: 91, halfYear: 182, year: 365, all: Infinity };
export type RangeName = keyof typeof RANGE_DAY_COUNTS;

const RANGE_OPTIONS = (Object.keys(RANGE_DAY_COUNTS) as RangeName[]).map((value) => ({
  value,
  label: t(`track.range.${value}`),
  spokenLabel: t(`track.spokenRange.${value}`),
}));

function WaistBaseline({ zoneStatus, latestDay }: { zoneStatus: ZoneStatus; latestDay: number }) {
  const store = useRecordStore();
  const today = useToday();
  const runWrite = useWrite();
  const value = formatMeasurement('waist', zoneStatus.target.baseline, useProfile().unit);
  const resetBaseline = () =>
    runWrite(() => changeGoal(store, today, { waistBaselineDate: fromDayNumber(latestDay) }));
  return (
    <Column gap="xs">
      <HintText>{t('track.waistBaseline', { value })}</HintText>
      {zoneStatus.direction === 'below' && (
        <TextButton label={t('track.resetBaseline')} onPress={resetBaseline} />
      )}
    </Column>
  );
}

type Props = {
  metric: Metric;
  status: MetricStatus;
  range: RangeName;
  onRangeChange(range: RangeName): void;
};

export function MetricOverview({ metric, status, range, onRangeChange }: Props) {
  const { isWeightTrackingPaused } = useProfile();
  const isLosingToGoal = isLosingTowardGoal(useCurrentPhase().phase, status.zoneStatus);
  const zoneStatus = isWeightTrackingPaused ? null : status.zoneStatus;
  return (
    <Column gap="md">
      <MetricHeadline
        metric={metric}
        status={status}
        isZoneVisible={!isWeightTrackingPaused && !isLosingToGoal}
      />
      <MetricChart
        metric={metric}
        status={status}
        dayCount={RANGE_DAY_COUNTS[range]}
        height={CHART_HEIGHT}
        isDetailed
      />
      <SegmentedControl
        label={t('track.range.label')}
        options={RANGE_OPTIONS}
        value={range}
        onChange={onRangeChange}
      />
      {metric === 'waist' && zoneStatus && (
        <WaistBaseline zoneStatus={zoneStatus} latestDay={status.latestDay} />
      )}
      {metric !== 'weight' && metric !== 'waist' && (
        <HintText>{t('track.smartScaleNote')}</HintText>
      )}
    </Column>
  );
}
