import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import CrashPage from '../components/shell/CrashPage.jsx';
import { useAppearance } from '../context/AppearanceContext.jsx';
import { useAccountSelector, useSession } from '../context/SessionContext.jsx';

export const ErrorBoundary = CrashPage;

// The anchor puts the tabs under a screen that was opened by link.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashPage };

export default function AppStack() {
  const { account } = useSession();
  const isSessionExpired = useAccountSelector((state) => state.isSessionExpired);
  const { isDark, colors } = useAppearance();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } };
  }, [isDark, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={account !== null}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="service/[id]/index" />
          <Stack.Screen name="service/[id]/run" />
          <Stack.Screen name="service/[id]/scan" />
          <Stack.Screen name="service/[id]/record" />
          <Stack.Screen name="route/[id]" />
          <Stack.Screen name="student/[id]" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={account === null || isSessionExpired}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
