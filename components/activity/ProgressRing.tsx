import { StyleSheet, View, type ViewProps } from 'react-native';
import { Circle } from 'react-native-progress';

import { Column } from '@/components/ui/layout';
import { usePalette } from '@/lib/theme/palette';
import type { ColorName } from '@/lib/theme/tokens';

type Props = ViewProps & { size: number; progress: number; color?: ColorName };

/** A ring with `children` at its centre. A `progress` above 1 shows a full ring. */
export function ProgressRing({ size, progress, color = 'action', children, ...props }: Props) {
  const palette = usePalette();
  return (
    <View {...props}>
      <Circle
        aria-hidden
        animated={false}
        size={size}
        thickness={8}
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
