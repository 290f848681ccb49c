import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { BareInput } from '@/components/ui/LabeledInput';
import { Stepper } from '@/components/ui/Stepper';
import { Row } from '@/components/ui/layout';
import { parseDecimal } from '@/lib/core/model/decimal';
import { getUnitSymbol, type Metric, type WeightUnit } from '@/lib/core/model/units';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing, textVariants } from '@/lib/theme/tokens';

type Props = { metric: Metric; unit: WeightUnit; hint?: string };

/** The sheet's main value: typed, or nudged with the minus and plus buttons. */
export function HeroMeasurementInput({ metric, unit, hint }: Props) {
  const palette = usePalette();
  const { field, fieldState } = useController({ name: metric });
  const label = t(`common.metric.${metric}`);
  const value = parseDecimal(field.value);
  const [step, fractionDigits] = metric === 'visceralFat' ? [1, 0] : [0.1, 1];
  const colors = {
    backgroundColor: palette.inputFill,
    borderColor: fieldState.error ? palette.red : palette.inputFill,
  };
  return (
    <Field hint={hint} error={fieldState.error?.message}>
      <Stepper
        label={label}
        canDecrease={value !== null && value > step}
        canIncrease={value !== null}
        onStep={(direction) =>
          field.onChange(((value ?? 0) + direction * step).toFixed(fractionDigits))
        }
      >
        <Row fill style={[styles.frame, colors]}>
          <BareInput
            aria-label={label}
            value={field.value}
            onChangeText={field.onChange}
            keyboardType="decimal-pad"
            autoFocus={field.value === ''}
            selectTextOnFocus
            maxFontSizeMultiplier={1.1}
            style={styles.input}
          />
          <AppText variant="label" color="secondaryText" style={styles.unit}>
            {getUnitSymbol(metric, unit)}
          </AppText>
        </Row>
      </Stepper>
    </Field>
  );
}

const { fontFamily, fontSize, letterSpacing } = textVariants.hero;

const styles = StyleSheet.create({
  frame: { borderRadius: radii.surface, borderWidth: sizes.border, marginHorizontal: spacing.xs },
  input: { flex: 1, height: 88, textAlign: 'center', fontFamily, fontSize, letterSpacing },
  unit: { position: 'absolute', right: spacing.md, bottom: spacing.gutter, pointerEvents: 'none' },
});
