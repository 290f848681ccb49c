export { ActivitySheet as default } from '@/components/activity/ActivitySheet';
