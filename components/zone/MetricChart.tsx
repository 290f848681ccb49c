import { useMemo } from 'react';

import type { MetricStatus } from '@/lib/core/insights/metricStatus';
import { buildChartData } from '@/lib/core/insights/trendChart';
import { toDayNumber } from '@/lib/core/model/localDate';
import type { Metric } from '@/lib/core/model/units';
import { useToday } from '@/lib/core/services/today';
import { useProfile, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { TrendChart } from './TrendChart';

/** A history shorter than the range fills the chart, down to this many days. */
const MIN_DAY_COUNT = 7;

type Props = {
  metric: Metric;
  status: MetricStatus;
  dayCount: number;
  height: number;
  isDetailed?: boolean;
};

/** The user's last `dayCount` days of `metric`, with goal and phase changes marked. */
export function MetricChart({
  metric,
  status: { series, targets },
  dayCount,
  ...chartProps
}: Props) {
  const { unit, isWeightTrackingPaused } = useProfile();
  const phases = useRecords('phases');
  const lastDay = toDayNumber(useToday());
  const historyDayCount = lastDay - (series[0]?.day ?? lastDay) + 1;
  const firstDay = lastDay + 1 - Math.max(MIN_DAY_COUNT, Math.min(dayCount, historyDayCount));

  const { data, markers } = useMemo(() => {
    const visibleTargets = isWeightTrackingPaused ? [] : targets;
    const isScaledToReadings = phases.at(-1)?.phase === 'starting';
    const changes = [
      ...phases
        .slice(1)
        .map(({ date, phase }) => ({ day: toDayNumber(date), label: t(`common.phase.${phase}`) })),
      ...visibleTargets.slice(1).map(({ day }) => ({ day, label: t('track.chart.goalChange') })),
    ];
    return {
      data: buildChartData(series, visibleTargets, { firstDay, lastDay, isScaledToReadings }),
      markers: changes
        .filter(({ day }) => day > firstDay)
        .sort((first, second) => first.day - second.day),
    };
  }, [series, targets, phases, isWeightTrackingPaused, firstDay, lastDay]);

  return <TrendChart data={data} markers={markers} metric={metric} unit={unit} {...chartProps} />;
}
