export { AppProviders } from './AppProviders';
export { CrashScreen, NotFoundScreen } from './FallbackScreens';
export { RootLayout } from './RootLayout';
export { TabLayout } from './TabLayout';
export { WorkspaceLayout } from './WorkspaceLayout';
