export { FolderSharingScreen as default } from '@/features/members';
