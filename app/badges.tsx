export { BadgesScreen as default } from '@/components/habits/BadgesScreen';
