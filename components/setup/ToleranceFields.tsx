import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
import { getZoneLimits, type Zone, type ZoneTarget } from '@/lib/core/insights/zone';
import { formatDisplayValue, formatMeasurement, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { useWeightValue } from './GoalFields';

export const DEFAULT_TOLERANCE = { greenPct: 2, yellowPct: 4 };
const STEP_PCT = 0.5;
const MIN_PCT = 1;
const MAX_PCT = 10;

function ZonePreview({ target, unit }: { target: ZoneTarget; unit: WeightUnit }) {
  const palette = usePalette();
  const { yellowMin, greenMin, greenMax, yellowMax } = getZoneLimits(target);
  const formatWeight = (value: number): string => formatMeasurement('weight', value, unit);
  const formatRange = (min: number, max: number): string =>
    t('onboarding.tolerance.range', {
      min: formatDisplayValue('weight', min, unit),
      max: formatWeight(max),
    });
  const bands: [Zone, string][] = [
    ['red', t('onboarding.tolerance.above', { value: formatWeight(yellowMax) })],
    ['yellow', formatRange(greenMax, yellowMax)],
    ['green', formatRange(greenMin, greenMax)],
    ['yellow', formatRange(yellowMin, greenMin)],
    ['red', t('onboarding.tolerance.below', { value: formatWeight(yellowMin) })],
  ];
  return (
    <Column style={styles.preview}>
      {bands.map(([zone, range], index) => {
        const variant = zone === 'green' ? 'heading' : 'label';
        const paddingVertical = zone === 'green' ? spacing.gutter : spacing.md;
        return (
          <Row
            key={index}
            accessible
            justify="space-between"
            wrap
            style={[styles.band, { paddingVertical, backgroundColor: palette[`${zone}Fill`] }]}
          >
            <AppText variant={variant} color={zone}>
              {t(`common.zone.${zone}`)}
            </AppText>
            <AppText variant={variant} color={zone}>
              {range}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
};

function ToleranceStepper({ label, value, min, max, onChange }: StepperProps) {
  const percentText = t('onboarding.tolerance.percent', { value });
  return (
    <Row justify="space-between" wrap>
      <AppText variant="rowTitle">{label}</AppText>
      <Stepper
        label={label}
        spokenValue={percentText}
        canDecrease={value > min}
        canIncrease={value < max}
        onStep={(direction) => onChange(value + direction * STEP_PCT)}
      >
        <AppText variant="rowTitle" align="center" style={styles.percent}>
          {percentText}
        </AppText>
      </Stepper>
    </Row>
  );
}

/** Steppers for the form's tolerances, under a live preview of the ranges around its goal weight. */
export function ToleranceFields({ unit }: { unit: WeightUnit }) {
  const { value: greenPct, onChange: setGreenPct } = useController({ name: 'greenPct' }).field;
  const { value: yellowPct, onChange: setYellowPct } = useController({ name: 'yellowPct' }).field;
  const baseline = useWeightValue('goalWeight', unit);
  return (
    <Column gap="lg">
      {baseline ? <ZonePreview target={{ baseline, greenPct, yellowPct }} unit={unit} /> : null}
      <ToleranceStepper
        label={t('onboarding.tolerance.green')}
        value={greenPct}
        min={MIN_PCT}
        max={yellowPct - STEP_PCT}
        onChange={setGreenPct}
      />
      <ToleranceStepper
        label={t('onboarding.tolerance.yellow')}
        value={yellowPct}
        min={greenPct + STEP_PCT}
        max={MAX_PCT}
        onChange={setYellowPct}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.surface, overflow: 'hidden' },
  band: { paddingHorizontal: spacing.lg },
  percent: { minWidth: 60 },
});
