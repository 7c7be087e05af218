import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useLocales } from 'expo-localization';
import type { ReactElement, ReactNode } from 'react';
import type { Database } from '@/database';
import { loadSettings } from '@/features/profile/queries';
import { UnitsContext } from '@/i18n/useFormat';
import { DatabaseProvider } from '@/providers/DatabaseProvider';
import { useLocalQuery } from '@/providers/useLocalQuery';

/** Provides everything that depends on an account. Sheets render here, above every screen. */
export function AccountProviders({ database, children }: { database: Database; children: ReactNode }): ReactElement {
  return (
    <DatabaseProvider database={database}>
      <UnitsProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </UnitsProvider>
    </DatabaseProvider>
  );
}

function UnitsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [phoneLocale] = useLocales();
  const query = useLocalQuery(['units'], async ({ reader }) => (await loadSettings(reader)).units ?? null);
  if (query.isPending) return null;
  const phoneUnits = phoneLocale.measurementSystem === 'us' ? 'imperial' : 'metric';
  return <UnitsContext value={query.data ?? phoneUnits}>{children}</UnitsContext>;
}
