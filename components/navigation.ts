import { router } from 'expo-router';

/** A screen opened from a link has no history, so it returns to the first screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the first screen with no history, after the server, account or organisation changed. */
export function restartNavigation(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
