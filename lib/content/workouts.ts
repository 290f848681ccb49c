import { type Exercise, type ExerciseId, EXERCISES } from './exercises';

export const WORKOUT_LEVELS = ['chair', 'gentle', 'moderate'] as const;
export type WorkoutLevel = (typeof WORKOUT_LEVELS)[number];

/** Each exercise takes one minute: this many seconds of work, after a rest for the remainder. */
export const WORK_SECONDS_BY_LEVEL: Record<WorkoutLevel, number> = {
  chair: 40,
  gentle: 40,
  moderate: 45,
};

export type Workout = {
  /** Stored in activity logs, so it never changes. */
  id: string;
  title: string;
  summary: string;
  level: WorkoutLevel;
  isFree: boolean;
  coverExerciseId: ExerciseId;
  warmUp: readonly ExerciseId[];
  circuit: readonly ExerciseId[];
  roundCount: number;
  coolDown: readonly ExerciseId[];
};

export const WORKOUTS: readonly Workout[] = [
  {
    id: 'chair-start',
    title: 'Chair start',
    summary: 'A first step for low-energy days, with a chair under you or in your hands.',
    level: 'chair',
    isFree: true,
    coverExerciseId: 'seatedMarch',
    warmUp: ['seatedMarch'],
    circuit: ['seatedLegExtension', 'seatedPress', 'sitToStand', 'heelRaise'],
    roundCount: 1,
    coolDown: [],
  },
  {
    id: 'seated-strength',
    title: 'Seated strength',
    summary: 'Legs, shoulders and posture, without leaving your seat.',
    level: 'chair',
    isFree: false,
    coverExerciseId: 'seatedPress',
    warmUp: ['seatedMarch'],
    circuit: ['seatedPress', 'seatedLegExtension', 'seatedMarch'],
    roundCount: 3,
    coolDown: [],
  },
  {
    id: 'steady-legs',
    title: 'Steady legs',
    summary: 'Hips, thighs and calves for stairs and balance, with a chair to hold.',
    level: 'chair',
    isFree: false,
    coverExerciseId: 'backLegLift',
    warmUp: ['seatedMarch', 'seatedLegExtension'],
    circuit: ['sitToStand', 'sideLegLift', 'backLegLift', 'heelRaise'],
    roundCount: 2,
    coolDown: ['sideBend', 'armSweep'],
  },
  {
    id: 'chair-and-wall',
    title: 'Chair and wall',
    summary: 'Your whole body, with support for every strength move and no floor work.',
    level: 'chair',
    isFree: false,
    coverExerciseId: 'wallPushUp',
    warmUp: ['seatedMarch', 'seatedLegExtension'],
    circuit: ['sitToStand', 'wallPushUp', 'sideLegLift', 'seatedPress', 'backLegLift', 'heelRaise'],
    roundCount: 2,
    coolDown: ['armSweep'],
  },
  {
    id: 'everyday-strength',
    title: 'Everyday strength',
    summary: 'Squat, push and hinge: the moves of daily life, all standing.',
    level: 'gentle',
    isFree: true,
    coverExerciseId: 'squat',
    warmUp: ['march'],
    circuit: ['squat', 'wallPushUp', 'hipHinge', 'heelRaise'],
    roundCount: 2,
    coolDown: ['sideBend'],
  },
  {
    id: 'five-minute-reset',
    title: 'Five-minute reset',
    summary: 'A short standing break for a long afternoon or a restless evening.',
    level: 'gentle',
    isFree: false,
    coverExerciseId: 'punch',
    warmUp: ['march'],
    circuit: ['stepJack', 'punch', 'squat'],
    roundCount: 1,
    coolDown: ['armSweep'],
  },
  {
    id: 'morning-mobility',
    title: 'Morning mobility',
    summary: 'Slow moves that loosen your back, hips and shoulders.',
    level: 'gentle',
    isFree: false,
    coverExerciseId: 'sideBend',
    warmUp: ['march', 'armSweep'],
    circuit: ['sideBend', 'hipHinge', 'squat', 'birdDog', 'gluteBridge'],
    roundCount: 1,
    coolDown: ['catCow'],
  },
  {
    id: 'core-and-back',
    title: 'Core and back',
    summary: 'Controlled floor work for your middle, with no sit-ups.',
    level: 'gentle',
    isFree: false,
    coverExerciseId: 'birdDog',
    warmUp: ['march', 'catCow'],
    circuit: ['birdDog', 'gluteBridge', 'deadBug'],
    roundCount: 3,
    coolDown: ['catCow'],
  },
  {
    id: 'low-impact-cardio',
    title: 'Low-impact cardio',
    summary: 'Raise your pulse with no jumping, quietly enough for an upstairs room.',
    level: 'moderate',
    isFree: true,
    coverExerciseId: 'stepJack',
    warmUp: ['march'],
    circuit: ['stepJack', 'punch', 'squat', 'march'],
    roundCount: 3,
    coolDown: ['sideBend', 'armSweep'],
  },
  {
    id: 'arms-and-core',
    title: 'Arms and core',
    summary: 'Chest, shoulders, arms and trunk, mostly on the floor.',
    level: 'moderate',
    isFree: false,
    coverExerciseId: 'kneePushUp',
    warmUp: ['armSweep', 'punch'],
    circuit: ['kneePushUp', 'birdDog', 'plank', 'deadBug'],
    roundCount: 3,
    coolDown: ['catCow'],
  },
  {
    id: 'strong-legs',
    title: 'Strong legs',
    summary: 'Three rounds for the largest muscles you have.',
    level: 'moderate',
    isFree: false,
    coverExerciseId: 'reverseLunge',
    warmUp: ['march', 'stepJack', 'sideLegLift'],
    circuit: ['squat', 'hipHinge', 'reverseLunge', 'heelRaise', 'gluteBridge'],
    roundCount: 3,
    coolDown: ['catCow', 'sideBend'],
  },
  {
    id: 'full-body',
    title: 'Full body',
    summary: 'The major muscle groups in one session, standing and on the floor.',
    level: 'moderate',
    isFree: false,
    coverExerciseId: 'plank',
    warmUp: ['march', 'stepJack'],
    circuit: ['squat', 'hipHinge', 'reverseLunge', 'kneePushUp', 'birdDog', 'plank', 'gluteBridge'],
    roundCount: 3,
    coolDown: ['catCow', 'armSweep'],
  },
];

export function findWorkout(workoutId: string | null | undefined): Workout | undefined {
  return WORKOUTS.find(({ id }) => id === workoutId);
}

/** Returns the exercises of `workout` in the order performed. Its length is the duration in minutes. */
export function listExerciseSequence(workout: Workout): ExerciseId[] {
  const rounds = Array.from({ length: workout.roundCount }, () => workout.circuit);
  return [...workout.warmUp, ...rounds.flat(), ...workout.coolDown];
}

export function listRequirements(workout: Workout): NonNullable<Exercise['requirement']>[] {
  const requirements = listExerciseSequence(workout).flatMap((exerciseId) => {
    const exercise: Exercise = EXERCISES[exerciseId];
    return exercise.requirement ?? [];
  });
  return [...new Set(requirements)];
}
