export { CravingsScreen as default } from '@/components/insights/CravingsScreen';
