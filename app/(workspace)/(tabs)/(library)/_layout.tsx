export { LibraryLayout as default } from '@/features/library';

export const unstable_settings = { anchor: 'index' };
