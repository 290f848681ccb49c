import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ZoneArtwork } from '@/components/artwork/ZoneArtwork';
import { AppButton, IconButton, TextButton, trailingIconStyle } from '@/components/ui/buttons';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { MonthList } from '@/components/ui/MonthList';
import { TabPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { useMetricStatus } from '@/components/zone/useMetricStatus';
import { getMetricSeries } from '@/lib/core/insights/series';
import { getZoneValue } from '@/lib/core/insights/zone';
import { toDayNumber } from '@/lib/core/model/localDate';
import type { Measurement } from '@/lib/core/model/records';
import {
  formatDisplayValue,
  formatMeasurement,
  type Metric,
  METRICS,
} from '@/lib/core/model/units';
import { useToday } from '@/lib/core/services/today';
import { useProfile, useRecords } from '@/lib/core/store/hooks';
import { t } from '@/lib/i18n';
import { formatRelativeDate } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

import { MetricOverview, type RangeName } from './MetricOverview';

function openEntrySheet(params: { metric: Metric } | { id: string }): void {
  router.navigate({ pathname: '/weigh-in', params });
}

function MeasurementRow({ entry: { id, date, metric, value } }: { entry: Measurement }) {
  const { unit } = useProfile();
  const zoneValue = getZoneValue(
    getMetricSeries(useRecords('measurements'), metric),
    toDayNumber(date),
  );
  const average = zoneValue?.isEstimate === false ? zoneValue.representativeValue : null;
  return (
    <ListRow
      title={formatRelativeDate(date, useToday())}
      subtitle={
        average === null
          ? undefined
          : t('track.rowAverage', { value: formatDisplayValue(metric, average, unit) })
      }
      value={formatMeasurement(metric, value, unit)}
      onPress={() => openEntrySheet({ id })}
    />
  );
}

function FirstEntryPrompt({ metric }: { metric: Metric }) {
  const hasZones = metric === 'weight' || metric === 'waist';
  return (
    <EmptyState
      artwork={hasZones ? <ZoneArtwork /> : undefined}
      icon={hasZones ? undefined : 'body-outline'}
      title={t(`track.empty.title.${metric}`)}
      message={t(`track.empty.message.${metric}`)}
    >
      <AppButton label={t('track.empty.add')} onPress={() => openEntrySheet({ metric })} />
      <TextButton
        label={t('track.empty.import')}
        align="center"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}

export function TrackScreen() {
  const [metric, setMetric] = useState<Metric>('weight');
  const [range, setRange] = useState<RangeName>('quarter');
  const measurements = useRecords('measurements');
  const entries = useMemo(
    () => measurements.filter((entry) => entry.metric === metric),
    [measurements, metric],
  );
  const status = useMetricStatus(metric);

  const actions = (
    <Row gap="none" style={trailingIconStyle}>
      <IconButton
        label={t('track.photos')}
        icon="images-outline"
        onPress={() => router.navigate('/photos')}
      />
      <IconButton
        label={t('track.addEntry')}
        icon="add-circle"
        size={30}
        onPress={() => openEntrySheet({ metric })}
      />
    </Row>
  );

  return (
    <TabPage title={t('common.tabs.track')} trailing={actions} isScrollable={false}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.metricScroller}>
        <Row role="radiogroup" aria-label={t('track.metricPicker')} style={styles.metrics}>
          {METRICS.map((option) => (
            <ChoiceChip
              key={option}
              role="radio"
              label={t(`common.metric.${option}`)}
              isSelected={option === metric}
              onPress={() => setMetric(option)}
            />
          ))}
        </Row>
      </ScrollView>
      <MonthList
        // Each metric opens at its chart, not at the scroll offset of the previous one.
        key={metric}
        records={entries}
        renderRecord={(entry) => <MeasurementRow entry={entry} />}
        header={
          status ? (
            <MetricOverview
              metric={metric}
              status={status}
              range={range}
              onRangeChange={setRange}
            />
          ) : undefined
        }
        emptyState={<FirstEntryPrompt metric={metric} />}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  metricScroller: { flexGrow: 0, flexShrink: 0 },
  metrics: { paddingHorizontal: spacing.gutter },
});
