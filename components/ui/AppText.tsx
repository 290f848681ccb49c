import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { type ColorName, type TextVariant, textVariants } from '@/lib/theme/tokens';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

/** Large variants scale less under Dynamic Type, as the system's own do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { hero: 1.3, title: 1.5, tab: 1.3 };

export function AppText({ variant = 'body', color = 'text', align, style, ...props }: Props) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        textVariants[variant],
        { color: palette[color], textAlign: align, fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

/** Supporting text in the secondary colour. */
export function HintText(props: Props) {
  return <AppText variant="subtitle" color="secondaryText" {...props} />;
}
