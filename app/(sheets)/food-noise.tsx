export { FoodNoiseSheet as default } from '@/components/foodNoise/FoodNoiseSheet';
