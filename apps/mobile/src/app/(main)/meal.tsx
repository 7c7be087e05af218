export { MealScreen as default } from '@/features/nutrition/meal/MealScreen';
