export { BadgeSheet as default } from '@/components/habits/BadgeSheet';
