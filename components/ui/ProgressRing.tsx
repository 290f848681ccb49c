import { StyleSheet, View, type ViewProps } from 'react-native';
// The default export wraps its SVG in Animated even when static, which adds a `collapsable` prop.
import { ProgressCircle } from 'react-native-progress/Circle';

import { usePalette } from '@/lib/theme/palette';
import type { ColorName } from '@/lib/theme/tokens';

import { Column } from './layout';

type Props = ViewProps & { size: number; progress: number; thickness?: number; color?: ColorName };

/** A ring with `children` at its centre. A `progress` above 1 shows a full ring. */
export function ProgressRing({
  size,
  progress,
  thickness = 8,
  color = 'action',
  children,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <View {...props}>
      <ProgressCircle
        aria-hidden
        size={size}
        thickness={thickness}
        borderWidth={0}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        progress={Math.min(1, progress)}
        color={palette[color]}
        unfilledColor={palette.inputFill}
      />
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children}
      </Column>
    </View>
  );
}
