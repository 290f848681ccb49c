export { TriggersScreen as default } from '@/components/foodNoise/TriggersScreen';
