import type { UseQueryResult } from '@tanstack/react-query';
import type { PantryStock } from '@/domain/nutrition/pantry';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { loadPantry } from './queries';

export function usePantry(): UseQueryResult<PantryStock[]> {
  return useLocalQuery(['pantry'], loadPantry);
}
