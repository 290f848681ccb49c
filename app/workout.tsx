export { WorkoutDetailScreen as default } from '@/components/workouts/WorkoutDetailScreen';
