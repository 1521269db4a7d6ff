export { FolderTreeScreen as default } from '@/features/library';
