import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Folders open inside the Library tab, so the tab bar stays on screen at every depth. */
export function LibraryLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
