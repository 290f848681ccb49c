import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/layout';
import { type ChartData, listAxisTicks } from '@/lib/core/insights/trendChart';
import { fromDayNumber, toStartOfDay } from '@/lib/core/model/localDate';
import {
  type Metric,
  toDisplayValue,
  toMetricValue,
  type WeightUnit,
} from '@/lib/core/model/units';
import { spacing, textVariants } from '@/lib/theme/tokens';

import type { ChartScale } from './chartScale';

const VALUE_AXIS_WIDTH = 38;
const MAX_DAYS_WITHOUT_YEAR = 300;

function AxisLabel({ text, top }: { text: string; top?: number }) {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.15}
      style={top !== undefined && [styles.valueLabel, { top }]}
    >
      {text}
    </AppText>
  );
}

type ValueAxisProps = { data: ChartData; scale: ChartScale; metric: Metric; unit: WeightUnit };

export function ValueAxis({ data, scale, metric, unit }: ValueAxisProps) {
  const ticks = listAxisTicks(
    toDisplayValue(metric, data.minValue, unit),
    toDisplayValue(metric, data.maxValue, unit),
  );
  return (
    <View aria-hidden style={styles.valueAxis}>
      {ticks.map((tick) => (
        <AxisLabel
          key={tick}
          text={String(tick)}
          top={scale.toY(toMetricValue(metric, tick, unit)) - textVariants.caption.lineHeight / 2}
        />
      ))}
    </View>
  );
}

/** Labels the first, middle and last day. */
export function DateAxis({ data: { firstDay, lastDay } }: { data: ChartData }) {
  const pattern = lastDay - firstDay > MAX_DAYS_WITHOUT_YEAR ? 'MMM yyyy' : 'd MMM';
  return (
    <Row aria-hidden justify="space-between" style={styles.dateAxis}>
      {[firstDay, Math.round((firstDay + lastDay) / 2), lastDay].map((day) => (
        <AxisLabel key={day} text={format(toStartOfDay(fromDayNumber(day)), pattern)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  valueAxis: { width: VALUE_AXIS_WIDTH },
  valueLabel: { position: 'absolute', right: 0 },
  dateAxis: { marginRight: VALUE_AXIS_WIDTH, marginTop: spacing.xs },
});
