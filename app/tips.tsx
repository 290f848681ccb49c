export { TipsScreen as default } from '@/components/insights/TipsScreen';
