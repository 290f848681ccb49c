import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { BareInput } from '@/components/ui/LabeledInput';
import { Row } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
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
  const { ref, value: text, onChange } = field;
  const label = t(`common.metric.${metric}`);
  const value = parseDecimal(text);
  const [step, fractionDigits] = metric === 'visceralFat' ? [1, 0] : [0.1, 1];
  const colors = {
    backgroundColor: palette.inputFill,
    borderColor: fieldState.error ? palette.red : palette.inputFill,
  };
  return (
    <Field hint={hint} error={fieldState.error?.message}>
      <Stepper
        label={label}
        spokenValue={text}
        canDecrease={value !== null && value > step}
        canIncrease={value !== null}
        onStep={(direction) => onChange(((value ?? 0) + direction * step).toFixed(fractionDigits))}
      >
        <Row fill style={[styles.frame, colors]}>
          <BareInput
            ref={ref}
            aria-label={label}
            value={text}
            onChangeText={onChange}
            keyboardType="decimal-pad"
            autoFocus={text === ''}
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
