import { useMemo } from 'react';

import { getMetricStatus, type MetricStatus } from '@/lib/core/insights/metricStatus';
import type { Metric } from '@/lib/core/model/units';
import { useToday } from '@/lib/core/services/today';
import { useRecords } from '@/lib/core/store/hooks';

export function useMetricStatus(metric: Metric): MetricStatus | null {
  const measurements = useRecords('measurements');
  const goals = useRecords('goals');
  const today = useToday();
  return useMemo(
    () => getMetricStatus({ measurements, goals }, metric, today),
    [measurements, goals, metric, today],
  );
}
