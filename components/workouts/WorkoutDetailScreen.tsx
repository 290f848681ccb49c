import { router } from 'expo-router';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { AppText, HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { StackPage } from '@/components/ui/pages';
import { ListRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/Section';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { EXERCISES } from '@/lib/content/exercises';
import {
  listExerciseSequence,
  listRequirements,
  WORK_SECONDS_BY_LEVEL,
  type Workout,
} from '@/lib/content/workouts';
import { getRestSeconds } from '@/lib/core/insights/playback';
import { t } from '@/lib/i18n';
import { sizes } from '@/lib/theme/tokens';

import { ExercisePoster } from './ExercisePoster';
import { useIsWorkoutLocked, useRouteWorkout } from './workoutAccess';

const COVER_SIZE = 148;
const PREVIEW_EXERCISE_COUNT = 3;
const PARTS = ['warmUp', 'circuit', 'coolDown'] as const;

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} color="secondaryText" size={sizes.smallIcon} />
      <Column fill>
        <HintText>{text}</HintText>
      </Column>
    </Row>
  );
}

function WorkoutOverview({ workout }: { workout: Workout }) {
  const minWidth = useIsLargeText() ? '100%' : 0;
  const work = WORK_SECONDS_BY_LEVEL[workout.level];
  const requirements = listRequirements(workout).map((name) => t(`workouts.requirement.${name}`));
  return (
    <Column gap="lg">
      <Row gap="lg" wrap>
        <ExercisePoster exerciseId={workout.coverExerciseId} size={COVER_SIZE} />
        <Column fill gap="xs" style={{ minWidth }}>
          <HeroFigure
            value={String(listExerciseSequence(workout).length)}
            unit={t('workouts.minutesUnit')}
          />
          <Fact icon="speedometer-outline" text={t(`workouts.level.${workout.level}`)} />
          <Fact
            icon="timer-outline"
            text={t('workouts.detail.pace', { work, rest: getRestSeconds(work) })}
          />
          <Fact
            icon="home-outline"
            text={requirements.join(' · ') || t('workouts.detail.standingOnly')}
          />
        </Column>
      </Row>
      <AppText>{workout.summary}</AppText>
    </Column>
  );
}

function WorkoutParts({ workout }: { workout: Workout }) {
  const rounds = <HintText>{t('workouts.detail.rounds', { count: workout.roundCount })}</HintText>;
  return PARTS.filter((part) => workout[part].length > 0).map((part) => (
    <Section
      key={part}
      title={t(`workouts.detail.${part}`)}
      trailing={part === 'circuit' && rounds}
    >
      {workout[part].map((id) => (
        <ListRow
          key={id}
          leading={<ExercisePoster exerciseId={id} size={sizes.row} />}
          title={EXERCISES[id].name}
          subtitle={EXERCISES[id].cue}
          onPress={() => router.navigate({ pathname: '/exercise', params: { id } })}
        />
      ))}
    </Section>
  ));
}

function CircuitPreview({ workout }: { workout: Workout }) {
  return (
    <Row align="flex-start">
      {workout.circuit.slice(0, PREVIEW_EXERCISE_COUNT).map((id) => (
        <Column key={id} fill gap="xs">
          <ExercisePoster exerciseId={id} />
          <HintText align="center">{EXERCISES[id].name}</HintText>
        </Column>
      ))}
    </Row>
  );
}

/** Route parameter: `id` of the workout. */
export function WorkoutDetailScreen() {
  const workout = useRouteWorkout();
  const isLocked = useIsWorkoutLocked(workout);
  if (!workout) return <NotFoundScreen />;

  const startButton = (
    <AppButton
      label={t('workouts.detail.start')}
      icon="play"
      onPress={() => router.navigate({ pathname: '/workout-player', params: { id: workout.id } })}
    />
  );
  return (
    <StackPage title={workout.title} footer={!isLocked && startButton}>
      <WorkoutOverview workout={workout} />
      {isLocked ? (
        <PremiumGate feature="workouts" preview={<CircuitPreview workout={workout} />} />
      ) : (
        <>
          <HintText>{t('workouts.detail.caution')}</HintText>
          <WorkoutParts workout={workout} />
        </>
      )}
    </StackPage>
  );
}
