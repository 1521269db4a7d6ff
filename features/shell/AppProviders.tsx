import '@/lib/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, ErrorState, lightTheme, Screen } from '@/components';
import { RuntimeContext } from '@/features/workspace';
import type { Device } from '@/lib/device';
import { DeviceContext } from '@/lib/device/DeviceContext';
import { getRuntime, type Runtime } from '@/lib/workspace/Runtime';

import { FONT_SOURCES } from './fonts';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored data are loaded. */
export function AppProviders({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<PromiseSettledResult<Runtime> | null>(null);
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!startup) {
      void Promise.allSettled([getRuntime(device)]).then(([result]) => setStartup(result));
    }
  }, [device, startup]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={theme}>
          {startup.status === 'fulfilled' ? (
            <DeviceContext value={device}>
              <RuntimeContext value={startup.value}>{children}</RuntimeContext>
            </DeviceContext>
          ) : (
            <Screen>
              <ErrorState error={startup.reason} onRetry={() => setStartup(null)} />
            </Screen>
          )}
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
