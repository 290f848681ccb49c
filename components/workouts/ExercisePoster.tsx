import { Image, StyleSheet, useColorScheme, View, type ViewProps } from 'react-native';

import { EXERCISE_DEMOS } from '@/assets/exercises';
import type { ExerciseId } from '@/lib/content/exercises';
import { usePalette } from '@/lib/theme/palette';
import { radii } from '@/lib/theme/tokens';

export function useDemoAssets(exerciseId: ExerciseId) {
  return EXERCISE_DEMOS[exerciseId][useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** A square in the demos' background colour. Without `size` it fills its parent's width. */
export function DemoFrame({ size, ...props }: ViewProps & { size?: number }) {
  const backgroundColor = usePalette().actionFill;
  return <View {...props} style={[styles.frame, { width: size ?? '100%', backgroundColor }]} />;
}

/** A decorative still of the exercise's key pose. */
export function ExercisePoster({ exerciseId, size }: { exerciseId: ExerciseId; size?: number }) {
  return (
    <DemoFrame size={size} aria-hidden>
      <Image source={useDemoAssets(exerciseId).poster} alt="" style={demoContentStyle} />
    </DemoFrame>
  );
}

export const demoContentStyle = { position: 'absolute', width: '100%', height: '100%' } as const;

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radii.surface, overflow: 'hidden' },
});
