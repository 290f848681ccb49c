import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { usePalette } from '@/lib/theme/palette';
import { radii, spacing } from '@/lib/theme/tokens';

import { PHOTO_ASPECT_RATIO } from './PhotoImage';

/** The largest frame of the camera's aspect ratio that fits the remaining space, centred. */
export function PhotoFrame({ children }: { children: ReactNode }) {
  const backgroundColor = usePalette().inputFill;
  const [width, setWidth] = useState(0);
  return (
    <Column
      fill
      align="center"
      justify="center"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * PHOTO_ASPECT_RATIO))
      }
      style={styles.area}
    >
      <View style={[styles.frame, { width, height: width / PHOTO_ASPECT_RATIO, backgroundColor }]}>
        {children}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { marginHorizontal: spacing.gutter },
  frame: { position: 'absolute', borderRadius: radii.surface, overflow: 'hidden' },
});
