import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText, HintText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import {
  listExerciseSequence,
  type Workout,
  WORKOUT_LEVELS,
  WORKOUTS,
} from '@/lib/content/workouts';
import { t } from '@/lib/i18n';
import { sizes, spacing } from '@/lib/theme/tokens';

import { ExercisePoster } from './ExercisePoster';
import { useIsWorkoutLocked } from './workoutAccess';

function WorkoutTile({ workout }: { workout: Workout }) {
  const width = useIsLargeText() ? '100%' : '48%';
  const isLocked = useIsWorkoutLocked(workout);
  const details: string[] = [
    t('workouts.minutes', { count: listExerciseSequence(workout).length }),
  ];
  if (isLocked) details.push(t('workouts.library.premium'));
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/workout', params: { id: workout.id } })}
      style={[styles.tile, { width }]}
    >
      <ExercisePoster exerciseId={workout.coverExerciseId} />
      <Column>
        <AppText variant="rowTitle">{workout.title}</AppText>
        <Row gap="xs" wrap>
          <HintText>{details.join(' · ')}</HintText>
          {isLocked && (
            <Icon name="lock-closed-outline" color="secondaryText" size={sizes.smallIcon} />
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

export function WorkoutLibraryScreen() {
  return (
    <StackPage title={t('workouts.library.title')} subtitle={t('workouts.library.subtitle')}>
      {WORKOUT_LEVELS.map((level) => (
        <Section key={level} title={t(`workouts.level.${level}`)} gap="md">
          <View style={styles.grid}>
            {WORKOUTS.filter((workout) => workout.level === level).map((workout) => (
              <WorkoutTile key={workout.id} workout={workout} />
            ))}
          </View>
        </Section>
      ))}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.lg,
  },
  tile: { gap: spacing.sm, justifyContent: 'flex-start' },
});
