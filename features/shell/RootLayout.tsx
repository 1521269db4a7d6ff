import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ConfirmDialogHost, ToastHost, useColors } from '@/components';

export function RootLayout(): ReactNode {
  const { background } = useColors();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <ActionSheetProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </ActionSheetProvider>
      <ConfirmDialogHost />
      <ToastHost />
    </ThemeProvider>
  );
}
