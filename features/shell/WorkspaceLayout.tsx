import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components';
import { useOrganisationSync } from '@/features/auth';
import { useRecoveryNotice } from '@/features/capture';
import { MessageBanner } from '@/features/chat';
import { FolderTreeProvider } from '@/features/folders';
import { useSharedLocationPings } from '@/features/location-sharing';
import { useMapPrefetch } from '@/features/map';
import { useReminderSync } from '@/features/plan';
import { useSessionNotices, useSessionPrefetch } from '@/features/sessions';
import { useAssignmentNotices } from '@/features/tasks';
import { useFailureToasts } from '@/features/uploads';
import {
  useActiveServer,
  useAttributes,
  useMembers,
  useRuntime,
  WorkspaceContext,
} from '@/features/workspace';
import { findIdentity } from '@/lib/workspace/identity';

/** Work that runs for as long as a workspace is open, whichever screen is shown. */
function WorkspaceEffects(): ReactNode {
  useOrganisationSync();
  useFailureToasts();
  useRecoveryNotice();
  useAssignmentNotices();
  useReminderSync();
  useSessionNotices();
  useSharedLocationPings();
  // Offline, these are needed even on screens that the member has not opened yet.
  useAttributes();
  useMembers();
  useMapPrefetch();
  useSessionPrefetch();
  return null;
}

/** Shows the signed-in screens, or redirects to the step of sign-in that is missing. */
export function WorkspaceLayout(): ReactNode {
  const server = useActiveServer();
  const { workspace } = useStore(useRuntime().store);
  const identity = findIdentity(server);

  if (!server) return <Redirect href="/servers" />;
  if (!server.account) return <Redirect href="/sign-in" />;
  if (!identity) return <Redirect href="/organisations" />;
  if (workspace?.scope !== identity.scope) return <Screen />;
  return (
    <WorkspaceContext key={workspace.scope} value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <FolderTreeProvider>
          <BottomSheetModalProvider>
            <Stack screenOptions={{ headerShown: false }} />
            <PortalHost />
            <MessageBanner />
            <WorkspaceEffects />
          </BottomSheetModalProvider>
        </FolderTreeProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
