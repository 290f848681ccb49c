import { formatDistanceStrict } from 'date-fns';

import { AppText } from '@/components/ui/AppText';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Row } from '@/components/ui/layout';
import { countDaysBetween, type LocalDate, toStartOfDay } from '@/lib/core/model/localDate';
import { formatDisplayValue, getUnitSymbol, type WeightUnit } from '@/lib/core/model/units';
import { useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';

import { useNearestWeight } from './photoHooks';

/** A shorter interval is stated in days. */
const MIN_MONTH_INTERVAL_DAYS = 60;

/** Subtracts the rounded values, so that the result agrees with the two weights on screen. */
function formatChange(beforeKg: number, afterKg: number, unit: WeightUnit): string {
  const roundWeight = (weightKg: number) => Number(formatDisplayValue('weight', weightKg, unit));
  const change = roundWeight(afterKg) - roundWeight(beforeKg);
  if (change === 0) return change.toFixed(1);
  return `${change > 0 ? '+' : '−'}${Math.abs(change).toFixed(1)}`;
}

function describeInterval(beforeDate: LocalDate, afterDate: LocalDate): string {
  if (beforeDate === afterDate) return t('photos.compare.sameDay');
  const dayCount = Math.abs(countDaysBetween(beforeDate, afterDate));
  const duration = formatDistanceStrict(toStartOfDay(beforeDate), toStartOfDay(afterDate), {
    unit: dayCount < MIN_MONTH_INTERVAL_DAYS ? 'day' : 'month',
  });
  return t('photos.compare.apart', { duration });
}

type Props = { beforeDate: LocalDate; afterDate: LocalDate };

export function ComparisonSummary({ beforeDate, afterDate }: Props) {
  const { unit } = useProfile();
  const beforeWeight = useNearestWeight(beforeDate);
  const afterWeight = useNearestWeight(afterDate);
  // One reading can be the nearest to both photos, which says nothing about a change.
  const hasChange = beforeWeight && afterWeight && beforeWeight.date !== afterWeight.date;
  return (
    <Row justify="space-between" align="baseline" wrap>
      {hasChange && (
        <HeroFigure
          value={formatChange(beforeWeight.value, afterWeight.value, unit)}
          unit={t('photos.compare.changeUnit', { unit: getUnitSymbol('weight', unit) })}
        />
      )}
      <AppText variant={hasChange ? 'body' : 'heading'}>
        {describeInterval(beforeDate, afterDate)}
      </AppText>
    </Row>
  );
}
