import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createApiClient } from '@/api/client';
import { i18n } from '@/i18n/i18n';
import { ServicesContext, type Services } from '@/services/services';
import { usePreferenceStore } from '@/store/preferenceStore';
import { endSession } from '@/store/sessionStore';
import { ApiContext } from './useApi';

// Queries read the phone's own database, so they run offline and go stale only when a row changes.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

function useLanguageSelection(): void {
  const preferredLanguage = usePreferenceStore((state) => state.language);
  const phoneLocale = useLocales().find(({ languageCode }) => languageCode === 'en' || languageCode === 'es');
  const language = preferredLanguage === 'system' ? (phoneLocale?.languageCode ?? 'en') : preferredLanguage;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

/** Provides everything that does not depend on an account. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  const [api] = useState(() => createApiClient(services, endSession));
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  useLanguageSelection();
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ApiContext value={api}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ApiContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
