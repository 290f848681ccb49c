export { WorkoutPlayerScreen as default } from '@/components/workouts/WorkoutPlayerScreen';
