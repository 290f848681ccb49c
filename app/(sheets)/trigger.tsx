export { TriggerSheet as default } from '@/components/foodNoise/TriggerSheet';
