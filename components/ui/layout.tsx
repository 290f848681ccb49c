import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { usePalette } from '@/lib/theme/palette';
import { type ColorName, radii, sizes, spacing, type SpacingName } from '@/lib/theme/tokens';

type StackProps = ViewProps & {
  ref?: Ref<View>;
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
};

export function Column({ gap = 'none', align, justify, fill, style, ...props }: StackProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

/** A filled area for one grouped task, such as a tip or a counter-move. */
export function Surface({
  color = 'surface',
  style,
  ...props
}: StackProps & { color?: ColorName }) {
  const backgroundColor = usePalette()[color];
  return <Column gap="sm" {...props} style={[styles.surface, { backgroundColor }, style]} />;
}

export function Divider() {
  return <View style={{ height: sizes.border, backgroundColor: usePalette().divider }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  surface: { borderRadius: radii.surface, padding: spacing.lg },
});
