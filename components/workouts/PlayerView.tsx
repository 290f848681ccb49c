import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Bar } from 'react-native-progress';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton, IconButton, trailingIconStyle } from '@/components/ui/buttons';
import { Column, Row } from '@/components/ui/layout';
import { type ExerciseId, EXERCISES } from '@/lib/content/exercises';
import { listExerciseSequence, type Workout } from '@/lib/content/workouts';
import {
  pausePlayback,
  type PlaybackInterval,
  resumePlayback,
  rewindInterval,
  skipInterval,
} from '@/lib/core/insights/playback';
import { t } from '@/lib/i18n';
import { formatCountdown } from '@/lib/i18n/dates';
import { usePalette } from '@/lib/theme/palette';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { ExerciseDemo } from './ExerciseDemo';
import { IntervalTimer } from './IntervalTimer';
import type { PlaybackCommand } from './usePlayback';
import { useSessionCheckpoints, type WorkoutSession } from './workoutSession';

/** The height of everything but the demo at the default text size. */
const CONTROLS_HEIGHT = 430;
const MIN_DEMO_SIZE = 180;

type Props = {
  workout: Workout;
  session: WorkoutSession;
  interval: PlaybackInterval;
  onCommand(command: PlaybackCommand): void;
  onEnd(): void;
};

function describeNext(nextExerciseId?: ExerciseId): string {
  return nextExerciseId
    ? t('workouts.player.then', { name: EXERCISES[nextExerciseId].name })
    : t('workouts.player.last');
}

function PlayerHeader({
  workout,
  session: { playback },
  interval,
  onEnd,
}: Omit<Props, 'onCommand'>) {
  const palette = usePalette();
  const position = t('workouts.player.position', {
    number: interval.exerciseIndex + 1,
    total: listExerciseSequence(workout).length,
    time: formatCountdown(playback.durationMs - playback.positionMs),
  });
  return (
    <Column gap="sm" style={styles.gutter}>
      <Row>
        <Column fill>
          <AppText variant="rowTitle">{workout.title}</AppText>
          <HintText>{position}</HintText>
        </Column>
        <IconButton
          label={t('workouts.player.end')}
          icon="close"
          color="secondaryText"
          onPress={onEnd}
          style={trailingIconStyle}
        />
      </Row>
      <Bar
        aria-hidden
        animated={false}
        width={null}
        height={spacing.xs}
        borderWidth={0}
        progress={playback.positionMs / playback.durationMs}
        color={palette.action}
        unfilledColor={palette.divider}
      />
    </Column>
  );
}

export function PlayerView({ onCommand, ...props }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { workout, session, interval, onEnd } = props;
  useSessionCheckpoints(session, interval);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  const [exerciseId, nextExerciseId] = listExerciseSequence(workout).slice(interval.exerciseIndex);
  if (!exerciseId) throw new RangeError('interval.exerciseIndex is outside the workout');
  const { name, cue } = EXERCISES[exerciseId];
  const isPaused = session.playback.resumedAt === null;
  const freeHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const demoSize = Math.min(width - 2 * spacing.gutter, Math.max(MIN_DEMO_SIZE, freeHeight));
  const seekStyle = [styles.seekButton, { backgroundColor: palette.actionFill }];

  const openInstructions = (): void => {
    onCommand(pausePlayback);
    router.navigate({ pathname: '/exercise', params: { id: exerciseId } });
  };

  return (
    <Column
      fill
      gap="md"
      onAccessibilityEscape={onEnd}
      style={{ paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md }}
    >
      <PlayerHeader {...props} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.gutter, styles.body]}>
        <ExerciseDemo exerciseId={exerciseId} size={demoSize} isPaused={isPaused} />
        <Column gap="xxs" justify="center" style={{ flexGrow: 1 }}>
          {interval.kind === 'rest' && (
            <AppText variant="label" color="action" align="center">
              {t(interval.exerciseIndex === 0 ? 'workouts.player.first' : 'workouts.player.upNext')}
            </AppText>
          )}
          <AppText role="heading" variant="title" align="center">
            {name}
          </AppText>
          <AppText align="center">{cue}</AppText>
          {interval.kind === 'work' && (
            <HintText align="center">{describeNext(nextExerciseId)}</HintText>
          )}
        </Column>
        <Row justify="space-evenly">
          <IconButton
            label={t('workouts.player.previous')}
            icon="play-skip-back"
            size={sizes.icon}
            onPress={() => onCommand(rewindInterval)}
            style={seekStyle}
          />
          <IntervalTimer interval={interval} exerciseName={name} isPaused={isPaused} />
          <IconButton
            label={t('workouts.player.skip')}
            icon="play-skip-forward"
            size={sizes.icon}
            onPress={() => onCommand(skipInterval)}
            style={seekStyle}
          />
        </Row>
      </ScrollView>
      <Row align="stretch" style={styles.gutter}>
        <AppButton
          label={t('workouts.player.howTo')}
          variant="tonal"
          onPress={openInstructions}
          style={{ flex: 1 }}
        />
        <AppButton
          label={t(isPaused ? 'workouts.player.resume' : 'workouts.player.pause')}
          icon={isPaused ? 'play' : 'pause'}
          onPress={() => onCommand(isPaused ? resumePlayback : pausePlayback)}
          style={{ flex: 2 }}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  body: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xs },
  seekButton: { width: sizes.button, height: sizes.button, borderRadius: radii.pill },
});
