import { createContext, use } from 'react';

import type { Runtime } from '@/lib/workspace/Runtime';
import type { Workspace } from '@/lib/workspace/Workspace';

export const RuntimeContext = createContext<Runtime | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider.');
  return runtime;
}

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a route in the (workspace) group.');
  return workspace;
}
