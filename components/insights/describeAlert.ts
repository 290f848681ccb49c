import type { ReboundAlert } from '@/lib/core/insights/alerts';
import type { Phase, Profile } from '@/lib/core/model/records';
import { formatDisplayValue, formatMeasurement, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';

/** States the weekly rate, or the total where the rate would round to zero. */
export function describeRise({ metric, trendPerWeek, weekCount }: ReboundAlert, unit: WeightUnit) {
  const isRateVisible = Number(formatDisplayValue(metric, trendPerWeek, unit)) > 0;
  const value = isRateVisible ? trendPerWeek : trendPerWeek * weekCount;
  const amount =
    metric === 'bodyFat'
      ? t('insights.alert.points', { value: formatDisplayValue(metric, value, unit) })
      : formatMeasurement(metric, value, unit);
  return t(isRateVisible ? 'insights.alert.rate' : 'insights.alert.total', { amount, weekCount });
}

export function describeContext({ metric }: ReboundAlert, profile: Profile, phase: Phase): string {
  if (metric === 'bodyFat') return t('insights.alert.context.estimate');
  if (profile.isTakingMedication) return t('insights.alert.context.onMedication');
  return t(`insights.alert.context.${phase === 'stopped' ? 'stopped' : 'general'}`);
}
