import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';

import { ThemeContext, useSystemTheme } from '@/ui/theme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useSystemTheme();
  // Navigators draw this background during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } };
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
