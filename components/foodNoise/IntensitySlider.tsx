import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText, HintText } from '@/components/ui/AppText';
import { Field, type FocusRef } from '@/components/ui/Field';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column, Row } from '@/components/ui/layout';
import { MAX_INTENSITY } from '@/lib/core/model/records';
import { useServices } from '@/lib/core/services/context';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { motion, radii, sizes } from '@/lib/theme/tokens';

const THUMB_SIZE = 30;
const TRACK_HEIGHT = 10;
const TICK_SIZE = 4;
const DRAG_THRESHOLD = 4;
const TIMING = { duration: motion.fastMs, easing: Easing.out(Easing.cubic) };
const STEPS = Array.from({ length: MAX_INTENSITY + 1 }, (_value, index) => index);
/** One description per two steps. */
const DESCRIPTION_KEYS = ['quiet', 'faint', 'present', 'strong', 'loud', 'constant'] as const;

function describeIntensity(value: number | null): string {
  if (value === null) return t('foodNoise.intensity.question');
  return t(`foodNoise.intensity.${DESCRIPTION_KEYS[Math.floor(value / 2)] ?? 'constant'}`);
}

type Props = {
  value: number | null;
  error?: string;
  focusRef: FocusRef;
  onChange(value: number): void;
};

/** A 0–10 scale with no initial value. One tap sets it; dragging and VoiceOver adjust it. */
export function IntensitySlider({ value, error, focusRef, onChange }: Props) {
  const palette = usePalette();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const stepWidth = (width - THUMB_SIZE) / MAX_INTENSITY;
  const thumbOffset = Math.max(0, (value ?? 0) * stepWidth);
  const fillWidth = value === null ? 0 : thumbOffset + THUMB_SIZE / 2;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(fillWidth, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({ left: withTiming(thumbOffset, TIMING) }));

  const selectStep = (step: number): void => {
    const nextValue = Math.min(MAX_INTENSITY, Math.max(0, Math.round(step)));
    if (nextValue === value) return;
    haptics.playTick();
    onChange(nextValue);
  };
  const selectPosition = ({ x }: { x: number }): void =>
    selectStep((x - THUMB_SIZE / 2) / stepWidth);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).maxDuration(5000).onEnd(selectPosition),
  );
  const description = describeIntensity(value);

  return (
    <Field error={error} focusRef={focusRef}>
      <Column>
        <Row justify="space-between" wrap aria-hidden>
          <HeroFigure
            value={value === null ? '–' : String(value)}
            unit={t('foodNoise.intensity.outOfTen')}
          />
          <AppText>{description}</AppText>
        </Row>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            // On iOS `role="slider"` sets no trait, so VoiceOver could not adjust the value.
            accessibilityRole="adjustable"
            aria-label={t('foodNoise.intensity.label')}
            aria-valuemin={0}
            aria-valuemax={MAX_INTENSITY}
            aria-valuenow={value ?? 0}
            aria-valuetext={
              value === null ? description : t('foodNoise.intensity.spoken', { value, description })
            }
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              selectStep((value ?? 0) + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.slider}
          >
            <Row
              gap="none"
              justify="space-between"
              style={[styles.track, { backgroundColor: palette.inputFill }]}
            >
              {STEPS.map((step) => (
                <View key={step} style={[styles.tick, { backgroundColor: palette.outline }]} />
              ))}
            </Row>
            <Animated.View style={[styles.fill, { backgroundColor: palette.action }, fillStyle]} />
            <Animated.View
              style={[
                styles.thumb,
                {
                  backgroundColor: palette.surface,
                  borderColor: palette.action,
                  opacity: value === null ? 0 : 1,
                },
                thumbStyle,
              ]}
            />
          </View>
        </GestureDetector>
        <Row justify="space-between" wrap aria-hidden>
          <HintText>{t('foodNoise.intensity.quiet')}</HintText>
          <HintText>{t('foodNoise.intensity.constant')}</HintText>
        </Row>
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    paddingHorizontal: (THUMB_SIZE - TICK_SIZE) / 2,
  },
  tick: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: radii.pill },
  fill: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2.5,
  },
});
