export { describeStart, formatRelativeTime } from './labels';
export { openSession } from './navigation';
export { RouteReplay } from './RouteReplay';
export { SessionFormSheet } from './SessionFormSheet';
export { SessionsScreen } from './SessionsScreen';
export { shareIntoSession } from './shareIntoSession';
export { ShareToSessionButton } from './ShareToSessionButton';
export { useSessionNotices } from './useSessionNotices';
export { useSessionPrefetch, useSessions } from './useSessions';
