import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ToastHost } from '@/components';
import { useServices } from '@/services/services';
import { useAccountWipe } from '@/features/account/accountWipe';
import { useSessionStore } from '@/store/sessionStore';
import { useTheme } from '@/theme';
import { CrashScreen } from './CrashScreen';

function useCrashReportUser(): void {
  const { crashReporter } = useServices();
  const userId = useSessionStore((state) => state.account?.userId ?? null);
  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);
}

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  useAccountWipe();
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  useCrashReportUser();
  return (
    <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: colors.background } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack unstable_screenErrorBoundary={CrashScreen} screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
