import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import type { ProgressPhoto } from '@/lib/core/model/records';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes } from '@/lib/theme/tokens';

import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';

const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_PERCENT = 25;

type Props = { before: ProgressPhoto; after: ProgressPhoto; height: number };

/** Both photos in one frame, `before` left of a divider that can be dragged. */
export function CompareSlider({ before, after, height }: Props) {
  const backgroundColor = usePalette().surface;
  const [percent, setPercent] = useState(50);
  const frameSize = { width: height * PHOTO_ASPECT_RATIO, height };
  const offset = (frameSize.width * percent) / 100;
  const moveDivider = (nextPercent: number) => setPercent(Math.min(100, Math.max(0, nextPercent)));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => moveDivider((100 * x) / frameSize.width));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('photos.compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveDivider(percent + ACCESSIBILITY_STEP_PERCENT * (actionName === 'increment' ? 1 : -1))
        }
        style={[styles.frame, frameSize]}
      >
        <PhotoImage photo={after} size="full" style={frameSize} />
        <View style={[styles.clip, { width: offset }]}>
          <PhotoImage photo={before} size="full" style={frameSize} />
        </View>
        <Column
          align="center"
          justify="center"
          style={[styles.divider, { left: offset, backgroundColor }]}
        >
          <Column align="center" justify="center" style={[styles.handle, { backgroundColor }]}>
            <Icon name="code-outline" />
          </Column>
        </Column>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.surface, overflow: 'hidden' },
  clip: { position: 'absolute', overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
  handle: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
});
