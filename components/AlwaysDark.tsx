import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { create } from 'zustand';

import { darkTheme } from './theme';

const useFocusedDarkScreenCount = create<number>(() => 0);

/** Shows a light status bar while the screen is focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}

/** Wraps a screen that is dark whatever the system's theme. */
export function AlwaysDark({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    useFocusedDarkScreenCount.setState((count) => count + 1, true);
    return () => useFocusedDarkScreenCount.setState((count) => count - 1, true);
  }, [isFocused]);
  return (
    <ThemeProvider theme={darkTheme}>
      <LightStatusBar />
      {children}
    </ThemeProvider>
  );
}

/** Gives an overlay that is outside the navigator the theme of the screen below it. */
export function FocusedScreenTheme({ children }: PropsWithChildren): ReactNode {
  const systemTheme = useTheme();
  const isDark = useFocusedDarkScreenCount() > 0;
  return <ThemeProvider theme={isDark ? darkTheme : systemTheme}>{children}</ThemeProvider>;
}
