export { RuntimeContext, useRuntime, useWorkspace, WorkspaceContext } from './context';
export { isUncached } from './isUncached';
export { MemberField } from './MemberField';
export { OfflineBanner } from './OfflineBanner';
export { ServerImage } from './ServerImage';
export {
  useActiveServer,
  useHasPermission,
  useIsOnline,
  useOrganisation,
  usePreference,
  useUserData,
} from './storeHooks';
export { useAttributes, useAttributesQuery } from './useAttributes';
export { useMembers } from './useMembers';
export { usePendingOperations } from './usePendingOperations';
export { usePullToRefresh } from './usePullToRefresh';
export { useServerEvent } from './useServerEvent';
