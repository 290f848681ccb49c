import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/lib/theme/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a 44-point target that dims when pressed or disabled. */
export function Touchable({ style, disabled, ...props }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        { minHeight: sizes.touchTarget, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
