export { WorkspaceLayout as default } from '@/features/shell';

export const unstable_settings = { anchor: '(tabs)' };
