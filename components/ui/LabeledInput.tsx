import { type ComponentType, createContext, createElement, type Ref, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing, textVariants } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Row } from './layout';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet provides its own input component, which tells it about the keyboard. */
export const InputComponentContext = createContext<ComponentType<TextInputProps>>(TextInput);

/** A themed text input without a frame. */
export function BareInput({ style, ...props }: InputProps) {
  const palette = usePalette();
  return createElement(use(InputComponentContext), {
    placeholderTextColor: palette.secondaryText,
    selectionColor: palette.action,
    maxFontSizeMultiplier: 2,
    // On a number pad, iOS shows this key in a toolbar above the keyboard.
    returnKeyType: props.multiline ? 'default' : 'done',
    ...props,
    style: [styles.input, { color: palette.text }, style],
  });
}

export type LabeledInputProps = InputProps &
  FieldProps & { label: string; isLabelHidden?: boolean; suffix?: string };

export function LabeledInput({
  label,
  isLabelHidden,
  hint,
  error,
  suffix,
  style,
  ...props
}: LabeledInputProps) {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.inputFill,
    borderColor: error ? palette.red : palette.inputFill,
  };
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Row style={[styles.frame, colors]}>
        <BareInput aria-label={label} {...props} style={[styles.framedInput, style]} />
        {suffix ? <AppText color="secondaryText">{suffix}</AppText> : null}
      </Row>
    </Field>
  );
}

const { fontFamily, fontSize } = textVariants.body;

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, minWidth: 0 },
  frame: { borderRadius: radii.input, borderWidth: sizes.border, paddingHorizontal: spacing.lg },
  framedInput: {
    flex: 1,
    minHeight: sizes.button - 2 * sizes.border,
    paddingTop: 14,
    paddingBottom: 14,
  },
});
