import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/domain/localizedText';

/** Choices that belong to this phone and do not sync. */
export interface Preferences {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
}

export const usePreferenceStore = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', appearance: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
