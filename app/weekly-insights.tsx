export { WeeklyInsightsScreen as default } from '@/components/insights/WeeklyInsightsScreen';
