export { FolderScreen } from './FolderScreen';
export { FolderTreeScreen } from './FolderTreeScreen';
export { LibraryScreen } from './LibraryScreen';
