export { ActivityHistoryScreen as default } from '@/components/activity/ActivityHistoryScreen';
