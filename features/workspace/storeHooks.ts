import { useStore } from 'zustand';

import type { OrganisationRead, Permission } from '@/lib/api';
import type { UserData } from '@/lib/storage/UserDataStore';
import { findOrganisation, type Server } from '@/lib/workspace/identity';
import type { Preferences } from '@/lib/workspace/preferences';
import { selectActiveServer } from '@/lib/workspace/ServerRegistry';

import { useRuntime, useWorkspace } from './context';

export function useActiveServer(): Server | undefined {
  return useStore(useRuntime().servers.store, selectActiveServer);
}

export function useOrganisation(): OrganisationRead | undefined {
  return findOrganisation(useActiveServer());
}

export function useHasPermission(permission: Permission): boolean {
  return useOrganisation()?.permissions.includes(permission) ?? false;
}

export function useIsOnline(): boolean {
  return useStore(useWorkspace().connectivity.store, (state) => state.isOnline);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useWorkspace().preferences, (preferences) => preferences[name]);
}

export function useUserData<Selection>(selector: (data: UserData) => Selection): Selection {
  return useStore(useWorkspace().userData.store, selector);
}
