export { FoodNoiseHistoryScreen as default } from '@/components/foodNoise/FoodNoiseHistoryScreen';
