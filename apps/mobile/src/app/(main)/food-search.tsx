export { FoodSearchScreen as default } from '@/features/nutrition/logging/FoodSearchScreen';
