import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { type ColorName, radii, sizes, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { fill: 'action', content: 'onAction' },
  tonal: { fill: 'actionFill', content: 'action' },
  danger: { fill: 'redFill', content: 'red' },
} as const;

type ActionProps = { label: string; onPress(): void; disabled?: boolean };

type ButtonProps = ActionProps & {
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function AppButton(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isBusy, disabled, style } = props;
  const palette = usePalette();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: palette[fill] }, style]}
    >
      {isBusy && <ActivityIndicator color={palette[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={content} size={20} />}
      <AppText variant="button" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

type TextButtonProps = ActionProps & { color?: ColorName; align?: ViewStyle['alignSelf'] };

/** Its negative margin keeps the 44-point target from adding space around the text. */
export function TextButton({
  label,
  onPress,
  disabled,
  color = 'action',
  align = 'flex-start',
}: TextButtonProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.textButton, { alignSelf: align }]}
    >
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

type IconButtonProps = ActionProps & {
  icon: IconName;
  color?: ColorName;
  size?: number;
  /** The value that the button changes, which VoiceOver reads after each press. */
  spokenValue?: string;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  label,
  onPress,
  disabled,
  icon,
  color,
  size = 26,
  spokenValue,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: spokenValue }}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, style]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

/** Aligns the glyph of an icon button, not its touch target, with the trailing edge. */
export const trailingIconStyle = { marginRight: -spacing.md, marginVertical: -spacing.md };

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  label: { flexShrink: 1 },
  textButton: { minWidth: sizes.touchTarget, marginVertical: -spacing.sm },
  iconButton: { width: sizes.touchTarget, alignItems: 'center' },
});
