export { GoalSheet as default } from '@/components/me/GoalSheet';
