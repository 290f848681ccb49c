export { PlanHistoryScreen as default } from '@/components/me/PlanHistoryScreen';
