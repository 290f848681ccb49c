import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText, HintText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import type { ChartData, ChartPoint } from '@/lib/core/insights/trendChart';
import { fromDayNumber } from '@/lib/core/model/localDate';
import {
  formatDisplayValue,
  formatMeasurement,
  type Metric,
  type WeightUnit,
} from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { formatFullDate } from '@/lib/i18n/dates';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { DateAxis, ValueAxis } from './ChartAxes';
import { type ChartMarker, ChartPlot } from './ChartPlot';
import { createChartScale } from './chartScale';

const NO_MARKERS: ChartMarker[] = [];
const DOT_SIZE = 14;
const DRAG_THRESHOLD = 6;

function summarizeChart({ points }: ChartData, metric: Metric, unit: WeightUnit): string {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return t('track.chart.noReadings');
  return t('track.chart.summary', {
    metric: t(`common.metric.${metric}`),
    firstValue: formatMeasurement(metric, first.zoneValue, unit),
    firstDate: formatFullDate(fromDayNumber(first.day)),
    lastValue: formatMeasurement(metric, last.zoneValue, unit),
    lastDate: formatFullDate(fromDayNumber(last.day)),
  });
}

function describePoint({ day, reading, zoneValue }: ChartPoint, metric: Metric, unit: WeightUnit) {
  const date = formatFullDate(fromDayNumber(day));
  const value = formatMeasurement(metric, reading ?? zoneValue, unit);
  if (reading === zoneValue) return t('track.readout', { date, value });
  return t('track.readoutWithAverage', {
    date,
    value,
    average: formatDisplayValue(metric, zoneValue, unit),
  });
}

type Props = {
  data: ChartData;
  metric: Metric;
  unit: WeightUnit;
  height: number;
  markers?: readonly ChartMarker[];
  /** Adds the axes and the touch read-out. */
  isDetailed?: boolean;
};

export function TrendChart({
  data,
  metric,
  unit,
  height,
  markers = NO_MARKERS,
  isDetailed = false,
}: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [touchedDay, setTouchedDay] = useState<number | null>(null);
  const scale = useMemo(() => createChartScale(data, width, height), [data, width, height]);
  const touchedPoint = data.points.find(({ day }) => day === touchedDay);
  const dotPoint = touchedPoint ?? data.points.at(-1);

  const findNearestDay = (x: number): number | null => {
    const days = data.points.filter(({ reading }) => reading !== null).map(({ day }) => day);
    const getDistance = (day: number): number => Math.abs(scale.toX(day) - x);
    return days.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(isDetailed)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setTouchedDay(findNearestDay(x)))
      .onEnd(() => setTouchedDay(null)),
    Gesture.Tap()
      .enabled(isDetailed)
      .runOnJS(true)
      .onEnd(({ x }) => setTouchedDay(findNearestDay(x) === touchedDay ? null : findNearestDay(x))),
  );

  return (
    <View>
      <Row gap="none" align="stretch">
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={summarizeChart(data, metric, unit)}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={[styles.plot, { height }]}
          >
            {width > 0 && <ChartPlot data={data} scale={scale} markers={markers} />}
            {touchedPoint && (
              <View
                style={[
                  styles.cursor,
                  { left: scale.toX(touchedPoint.day), backgroundColor: palette.action },
                ]}
              />
            )}
            {dotPoint && width > 0 && (
              <View
                style={[
                  styles.dot,
                  { left: scale.toX(dotPoint.day), top: scale.toY(dotPoint.zoneValue) },
                  { backgroundColor: palette.action, borderColor: palette.canvas },
                ]}
              />
            )}
            {!dotPoint && (
              <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
                <HintText color="text">{t('track.chart.noReadings')}</HintText>
              </Column>
            )}
            {touchedPoint && (
              <View style={[styles.readout, { backgroundColor: palette.text }]}>
                <AppText variant="caption" color="canvas" maxFontSizeMultiplier={1.3}>
                  {describePoint(touchedPoint, metric, unit)}
                </AppText>
              </View>
            )}
          </View>
        </GestureDetector>
        {isDetailed && <ValueAxis data={data} scale={scale} metric={metric} unit={unit} />}
      </Row>
      {isDetailed && <DateAxis data={data} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, borderRadius: radii.surface, overflow: 'hidden' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: sizes.border },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  readout: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
