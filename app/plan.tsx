export { PlanScreen as default } from '@/components/insights/PlanScreen';
