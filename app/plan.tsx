export { WeeklyPlanScreen as default } from '@/components/insights/WeeklyPlanScreen';
