// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/providers/AppProviders';
import type { Services } from '@/services/services';
import { usePreferenceStore } from '@/store/preferenceStore';
import { useSessionStore } from '@/store/sessionStore';

const routes = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      loadFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font }),
      usePreferenceStore.persist.rehydrate(),
      useSessionStore.persist.rehydrate(),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
