import type { UseQueryResult } from '@tanstack/react-query';
import type { CalendarDate } from '@/domain/calendar';
import type { FoodRestrictions } from '@/domain/nutrition/restrictions';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadFoodRestrictions } from './profileQueries';
import { loadNutritionDay, type NutritionDay } from './queries';

export function useNutritionDay(date: CalendarDate): UseQueryResult<NutritionDay> {
  return useLocalQuery(['nutritionDay', date], (context) => loadNutritionDay(context, date));
}

export function useFoodRestrictions(): UseQueryResult<FoodRestrictions> {
  return useLocalQuery(['foodRestrictions'], ({ reader }) => loadFoodRestrictions(reader));
}
