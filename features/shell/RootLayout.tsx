import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ConfirmDialogHost, FocusedScreenTheme, ToastHost, useColors } from '@/components';

export function RootLayout(): ReactNode {
  const { background } = useColors();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <ActionSheetProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </ActionSheetProvider>
      <FocusedScreenTheme>
        <ConfirmDialogHost />
      </FocusedScreenTheme>
      <ToastHost />
    </ThemeProvider>
  );
}
