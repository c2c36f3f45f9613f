import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColors, useThemeName } from '@/contexts/ThemeContext';

/** Colours the navigators and the window, which show behind screens during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const background = useColors().page;
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );

  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
