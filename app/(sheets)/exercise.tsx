export { ExerciseSheet as default } from '@/components/workouts/ExerciseSheet';
