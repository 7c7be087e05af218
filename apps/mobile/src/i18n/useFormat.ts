import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnitSystem } from '@/api/schema.gen';
import type { Language } from '@/domain/localizedText';
import { Formatter } from './formatter';

const FORMATTERS: Record<Language, Record<UnitSystem, Formatter>> = {
  en: { metric: new Formatter('en', 'metric'), imperial: new Formatter('en', 'imperial') },
  es: { metric: new Formatter('es', 'metric'), imperial: new Formatter('es', 'imperial') },
};

export const UnitsContext = createContext<UnitSystem>('metric');

/** Returns the formatter for the user's language and units. */
export function useFormat(): Formatter {
  const { i18n } = useTranslation();
  return FORMATTERS[i18n.language as Language][use(UnitsContext)];
}
