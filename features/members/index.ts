export { FolderSharingScreen } from './FolderSharingScreen';
export { MembersScreen } from './MembersScreen';
