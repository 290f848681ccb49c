import { StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import type { HeatCell } from '@/lib/core/insights/cravings';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { motion, spacing } from '@/lib/theme/tokens';

import { BLOCKS, SHORT_WEEKDAYS, WEEKDAYS } from './gridLabels';
import { getHeatStyle } from './heatScale';

const STAGGER_MS = 18;
/** Eight columns cannot grow with Dynamic Type; VoiceOver reads each row instead. */
const MAX_FONT_SCALE = 1.25;
const LEGEND_INTENSITIES = [0, 3, 6, 7, 10];
const MASKED_INTENSITY = 3;

function GridLabel({ text, align }: { text?: string; align?: 'center' }) {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      align={align}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

function useHeatFill(intensity: number | null): string {
  const palette = usePalette();
  if (intensity === null) return palette.inputFill;
  const alpha = Math.round(getHeatStyle(intensity).opacity * 255);
  return palette.action + alpha.toString(16).padStart(2, '0');
}

type CellProps = HeatCell & { delayMs: number; isMasked: boolean };

function Cell({ meanIntensity, delayMs, isMasked }: CellProps) {
  const intensity = meanIntensity === null ? null : Math.round(meanIntensity);
  const backgroundColor = useHeatFill(
    isMasked && intensity !== null ? MASKED_INTENSITY : intensity,
  );
  return (
    <Animated.View
      entering={FadeIn.duration(motion.standardMs).delay(delayMs).easing(Easing.out(Easing.cubic))}
      style={[styles.cell, { backgroundColor }]}
    >
      {intensity !== null && !isMasked && (
        <AppText
          variant="label"
          color={getHeatStyle(intensity).textColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {intensity}
        </AppText>
      )}
    </Animated.View>
  );
}

function Swatch({ intensity }: { intensity: number | null }) {
  return <View style={[styles.swatch, { backgroundColor: useHeatFill(intensity) }]} />;
}

function Legend() {
  return (
    <Row justify="space-between" style={styles.legend} aria-hidden>
      <Row gap="xs">
        <Swatch intensity={null} />
        <GridLabel text={t('insights.cravings.legend.empty')} />
      </Row>
      <Row gap="xs">
        <GridLabel text={t('insights.cravings.legend.quiet')} />
        {LEGEND_INTENSITIES.map((intensity) => (
          <Swatch key={intensity} intensity={intensity} />
        ))}
        <GridLabel text={t('insights.cravings.legend.loud')} />
      </Row>
    </Row>
  );
}

function describeRow(cells: HeatCell[], weekdayIndex: number): string {
  const phrases = cells.flatMap(({ meanIntensity }, blockIndex) =>
    meanIntensity === null
      ? []
      : t('insights.cravings.spokenCell', {
          value: Math.round(meanIntensity),
          time: BLOCKS[blockIndex]?.time ?? '',
        }),
  );
  return t('insights.cravings.spokenRow', {
    weekday: WEEKDAYS[weekdayIndex] ?? '',
    cells: phrases.join(', ') || t('insights.cravings.spokenEmptyRow'),
  });
}

/** `isMasked` shows which cells have logs and hides their intensity, from VoiceOver too. */
export function HeatGrid({ grid, isMasked = false }: { grid: HeatCell[][]; isMasked?: boolean }) {
  return (
    <Column gap="xs" aria-hidden={isMasked}>
      <Row gap="xs" aria-hidden>
        <View style={styles.weekday} />
        {BLOCKS.map(({ label }) => (
          <Column key={label} fill>
            <GridLabel text={label} align="center" />
          </Column>
        ))}
      </Row>
      {grid.map((cells, weekdayIndex) => (
        <Row
          key={weekdayIndex}
          gap="xs"
          {...(!isMasked && {
            accessible: true,
            role: 'img',
            'aria-label': describeRow(cells, weekdayIndex),
          })}
        >
          <View style={styles.weekday}>
            <GridLabel text={SHORT_WEEKDAYS[weekdayIndex]} />
          </View>
          {cells.map((cell, blockIndex) => (
            <Cell
              key={blockIndex}
              {...cell}
              isMasked={isMasked}
              delayMs={(weekdayIndex + blockIndex) * STAGGER_MS}
            />
          ))}
        </Row>
      ))}
      {!isMasked && <Legend />}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { width: 36 },
  cell: {
    flex: 1,
    height: 34,
    borderRadius: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: { paddingTop: spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
});
