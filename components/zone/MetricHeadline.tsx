import { HintText } from '@/components/ui/AppText';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column, Row } from '@/components/ui/layout';
import type { MetricStatus } from '@/lib/core/insights/metricStatus';
import { fromDayNumber, type LocalDate } from '@/lib/core/model/localDate';
import { formatDisplayValue, getUnitSymbol, type Metric } from '@/lib/core/model/units';
import { useToday } from '@/lib/core/services/today';
import { useProfile } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatShortDate } from '@/lib/i18n/dates';

import { ZoneBadge } from './ZoneBadge';

export function describeValueSource(
  { isEstimate, latestDay }: MetricStatus,
  today: LocalDate,
): string {
  if (!isEstimate) return t('track.average');
  const date = fromDayNumber(latestDay);
  return date === today
    ? t('track.estimate')
    : t('track.estimateFromDate', { date: formatShortDate(date, today) });
}

type Props = { metric: Metric; status: MetricStatus; isZoneVisible: boolean };

/** The current value of a metric, where it comes from, and its zone. */
export function MetricHeadline({ metric, status, isZoneVisible }: Props) {
  const { unit } = useProfile();
  return (
    <Column>
      <HintText>{describeValueSource(status, useToday())}</HintText>
      <Row justify="space-between" wrap>
        <HeroFigure
          value={formatDisplayValue(metric, status.representativeValue, unit)}
          unit={getUnitSymbol(metric, unit)}
        />
        {isZoneVisible && status.zoneStatus && (
          <ZoneBadge metric={metric} status={status.zoneStatus} />
        )}
      </Row>
    </Column>
  );
}
