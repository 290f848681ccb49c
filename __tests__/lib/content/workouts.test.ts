import { EXERCISES } from '@/lib/content/exercises';
import { listExerciseSequence, WORKOUT_LEVELS, WORKOUTS } from '@/lib/content/workouts';

test('there are twelve routines with distinct ids', () => {
  expect(new Set(WORKOUTS.map(({ id }) => id)).size).toBe(12);
});

test('each level has one free routine', () => {
  expect(WORKOUTS.filter(({ isFree }) => isFree).map(({ level }) => level)).toEqual(WORKOUT_LEVELS);
});

test('routines last from 5 to 25 minutes', () => {
  const durations = WORKOUTS.map((workout) => listExerciseSequence(workout).length);
  expect([Math.min(...durations), Math.max(...durations)]).toEqual([5, 25]);
});

test('every exercise is part of a routine', () => {
  expect(new Set(WORKOUTS.flatMap(listExerciseSequence))).toEqual(new Set(Object.keys(EXERCISES)));
});

test.each(WORKOUTS)('the cover of $id is one of its exercises', (workout) => {
  expect(listExerciseSequence(workout)).toContain(workout.coverExerciseId);
});
