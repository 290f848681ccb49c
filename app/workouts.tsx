export { WorkoutLibraryScreen as default } from '@/components/workouts/WorkoutLibraryScreen';
